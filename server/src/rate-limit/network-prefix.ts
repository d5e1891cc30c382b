import ipaddr from 'ipaddr.js';

/** Returns an IPv4 address itself, and for IPv6 the /64 prefix, which one subscriber controls. */
export function getNetworkPrefix(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return ipAddress;
  const address = ipaddr.process(ipAddress);
  return address.toByteArray().slice(0, 8).join('.');
}
