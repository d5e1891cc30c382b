import {
  createDeviceWithList,
  EMAIL,
  getListNames,
  linkEmail,
  requestCode,
} from '../../test/account-helpers';
import { createSharedList } from '../../test/create-shared-list';
import { createTestDevice } from '../../test/create-test-device';
import { getTitles } from '../../test/list-factories';
import { CONFIRM_LINK, loseResponse, PUSH } from '../../test/network-helpers';
import { getItems } from '../db/item-queries';
import { addItems, completeItem, updateItem } from '../db/items';
import { createList, getLists } from '../db/lists';
import { getProfile, setDisplayName } from '../db/profile';
import { reminders } from '../db/schema';
import { getPendingCount } from '../db/sync/outbox-queries';
import { getSyncState } from '../db/sync/sync-state';
import { createTemplate, getTemplates } from '../db/templates';

const EGGS = { title: 'Eggs', recurrence: null };

const needsReconnect = (device) => getSyncState(device.store).needsReconnect;

async function pauseSync(device) {
  device.server.state.refreshTokens.delete(device.tokenStore.tokens.refreshToken);
  device.server.expireAccessTokens();
  await device.sync();
}

/** Returns a fresh install that has `device`'s tokens, and so shows what the server holds. */
async function reinstall(device) {
  const reinstalled = await createTestDevice({ server: device.server });
  reinstalled.tokenStore.tokens = device.tokenStore.tokens;
  await reinstalled.sync();
  return reinstalled;
}

describe('stored tokens', () => {
  it('creates no account when the token store cannot be read', async () => {
    const { device, server } = await createDeviceWithList('Weekly shop');
    await device.relaunch();
    jest.spyOn(device.tokenStore, 'read').mockRejectedValueOnce(new Error('keychain locked'));

    await device.sync();

    expect(server.state.users.size).toBe(1);
    expect(getSyncState(device.store)).toMatchObject({
      lastError: 'storage',
      needsReconnect: false,
    });
  });

  it('creates no account when the read fails after a reinstall', async () => {
    const device = await createTestDevice();
    jest.spyOn(device.tokenStore, 'read').mockRejectedValueOnce(new Error('keychain locked'));

    await device.sync();

    expect(device.requests).toEqual([]);
  });

  it('restores the lists when the tokens outlive the database', async () => {
    const { device } = await createDeviceWithList('Weekly shop');

    expect(getListNames(await reinstall(device))).toEqual(['Weekly shop']);
  });

  it('replaces refused tokens silently when the database has no account', async () => {
    const device = await createTestDevice();
    device.tokenStore.tokens = { userId: 'gone', accessToken: 'old', refreshToken: 'old' };
    createList(device.store, { name: 'Weekly shop', color: null });

    await device.sync();

    expect(needsReconnect(device)).toBe(false);
    expect(getPendingCount(device.store)).toBe(0);
  });

  it('pauses when the database outlives the tokens', async () => {
    const { device, server } = await createDeviceWithList('Weekly shop');
    await device.tokenStore.clear();
    await device.relaunch();

    await device.sync();

    expect(needsReconnect(device)).toBe(true);
    expect(server.state.users.size).toBe(1);
  });

  it('pauses when the tokens belong to another account', async () => {
    const { device, server } = await createDeviceWithList('Weekly shop');
    const { device: otherDevice } = await createDeviceWithList('Plants', server);
    device.tokenStore.tokens = otherDevice.tokenStore.tokens;
    await device.relaunch();

    await device.sync();

    expect(needsReconnect(device)).toBe(true);
    expect(getListNames(device)).toEqual(['Weekly shop']);
  });
});

describe('refused refresh', () => {
  it('pauses, and keeps the rows and the outbox', async () => {
    const { device, listId } = await createDeviceWithList('Weekly shop');
    addItems(device.store, listId, [EGGS]);

    await pauseSync(device);

    expect(needsReconnect(device)).toBe(true);
    expect(getTitles(device.store, listId)).toEqual(['Milk', 'Eggs']);
    expect(getPendingCount(device.store)).toBe(1);
  });

  it('resumes when the server accepts the refresh token again', async () => {
    const { device, server } = await createDeviceWithList('Weekly shop');
    const { refreshToken, userId } = device.tokenStore.tokens;
    await pauseSync(device);
    server.state.refreshTokens.set(refreshToken, userId);

    await device.sync();

    expect(needsReconnect(device)).toBe(false);
  });

  it('refuses a sharing action', async () => {
    const { device, listId } = await createDeviceWithList('Weekly shop');
    await pauseSync(device);

    expect(await device.runtime.sharing.createInvite(listId)).toEqual({ status: 'needsReconnect' });
  });
});

