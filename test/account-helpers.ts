import { getLists } from '../src/db/lists';
import { createTestDevice, type TestDevice } from './create-test-device';
import { seedList } from './list-factories';

export const EMAIL = 'maya@example.com';

export function getListNames(device: TestDevice) {
  return getLists(device.store)
    .map((list) => list.name)
    .sort();
}

/** Returns a synced device with one list that holds "Milk". */
export async function createDeviceWithList(name: string, server?) {
  const device = await createTestDevice({ server });
  const { listId } = seedList(device.store, { name, active: ['Milk'] });
  await device.sync();
  return { device, listId, server: device.server };
}

export async function requestCode(device: TestDevice, email = EMAIL) {
  expect(await device.runtime.account.startLink(email)).toEqual({ status: 'ok' });
  return device.server.getLastConfirmationCode();
}

export async function linkEmail(device: TestDevice, email = EMAIL) {
  return device.runtime.account.confirmLink(await requestCode(device, email));
}
