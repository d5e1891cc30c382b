import { nanoid } from 'nanoid';
import { describe, expect, it } from 'vitest';
import {
  buildDelete,
  buildItemCreate,
  buildListCreate,
  buildMany,
  buildUpsert,
} from './support/changes.js';
import { setUpServer } from './support/test-server.js';
import { createSharedList, createUser, createUserWithList } from './support/test-user.js';

const server = await setUpServer();

describe('creating records', () => {
  it('makes the creator of a list its owner', async () => {
    const user = await createUser(server);
    const createdAt = '2026-03-10T08:00:00.250Z';

    const listId = await user.createList({ name: '🛒', color: 'teal', createdAt });

    expect(await user.pull()).toMatchObject({
      accessibleListIds: [listId],
      lists: [
        { id: listId, ownerId: user.id, name: '🛒', color: 'teal', createdAt, deletedAt: null },
      ],
      memberships: [{ listId, userId: user.id, role: 'owner', displayName: '', removedAt: null }],
    });
  });

  it('applies the changes of one batch in order', async () => {
    const user = await createUser(server);
    const list = buildListCreate();
    const item = buildItemCreate(list.entityId);

    const statuses = await user.push(
      list,
      item,
      buildUpsert('item', item.entityId, { title: 'Oat milk' }),
    );

    expect(statuses).toEqual(['ok', 'ok', 'ok']);
    expect(await user.getItemTitles()).toEqual(['Oat milk']);
  });

  it('takes the author of an item from the token', async () => {
    const { owner, member, listId } = await createSharedList(server);

    const itemId = await member.createItem(listId, { createdBy: owner.id });

    expect(await owner.getItem(itemId)).toMatchObject({ createdBy: member.id });
  });

  it.each([`'); drop table items; --`, '<b>"\\u0000"</b>', 'חלב', 'line\nbreak', '{a,b}'])(
    'stores the title %j unchanged',
    async (title) => {
      const { owner, listId } = await createUserWithList(server);

      await owner.createItem(listId, { title });

      expect(await owner.getItemTitles()).toEqual([title]);
    },
  );

  it.each([0.1 + 0.2, -5e-324, Number.MAX_VALUE])(
    'stores the position %d exactly',
    async (position) => {
      const { owner, listId } = await createUserWithList(server);

      const itemId = await owner.createItem(listId, { position });

      expect((await owner.getItem(itemId))?.position).toBe(position);
    },
  );
});

describe('updating records', () => {
  it("keeps one member's note when another completes the item", async () => {
    const { owner, member, listId } = await createSharedList(server);
    const itemId = await owner.createItem(listId);

    await owner.push(buildUpsert('item', itemId, { note: 'Two litres' }));
    await member.push(buildUpsert('item', itemId, { doneAt: new Date().toISOString() }));

    expect(await owner.getItem(itemId)).toMatchObject({ note: 'Two litres', status: 'done' });
  });

  it('keeps the title that reaches the server last, whatever its createdAt', async () => {
    const { owner, member, listId } = await createSharedList(server);
    const itemId = await owner.createItem(listId);

    await owner.push(buildUpsert('item', itemId, { title: 'First' }));
    await member.push({
      ...buildUpsert('item', itemId, { title: 'Second' }),
      createdAt: '2020-01-01T00:00:00.000Z',
    });

    expect(await owner.getItemTitles()).toEqual(['Second']);
  });

  it('keeps the name of a list when only its color changes', async () => {
    const user = await createUser(server);
    const listId = await user.createList({ name: 'Garden', color: 'green' });

    await user.push(buildUpsert('list', listId, { color: null }));

    expect((await user.pull()).lists).toMatchObject([{ name: 'Garden', color: null }]);
  });

  it.each([
    ['list', { name: 'Garden' }],
    ['item', { title: 'Milk' }],
    ['template', { name: 'Travel' }],
  ] as const)('answers conflict to an update of an unknown %s', async (entity, payload) => {
    const user = await createUser(server);

    expect(await user.push(buildUpsert(entity, nanoid(), payload))).toEqual(['conflict']);
  });

  it('never moves an item to another list', async () => {
    const { owner, listId } = await createUserWithList(server);
    const itemId = await owner.createItem(listId);

    const statuses = await owner.push({
      ...buildItemCreate(await owner.createList()),
      entityId: itemId,
    });

    expect(statuses).toEqual(['conflict']);
    expect(await owner.getItem(itemId)).toMatchObject({ listId });
  });
});

describe('deleting records', () => {
  it('lets a delete win over a later edit', async () => {
    const { owner, member, listId } = await createSharedList(server);
    const itemId = await owner.createItem(listId);
    await owner.push(buildDelete('item', itemId));

    expect(await member.push(buildUpsert('item', itemId, { title: 'Oat milk' }))).toEqual([
      'conflict',
    ]);
    expect(await member.getItemTitles()).toEqual([]);
  });

  it('answers ok to deleting a deleted record', async () => {
    const { owner, listId } = await createUserWithList(server);
    const itemId = await owner.createItem(listId);
    const templateId = await owner.createTemplate();

    const statuses = await owner.push(
      ...buildMany(2, () => buildDelete('item', itemId)),
      ...buildMany(2, () => buildDelete('template', templateId)),
      ...buildMany(2, () => buildDelete('list', listId)),
    );

    expect(statuses).toEqual(Array(6).fill('ok'));
  });

  it('answers forbidden to an item for a deleted list', async () => {
    const { owner, member, listId } = await createSharedList(server);
    await owner.push(buildDelete('list', listId));

    expect(await member.push(buildItemCreate(listId))).toEqual(['forbidden']);
  });
});

describe('retries', () => {
  it('does not apply a repeated change over a newer one', async () => {
    const { owner, member, listId } = await createSharedList(server);
    const itemId = await owner.createItem(listId);
    const rename = buildUpsert('item', itemId, { title: 'Oat milk' });
    await owner.push(rename);
    await member.push(buildUpsert('item', itemId, { title: 'Soy milk' }));

    expect(await owner.push(rename)).toEqual(['ok']);
    expect(await owner.getItemTitles()).toEqual(['Soy milk']);
  });

  it('repeats the first status of a change that would now apply', async () => {
    const { owner, listId } = await createUserWithList(server);
    const outsider = await createUser(server);
    const change = buildItemCreate(listId);
    await outsider.push(change);
    await outsider.join(await owner.createInviteCode(listId)).expect(200);

    expect(await outsider.push(change)).toEqual(['forbidden']);
  });

  it('applies a change once when one batch repeats it', async () => {
    const { owner, listId } = await createUserWithList(server);
    const create = buildItemCreate(listId);

    await owner.push(create, buildUpsert('item', create.entityId, { title: 'Oat milk' }), create);

    expect(await owner.getItemTitles()).toEqual(['Oat milk']);
  });

  it('creates one item when a retry overlaps the first request', async () => {
    const { owner, listId } = await createUserWithList(server);
    const change = buildItemCreate(listId);

    const statuses = await Promise.all(buildMany(5, () => owner.push(change)));

    expect(statuses.flat()).toEqual(Array(5).fill('ok'));
    expect(await owner.getItemTitles()).toEqual(['Milk']);
  });

  it('keeps the change ids of different users apart', async () => {
    const { owner, member, listId } = await createSharedList(server);
    const change = buildItemCreate(listId, { title: 'Bread' });
    await owner.push(change);

    await member.push({ ...buildItemCreate(listId, { title: 'Eggs' }), id: change.id });

    expect(await owner.getItemTitles()).toEqual(['Bread', 'Eggs']);
  });
});