describe('reconnecting by e-mail', () => {
  async function createPausedMember() {
    const shared = await createSharedList({ itemTitles: ['Milk'] });
    await linkEmail(shared.member);
    addItems(shared.member.store, shared.listId, [EGGS]);
    await pauseSync(shared.member);
    return shared;
  }

  it('resumes the shared list with its pending changes on the same account', async () => {
    const { owner, member, listId } = await createPausedMember();

    expect(await linkEmail(member)).toEqual({ status: 'ok', email: EMAIL, outcome: 'signedIn' });
    await owner.sync();

    expect(needsReconnect(member)).toBe(false);
    expect(getTitles(owner.store, listId)).toEqual(['Milk', 'Eggs']);
  });

  it('pushes nothing to the temporary account', async () => {
    const { member } = await createPausedMember();
    await requestCode(member);
    member.requests.length = 0;

    await member.sync();

    expect(member.requests).not.toContain(PUSH);
    expect(getListNames(member)).toEqual(['Weekly shop']);
  });

  it('resumes after a lost response', async () => {
    const { member } = await createPausedMember();
    const code = await requestCode(member);
    loseResponse(member, CONFIRM_LINK);
    await member.runtime.account.confirmLink(code);

    expect(await member.runtime.account.confirmLink(code)).toMatchObject({ outcome: 'signedIn' });
    expect(getPendingCount(member.store)).toBe(0);
  });

  it('adds copies to another account, and keeps its display name', async () => {
    const { member, server } = await createPausedMember();
    setDisplayName(member.store, 'Maya');
    const { device: otherDevice } = await createDeviceWithList('Plants', server);
    setDisplayName(otherDevice.store, 'Tom');
    await linkEmail(otherDevice, 'tom@example.com');

    expect(await linkEmail(member, 'tom@example.com')).toMatchObject({ outcome: 'copied' });
    await otherDevice.sync();

    expect(getListNames(otherDevice)).toEqual(['Plants', 'Weekly shop']);
    expect(getProfile(member.store).displayName).toBe('Tom');
  });
});

describe('continuing on a new account', () => {
  it('uploads a private copy of a shared list, with the pending changes', async () => {
    const { owner, member, listId, itemIds } = await createSharedList({ itemTitles: ['Milk'] });
    await pauseSync(member);
    const recurrence = { value: 2, unit: 'days' };
    updateItem(member.store, itemIds[0], { note: 'Two pints', recurrence });
    completeItem(member.store, itemIds[0]);
    addItems(member.store, listId, [EGGS]);

    expect(await member.runtime.account.continueOnNewAccount()).toEqual({ status: 'ok' });
    const reinstalled = await reinstall(member);
    await owner.sync();

    const [copy] = getLists(reinstalled.store);
    expect(copy).toMatchObject({ name: 'Weekly shop', isOwner: true });
    expect(getItems(reinstalled.store, copy.id)).toMatchObject([
      { title: 'Milk', note: 'Two pints', recurrence, doneAt: member.clock.getTime() },
      { title: 'Eggs', doneAt: null },
    ]);
    expect(getTitles(owner.store, listId)).toEqual(['Milk']);
  });

  it('uploads the templates and the display name', async () => {
    const { device } = await createDeviceWithList('Weekly shop');
    createTemplate(device.store, { name: 'Travel', items: [{ id: 'eggs', ...EGGS }] });
    setDisplayName(device.store, 'Maya');
    await device.sync();
    await pauseSync(device);

    await device.runtime.account.continueOnNewAccount();
    const reinstalled = await reinstall(device);

    expect(getTemplates(reinstalled.store)).toMatchObject([{ name: 'Travel', items: [EGGS] }]);
    expect(getProfile(reinstalled.store).displayName).toBe('Maya');
  });

  it('moves the reminder to the copy', async () => {
    const { device, listId } = await createDeviceWithList('Weekly shop');
    const reminder = { listId, isEnabled: true, weekdays: [1], time: '08:00' };
    device.store.database.insert(reminders).values(reminder).run();
    await pauseSync(device);

    await device.runtime.account.continueOnNewAccount();

    expect(device.store.database.select().from(reminders).all()).toEqual([
      { ...reminder, listId: getLists(device.store)[0].id },
    ]);
  });
});
