import { describe, expect, it } from 'vitest';
import { getNetworkPrefix } from './network-prefix.js';

describe('getNetworkPrefix', () => {
  it.each([
    ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2'],
    ['::ffff:192.0.2.1', '192.0.2.1'],
  ])('groups %s with %s', (first, second) => {
    expect(getNetworkPrefix(first)).toBe(getNetworkPrefix(second));
  });

  it.each([
    ['2001:db8:0:1::1', '2001:db8:0:2::1'],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2'],
  ])('separates %s from %s', (first, second) => {
    expect(getNetworkPrefix(first)).not.toBe(getNetworkPrefix(second));
  });
});
