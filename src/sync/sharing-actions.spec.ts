import { createSharedList } from '../../test/create-shared-list';
import { createTestDevice } from '../../test/create-test-device';
import { createErrorResponse } from '../../test/fakes/fake-server';
import { getTitles, MILK } from '../../test/list-factories';
import { holdResponse, interceptOnce, JOIN, loseResponse, PULL } from '../../test/network-helpers';
import { addItems } from '../db/items';
import { createList, getLists, getMemberCount } from '../db/lists';
import { getProfile } from '../db/profile';
import { inviteCodes } from '../db/schema';
import { getListRemovals } from '../db/sync/notices';

const getCodes = (device) =>
  device.store.database.select({ code: inviteCodes.code }).from(inviteCodes).all();

async function createInvitation() {
  const owner = await createTestDevice();
  const listId = createList(owner.store, { name: 'Weekly shop', color: null });
  addItems(owner.store, listId, [MILK]);
  const { code } = await owner.runtime.sharing.createInvite(listId);
  return { owner, listId, code, guest: await createTestDevice({ server: owner.server }) };
}

describe('createInvite', () => {
  it('uploads a list that was never synced, and stores the code', async () => {
    const { owner, code } = await createInvitation();

    expect(getCodes(owner)).toEqual([{ code }]);
  });

  it('keeps the new code when a pull returns the revoked one too', async () => {
    const { owner, listId } = await createInvitation();

    const { code } = await owner.runtime.sharing.createInvite(listId);
    await owner.sync();

    expect(getCodes(owner)).toEqual([{ code }]);
  });

  it('is forbidden to a member', async () => {
    const { member, listId } = await createSharedList();

    expect(await member.runtime.sharing.createInvite(listId)).toEqual({ status: 'forbidden' });
  });
});

describe('ensureInvite', () => {
  it('keeps the code that another device of the owner created', async () => {
    const { owner, listId, code } = await createInvitation();
    const secondDevice = await createTestDevice({ server: owner.server });
    secondDevice.tokenStore.tokens = owner.tokenStore.tokens;

    expect(await secondDevice.runtime.sharing.ensureInvite(listId)).toMatchObject({ code });
  });

  it('creates a code when the list has none', async () => {
    const owner = await createTestDevice();
    const listId = createList(owner.store, { name: 'Weekly shop', color: null });

    const { code } = await owner.runtime.sharing.ensureInvite(listId);

    expect(getCodes(owner)).toEqual([{ code }]);
  });
});

describe('joinList', () => {
  it('resolves once the list is local, on a device without an account', async () => {
    const { guest, listId, code } = await createInvitation();

    expect(await guest.runtime.sharing.joinList(code)).toEqual({ status: 'ok', listId });
    expect(getTitles(guest.store, listId)).toEqual(['Milk']);
  });

  it('reports a second join', async () => {
    const { guest, listId, code } = await createInvitation();
    await guest.runtime.sharing.joinList(code);

    expect(await guest.runtime.sharing.joinList(code)).toEqual({ status: 'alreadyMember', listId });
  });

  it('succeeds on a retry after a lost response', async () => {
    const { guest, listId, code } = await createInvitation();
    loseResponse(guest, JOIN);
    expect(await guest.runtime.sharing.joinList(code)).toEqual({ status: 'offline' });

    expect(await guest.runtime.sharing.joinList(code)).toEqual({ status: 'ok', listId });
  });

  it.each([
    ['notFound', () => createErrorResponse(404, 'invite_code_not_found')],
    ['listFull', () => createErrorResponse(422, 'list_full')],
    ['tooManyLists', () => createErrorResponse(422, 'list_limit_reached')],
    ['rateLimited', () => createErrorResponse(429, 'rate_limited')],
    ['failed', () => createErrorResponse(500, 'internal_error')],
    ['failed', () => new Response('<html>Not found</html>', { status: 404 })],
  ])('resolves to %s and adds no list (case %#)', async (status, respond) => {
    const { guest, code } = await createInvitation();
    interceptOnce(guest, JOIN, respond);

    expect(await guest.runtime.sharing.joinList(code)).toEqual({ status });
    expect(getLists(guest.store)).toEqual([]);
  });

  it('resolves to offline without a connection', async () => {
    const { guest, code } = await createInvitation();
    guest.isConnected.set(false);

    expect(await guest.runtime.sharing.joinList(code)).toEqual({ status: 'offline' });
  });

  it('keeps the list when it is requested during a pull that does not have it', async () => {
    const { guest, code } = await createInvitation();
    let joinPromise;

    await holdResponse(guest, PULL).runDuringCycle(() => {
      joinPromise = guest.runtime.sharing.joinList(code);
    });
    await joinPromise;

    expect(getLists(guest.store)).toHaveLength(1);
    expect(getListRemovals(guest.store)).toEqual([]);
  });

  it('does not apply the edits from before a removal', async () => {
    const { owner, member, listId } = await createSharedList();
    await owner.runtime.sharing.removeMember(listId, getProfile(member.store).userId);
    addItems(member.store, listId, [MILK]);
    const { code } = await owner.runtime.sharing.createInvite(listId);

    await member.runtime.sharing.joinList(code);

    expect(getLists(member.store)).toHaveLength(1);
    expect(getTitles(member.store, listId)).toEqual([]);
  });
});

describe('leaveList', () => {
  it('uploads the last edits, and removes the list without a notice', async () => {
    const { owner, member, listId } = await createSharedList();
    addItems(member.store, listId, [MILK]);

    expect(await member.runtime.sharing.leaveList(listId)).toEqual({ status: 'ok' });
    await owner.sync();

    expect(getLists(member.store)).toEqual([]);
    expect(getListRemovals(member.store)).toEqual([]);
    expect(getTitles(owner.store, listId)).toEqual(['Milk']);
  });

  it('gives no notice when the response is lost', async () => {
    const { member, listId } = await createSharedList();
    loseResponse(member, `POST /lists/${listId}/leave`);
    await member.runtime.sharing.leaveList(listId);

    await member.relaunch();
    await member.sync();

    expect(getLists(member.store)).toEqual([]);
    expect(getListRemovals(member.store)).toEqual([]);
  });

  it('keeps the list when a page with status 200 answers', async () => {
    const { member, listId } = await createSharedList();
    interceptOnce(member, `POST /lists/${listId}/leave`, () => new Response(''));

    expect(await member.runtime.sharing.leaveList(listId)).toEqual({ status: 'failed' });
    expect(getLists(member.store)).toHaveLength(1);
  });

  it('is forbidden to the owner', async () => {
    const { owner, listId } = await createSharedList();

    expect(await owner.runtime.sharing.leaveList(listId)).toEqual({ status: 'forbidden' });
  });
});

it('removes a member together with the invite code', async () => {
  const { owner, member, listId } = await createSharedList();

  const result = await owner.runtime.sharing.removeMember(listId, getProfile(member.store).userId);

  expect(result).toEqual({ status: 'ok' });
  expect(getMemberCount(owner.store, listId)).toBe(1);
  expect(getCodes(owner)).toEqual([]);
});
