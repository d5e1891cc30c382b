import { describe, expect, it } from 'vitest';
import { buildItemCreate, buildMany, buildTemplateCreate, buildUpsert } from './support/changes.js';
import { setUpServer } from './support/test-server.js';
import { createSharedList, createUserWithList, type TestUser } from './support/test-user.js';
import { blockWrites, waitUntilBlocked } from './support/table-lock.js';

const server = await setUpServer();
const { database } = server;

/** Pulls while `write` is stamped but uncommitted, then lets it commit. */
async function pullDuringWrite(
  reader: TestUser,
  blockedTable: string,
  write: () => PromiseLike<unknown>,
) {
  const cursor = await reader.getCursor();
  const tableLock = await blockWrites(database, blockedTable);
  const pendingWrite = Promise.resolve(write());
  await waitUntilBlocked(database, 1);

  const pendingPull = reader.pull(cursor);
  await waitUntilBlocked(database, 2);
  await tableLock.release();
  await pendingWrite;
  return pendingPull;
}

describe('a write that commits late', () => {
  it('reaches a pull that started after its item was stamped', async () => {
    const { owner, member, listId } = await createSharedList(server);

    const { items } = await pullDuringWrite(member, 'change_results', () =>
      owner.push(buildItemCreate(listId)),
    );

    expect(items).toMatchObject([{ title: 'Milk' }]);
  });

  it("reaches a pull by the same user's other device when it is a template", async () => {
    const { owner } = await createUserWithList(server);

    const { templates } = await pullDuringWrite(owner, 'change_results', () =>
      owner.push(buildTemplateCreate()),
    );

    expect(templates).toMatchObject([{ name: 'Travel' }]);
  });

  it("reaches a member's pull when it is a display name", async () => {
    const { owner, member } = await createSharedList(server);

    const { memberships } = await pullDuringWrite(member, 'change_results', () =>
      owner.push(buildUpsert('user', 'me', { displayName: 'Sam' })),
    );

    expect(memberships).toMatchObject([{ displayName: 'Sam' }]);
  });

  it('ends the access of a pull that waited for a removal', async () => {
    const { owner, member, listId } = await createSharedList(server);

    const response = await pullDuringWrite(member, 'invite_codes', () =>
      owner.removeMember(listId, member),
    );

    expect(response).toMatchObject({ accessibleListIds: [], memberships: [] });
  });

  it('does not delay an unrelated user', async () => {
    const { owner, listId } = await createUserWithList(server);
    const unrelated = await createUserWithList(server);
    const tableLock = await blockWrites(database, 'items');
    const pendingPush = owner.push(buildItemCreate(listId));
    await waitUntilBlocked(database, 1);

    await unrelated.owner.push(buildUpsert('list', unrelated.listId, { name: 'Garden' }));

    expect((await unrelated.owner.pull()).lists).toMatchObject([{ name: 'Garden' }]);
    await tableLock.release();
    await pendingPush;
  });
});

describe('concurrent requests', () => {
  it('refuses a push that waited for the removal of its author', async () => {
    const { owner, member, listId } = await createSharedList(server);
    const tableLock = await blockWrites(database, 'invite_codes');
    const pendingRemoval = Promise.resolve(owner.removeMember(listId, member));
    await waitUntilBlocked(database, 1);

    const pendingPush = member.push(buildItemCreate(listId));
    await waitUntilBlocked(database, 2);
    await tableLock.release();
    await pendingRemoval;

    expect(await pendingPush).toEqual(['forbidden']);
  });

  it('does not deadlock on batches that name two lists in opposite orders', async () => {
    const { owner, member, listId } = await createSharedList(server);
    const secondListId = await owner.createList();
    await member.join(await owner.createInviteCode(secondListId)).expect(200);

    await Promise.all(
      buildMany(20, () => [
        owner.push(buildItemCreate(listId), buildItemCreate(secondListId)),
        member.push(buildItemCreate(secondListId), buildItemCreate(listId)),
      ]).flat(),
    );

    expect(await owner.getItemTitles()).toHaveLength(80);
  });

  it('applies nothing of a batch whose connection dies before the commit', async () => {
    const { owner, listId } = await createUserWithList(server);
    const tableLock = await blockWrites(database, 'change_results');
    const pendingResponse = Promise.resolve(
      owner.request('post', '/sync/push', { changes: [buildItemCreate(listId)] }),
    );
    await waitUntilBlocked(database, 1);

    await database.sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;

    expect((await pendingResponse).body).toMatchObject({
      statusCode: 500,
      errorCode: 'internal_error',
    });
    await tableLock.release();
    expect(await owner.getItemTitles()).toEqual([]);
  });
});
