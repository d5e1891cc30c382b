export { SAMPLE_SEED } from '../../dev/sample-data';
export { expectAccessible } from './accessibility';
export type { Device } from './device';
export { expect, test } from './fixtures';
export * from './flows';
export * from './gestures';
export { waitUntilStable } from './stability';
