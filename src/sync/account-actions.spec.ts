import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import {
  createDeviceWithList,
  EMAIL,
  getListNames,
  linkEmail,
  requestCode,
} from '../../test/account-helpers';
import { createSharedList } from '../../test/create-shared-list';
import { createTestDevice } from '../../test/create-test-device';
import { createErrorResponse } from '../../test/fakes/fake-server';
import {
  CONFIRM_LINK,
  DELETE_ACCOUNT,
  interceptOnce,
  loseResponse,
  PULL,
  START_LINK,
} from '../../test/network-helpers';
import { createList, getLists } from '../db/lists';
import { getProfile } from '../db/profile';
import { reminders } from '../db/schema';
import { getListRemovals } from '../db/sync/notices';
import { getSyncState } from '../db/sync/sync-state';
import { createTemplate } from '../db/templates';
import { MINUTE_MS } from '../domain/time';

describe('linking', () => {
  it('links the address', async () => {
    const { device } = await createDeviceWithList('Weekly shop');

    expect(await linkEmail(device)).toEqual({ status: 'ok', email: EMAIL, outcome: 'linked' });
    expect(getProfile(device.store).email).toBe(EMAIL);
  });

  it.each([
    ['invalidEmail', 400, 'invalid_request'],
    ['rateLimited', 429, 'rate_limited'],
    ['mailUnavailable', 503, 'mail_unavailable'],
  ])('resolves the start to %s', async (status, statusCode, errorCode) => {
    const { device } = await createDeviceWithList('Weekly shop');
    interceptOnce(device, START_LINK, () => createErrorResponse(statusCode, errorCode));

    expect(await device.runtime.account.startLink(EMAIL)).toEqual({ status });
  });

  it('reports a wrong code', async () => {
    const { device } = await createDeviceWithList('Weekly shop');
    await requestCode(device);

    expect(await device.runtime.account.confirmLink('AAAAAAAA')).toEqual({ status: 'wrongCode' });
  });

  it('reports an expired code', async () => {
    const { device } = await createDeviceWithList('Weekly shop');
    const code = await requestCode(device);
    device.clock.advance(15 * MINUTE_MS);

    expect(await device.runtime.account.confirmLink(code)).toEqual({ status: 'expiredCode' });
  });

  it('succeeds on a retry with a code that a lost response used up', async () => {
    const { device } = await createDeviceWithList('Weekly shop');
    const code = await requestCode(device);
    loseResponse(device, CONFIRM_LINK);
    await device.runtime.account.confirmLink(code);

    expect(await device.runtime.account.confirmLink(code)).toMatchObject({ outcome: 'linked' });
  });
});

describe('signing in on a new phone', () => {
  async function createPhones() {
    const { device: oldPhone, server } = await createDeviceWithList('Weekly shop');
    await linkEmail(oldPhone);
    const { device: newPhone } = await createDeviceWithList('Plants', server);
    return { oldPhone, newPhone, server };
  }

  it('shows the lists of both phones on both, including an unsynced one', async () => {
    const { oldPhone, newPhone } = await createPhones();
    createList(newPhone.store, { name: 'Lisbon', color: null });

    expect(await linkEmail(newPhone)).toMatchObject({ outcome: 'signedIn' });
    await oldPhone.sync();

    expect(getListNames(newPhone)).toEqual(['Lisbon', 'Plants', 'Weekly shop']);
    expect(getListNames(oldPhone)).toEqual(['Lisbon', 'Plants', 'Weekly shop']);
    expect(getLists(newPhone.store).every((list) => list.isOwner)).toBe(true);
  });

  it('takes a snapshot and uploads no copies when the response is lost', async () => {
    const { oldPhone, newPhone, server } = await createPhones();
    const code = await requestCode(newPhone);
    loseResponse(newPhone, CONFIRM_LINK);
    await newPhone.runtime.account.confirmLink(code);

    await newPhone.relaunch();
    await newPhone.sync();

    expect(getListNames(newPhone)).toEqual(['Plants', 'Weekly shop']);
    expect(getProfile(newPhone.store).userId).toBe(getProfile(oldPhone.store).userId);
    expect(server.state.lists.size).toBe(2);
  });

  it('recovers when the new tokens cannot be stored', async () => {
    const { newPhone } = await createPhones();
    const code = await requestCode(newPhone);
    jest.spyOn(newPhone.tokenStore, 'write').mockRejectedValueOnce(new Error('keychain locked'));
    await newPhone.runtime.account.confirmLink(code);

    await newPhone.relaunch();
    await newPhone.sync();

    expect(getListNames(newPhone)).toEqual(['Plants', 'Weekly shop']);
  });

  it('succeeds although the following pull fails, and takes the snapshot later', async () => {
    const { newPhone } = await createPhones();
    const code = await requestCode(newPhone);
    interceptOnce(newPhone, CONFIRM_LINK, (send) => {
      loseResponse(newPhone, PULL);
      return send();
    });

    expect(await newPhone.runtime.account.confirmLink(code)).toMatchObject({ status: 'ok' });
    await newPhone.sync();

    expect(getListNames(newPhone)).toEqual(['Plants', 'Weekly shop']);
  });

  it('refuses when the phone has an address of its own', async () => {
    const { newPhone } = await createPhones();
    await linkEmail(newPhone, 'tom@example.com');

    expect(await linkEmail(newPhone)).toEqual({ status: 'emailInUse' });
  });
});

