import { getPublicHost } from './addresses';

const LOOPBACK = { lo: [{ family: 'IPv4', address: '127.0.0.1', internal: true }] };
const DOCKER = { docker0: [{ family: 'IPv4', address: '172.17.0.1', internal: false }] };
const WIFI = {
  en0: [
    { family: 'IPv6', address: 'fe80::1', internal: false },
    { family: 'IPv4', address: '192.168.1.20', internal: false },
  ],
};

it("chooses the physical network's IPv4 address", () => {
  expect(getPublicHost('0.0.0.0', { ...LOOPBACK, ...DOCKER, ...WIFI })).toBe('192.168.1.20');
});

it('chooses loopback on a machine without a network', () => {
  expect(getPublicHost('0.0.0.0', LOOPBACK)).toBe('127.0.0.1');
});

it('keeps a specific listen address', () => {
  expect(getPublicHost('127.0.0.1', { ...LOOPBACK, ...WIFI })).toBe('127.0.0.1');
});
