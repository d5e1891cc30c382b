import { describe, expect, it } from 'vitest';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../src/domain/time.js';
import { buildDelete, buildUpsert } from './support/changes.js';
import { setUpServer } from './support/test-server.js';
import { createSharedList, createUser, createUserWithList } from './support/test-user.js';

const server = await setUpServer();

function getTimeFromNow(offsetMs: number) {
  return addMilliseconds(new Date().toISOString(), offsetMs);
}

describe('snapshots', () => {
  it.each([
    ['is absent', undefined],
    ['is older than the tombstone retention', getTimeFromNow(-31 * DAY_MS)],
    ["is later than the server's clock", getTimeFromNow(DAY_MS)],
  ])('returns all live records when since %s', async (_description, since) => {
    const { owner, listId } = await createUserWithList(server);
    await owner.createItem(listId, { title: 'Milk' });
    await owner.push(buildDelete('item', await owner.createItem(listId, { title: 'Eggs' })));

    expect(await owner.pull(since)).toMatchObject({ isSnapshot: true, items: [{ title: 'Milk' }] });
  });

  it('returns a delta when since is within the tombstone retention', async () => {
    const user = await createUser(server);

    expect((await user.pull(getTimeFromNow(-29 * DAY_MS))).isSnapshot).toBe(false);
  });

  it('leaves out ended memberships and revoked codes', async () => {
    const { owner, member, listId } = await createSharedList(server);
    await owner.removeMember(listId, member).expect(204);

    expect(await owner.pull()).toMatchObject({
      memberships: [{ userId: owner.id }],
      inviteCodes: [],
    });
  });
});

describe('deltas', () => {
  it('returns no records when nothing changed', async () => {
    const { owner, listId } = await createSharedList(server);
    await owner.createItem(listId);
    await owner.createTemplate();

    expect(await owner.pull(await owner.getCursor())).toMatchObject({
      isSnapshot: false,
      accessibleListIds: [listId],
      lists: [],
      memberships: [],
      items: [],
      templates: [],
      inviteCodes: [],
    });
  });

  it('returns only the items that changed', async () => {
    const { owner, member, listId } = await createSharedList(server);
    await owner.createItem(listId, { title: 'Milk' });
    const cursor = await member.getCursor();

    await owner.createItem(listId, { title: 'Eggs' });

    expect(await member.getItemTitles(cursor)).toEqual(['Eggs']);
  });

  it('includes a record that was stamped exactly at since', async () => {
    const { owner, listId } = await createUserWithList(server);
    const item = await owner.getItem(await owner.createItem(listId));

    expect(await owner.getItemTitles(item?.updatedAt)).toEqual(['Milk']);
  });

  it('returns the tombstone of a deleted item', async () => {
    const { owner, member, listId } = await createSharedList(server);
    const itemId = await owner.createItem(listId);
    const cursor = await member.getCursor();

    await owner.push(buildDelete('item', itemId));

    expect((await member.pull(cursor)).items).toMatchObject([
      { id: itemId, deletedAt: expect.any(String) },
    ]);
  });

  it('returns a newly joined list whole, tombstones included', async () => {
    const { owner, listId } = await createUserWithList(server);
    await owner.createItem(listId, { title: 'Milk' });
    await owner.push(buildDelete('item', await owner.createItem(listId, { title: 'Eggs' })));
    const newcomer = await createUser(server);
    const cursor = await newcomer.getCursor();

    await newcomer.join(await owner.createInviteCode(listId)).expect(200);

    const { lists, memberships, items } = await newcomer.pull(cursor);
    expect([lists.length, memberships.length, items.length]).toEqual([1, 2, 2]);
  });

  it("does not reveal a deleted item's text to a later member", async () => {
    const { owner, listId } = await createUserWithList(server);
    const itemId = await owner.createItem(listId, { title: 'Gift for Tom', note: 'A scarf' });
    await owner.push(buildDelete('item', itemId));
    const newcomer = await createUser(server);
    const cursor = await newcomer.getCursor();

    await newcomer.join(await owner.createInviteCode(listId)).expect(200);

    expect((await newcomer.pull(cursor)).items).toMatchObject([
      { id: itemId, title: '', note: '' },
    ]);
  });

  it('serves nothing of a deleted list', async () => {
    const { owner, member, listId } = await createSharedList(server);
    const cursor = await member.getCursor();
    await owner.createItem(listId);

    await owner.push(buildDelete('list', listId));

    expect(await member.pull(cursor)).toMatchObject({
      accessibleListIds: [],
      lists: [],
      memberships: [],
      items: [],
    });
  });

  it("returns a member's new display name to the other members", async () => {
    const { owner, member } = await createSharedList(server);
    const cursor = await owner.getCursor();

    await member.push(buildUpsert('user', 'me', { displayName: 'Sam' }));

    expect((await owner.pull(cursor)).memberships).toMatchObject([
      { userId: member.id, displayName: 'Sam' },
    ]);
  });

  it('answers 400 to a since that is not a time', async () => {
    const user = await createUser(server);

    const response = await user.request('get', '/sync/pull?since=yesterday');

    expect(response.body).toMatchObject({ statusCode: 400, errorCode: 'invalid_request' });
  });
});

describe('reactivation', () => {
  const recurrence = { value: 2, unit: 'hours' };

  it('returns an item as done until its interval has passed', async () => {
    const { owner, listId } = await createUserWithList(server);
    const doneAt = getTimeFromNow(-HOUR_MS);

    const itemId = await owner.createItem(listId, { recurrence, doneAt });

    expect(await owner.getItem(itemId)).toMatchObject({
      status: 'done',
      doneAt,
      recurrenceValue: 2,
      recurrenceUnit: 'hours',
      reactivateAt: addMilliseconds(doneAt, 2 * HOUR_MS),
    });
  });

  it('returns an item as active once its interval has passed', async () => {
    const { owner, listId } = await createUserWithList(server);

    const itemId = await owner.createItem(listId, {
      recurrence,
      doneAt: getTimeFromNow(-3 * HOUR_MS),
    });

    expect(await owner.getItem(itemId)).toMatchObject({
      status: 'active',
      doneAt: null,
      reactivateAt: null,
    });
  });

  it('includes in a delta only the unchanged items that reactivated after since', async () => {
    const { owner, listId } = await createUserWithList(server);
    await owner.createItem(listId, {
      title: 'Before',
      recurrence,
      doneAt: getTimeFromNow(-5 * HOUR_MS),
    });
    await owner.createItem(listId, {
      title: 'After',
      recurrence,
      doneAt: getTimeFromNow(-3 * HOUR_MS),
    });
    await owner.createItem(listId, { title: 'Not yet', recurrence, doneAt: getTimeFromNow(0) });
    await server.sql`update items set updated_at = now() - interval '1 day' where list_id = ${listId}`;
    await server.sql`update memberships set joined_at = now() - interval '1 day' where list_id = ${listId}`;

    expect(await owner.getItemTitles(getTimeFromNow(-2 * HOUR_MS))).toEqual(['After']);
  });
});
