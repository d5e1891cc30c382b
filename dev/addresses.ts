import type { NetworkInterfaceInfo } from 'node:os';

import { LOOPBACK_HOST } from './loopback';

export const ALL_INTERFACES_HOST = '0.0.0.0';

// Containers, virtual machines and VPNs add interfaces that a phone cannot reach.
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|virbr|vmnet|vbox|utun|tun|tailscale)/i;

/** Returns the address at which other devices reach a server that listens on `listenHost`. */
export function getPublicHost(
  listenHost: string,
  interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>,
): string {
  if (listenHost !== ALL_INTERFACES_HOST) {
    return listenHost;
  }
  const networkAddress = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return networkAddress?.address ?? LOOPBACK_HOST;
}