describe('deleting the account', () => {
  function getTablesWithRows({ store: { database } }) {
    const tables = database.values(
      `select name from sqlite_master where type = 'table' and name not in ('sqlite_sequence', '__drizzle_migrations')`,
    );
    return tables.flat().filter((name) => database.values(`select 1 from ${name}`).length > 0);
  }

  it('leaves no row and no token on the device', async () => {
    const { owner, listId } = await createSharedList({ itemTitles: ['Milk'] });
    createTemplate(owner.store, { name: 'Travel', items: [] });
    const reminder = { listId, isEnabled: true, weekdays: [1], time: '08:00' };
    owner.store.database.insert(reminders).values(reminder).run();

    expect(await owner.runtime.account.deleteAccount()).toEqual({ status: 'ok' });

    expect(getTablesWithRows(owner)).toEqual([]);
    expect(owner.tokenStore.tokens).toBeNull();
  });

  it('leaves no deleted text in the database file', async () => {
    const connection = new (await initSqlJs()).Database();
    const openDatabase = async () => drizzle(connection);
    const device = await createTestDevice({ services: { openDatabase } });
    createList(device.store, { name: 'Weekly shop', color: null });

    await device.runtime.account.deleteAccount();

    expect(Buffer.from(connection.export()).includes('Weekly shop')).toBe(false);
  });

  it('keeps the data when the server fails', async () => {
    const { device } = await createDeviceWithList('Weekly shop');
    interceptOnce(device, DELETE_ACCOUNT, () => createErrorResponse(500, 'internal_error'));

    expect(await device.runtime.account.deleteAccount()).toEqual({ status: 'failed' });
    await device.sync();

    expect(getListNames(device)).toEqual(['Weekly shop']);
    expect(getSyncState(device.store).isDeletingAccount).toBe(false);
  });

  it('succeeds on a retry after a lost response', async () => {
    const { device } = await createDeviceWithList('Weekly shop');
    loseResponse(device, DELETE_ACCOUNT);
    await device.runtime.account.deleteAccount();

    expect(await device.runtime.account.deleteAccount()).toEqual({ status: 'ok' });
    expect(getTablesWithRows(device)).toEqual([]);
  });

  it('wipes the device at the next cycle after a lost response', async () => {
    const { device } = await createDeviceWithList('Weekly shop');
    loseResponse(device, DELETE_ACCOUNT);
    await device.runtime.account.deleteAccount();

    await device.relaunch();
    await device.sync();

    expect(getTablesWithRows(device)).toEqual([]);
  });

  it('starts afresh on a new account', async () => {
    const { device } = await createDeviceWithList('Weekly shop');
    const { userId } = getProfile(device.store);
    await device.runtime.account.deleteAccount();

    await device.sync();

    expect(getProfile(device.store).userId).not.toBe(userId);
    expect(getSyncState(device.store).lastSyncedAt).not.toBeNull();
    expect(getListRemovals(device.store)).toEqual([]);
  });

  it('does not report success when its tokens were refused before the request', async () => {
    const { device } = await createDeviceWithList('Weekly shop');
    device.server.revokeAllTokens();

    expect(await device.runtime.account.deleteAccount()).toEqual({ status: 'needsReconnect' });
    await device.sync();

    expect(getListNames(device)).toEqual(['Weekly shop']);
  });

  it('does not report success for an account that it has no tokens for', async () => {
    const { device } = await createDeviceWithList('Weekly shop');
    await device.tokenStore.clear();
    await device.relaunch();

    expect(await device.runtime.account.deleteAccount()).toEqual({ status: 'needsReconnect' });
    expect(getListNames(device)).toEqual(['Weekly shop']);
  });
});
