import { eq } from 'drizzle-orm';

import { createSharedList } from '../../../test/create-shared-list';
import { createTestDevice } from '../../../test/create-test-device';
import { getTitles, MILK } from '../../../test/list-factories';
import { holdResponse, PULL } from '../../../test/network-helpers';
import { DAY_MS } from '../../domain/time';
import { getItem } from '../item-queries';
import { addItems, deleteItem, restoreItems, updateItem } from '../items';
import { createList, deleteList, getLists, getMemberCount, updateList } from '../lists';
import { inviteCodes, reminders, templates } from '../schema';
import { createTemplate, deleteTemplate, getTemplates, updateTemplate } from '../templates';
import { getItemTopic, getListTopic } from '../topics';
import { getSyncState } from './sync-state';

const TRAVEL = { name: 'Travel', items: [{ id: 'passport', title: 'Passport', recurrence: null }] };

/** Runs `action` while the response of a snapshot pull is on its way. */
function runDuringSnapshot(device, action) {
  return holdResponse(device, PULL).runDuringCycle(action, () => device.runtime.sync.syncNow());
}

/** Returns a function that lists those of `topics` that have changed since this call. */
function watchTopics(store, topics) {
  const versions = topics.map((topic) => store.getVersion(topic));
  return () => topics.filter((topic, index) => store.getVersion(topic) !== versions[index]);
}

describe('pending changes', () => {
  it('keeps a pending title over the pulled record, and takes its other fields', async () => {
    const { owner, member, itemIds } = await createSharedList({ itemTitles: ['Milk'] });
    updateItem(member.store, itemIds[0], { note: 'Two pints' });
    await member.sync();

    await holdResponse(owner, PULL).runDuringCycle(() =>
      updateItem(owner.store, itemIds[0], { title: 'Oat milk' }),
    );

    expect(getItem(owner.store, itemIds[0])).toMatchObject({
      title: 'Oat milk',
      note: 'Two pints',
    });
  });

  it('does not bring back an item whose deletion is pending', async () => {
    const { owner, listId, itemIds } = await createSharedList({ itemTitles: ['Milk'] });

    await runDuringSnapshot(owner, () => deleteItem(owner.store, itemIds[0]));

    expect(getTitles(owner.store, listId)).toEqual([]);
  });

  it('does not bring back a list whose deletion is pending', async () => {
    const { owner, listId } = await createSharedList({ itemTitles: ['Milk'] });

    await runDuringSnapshot(owner, () => deleteList(owner.store, listId));

    expect(getLists(owner.store)).toEqual([]);
    expect(owner.runtime.sync.getStatus().lastError).toBeNull();
  });

  it('keeps exactly one item when a deletion is undone during a snapshot', async () => {
    const { owner, listId, itemIds } = await createSharedList({ itemTitles: ['Milk'] });
    const item = getItem(owner.store, itemIds[0]);

    await runDuringSnapshot(owner, () => {
      deleteItem(owner.store, item.id);
      restoreItems(owner.store, listId, [item]);
    });

    expect(getTitles(owner.store, listId)).toEqual(['Milk']);
  });

  it('syncs a deletion that is undone after a snapshot', async () => {
    const { owner, member, listId, itemIds } = await createSharedList({ itemTitles: ['Milk'] });
    const item = getItem(owner.store, itemIds[0]);
    deleteItem(owner.store, item.id);
    await owner.runtime.sync.syncNow();

    restoreItems(owner.store, listId, [item]);
    await owner.sync();
    await member.sync();

    expect(getTitles(member.store, listId)).toEqual(['Milk']);
  });

  it('keeps a list, an item and a template created during a snapshot', async () => {
    const device = await createTestDevice();
    let listId;

    await runDuringSnapshot(device, () => {
      listId = createList(device.store, { name: 'Weekly shop', color: null });
      addItems(device.store, listId, [MILK]);
      createTemplate(device.store, TRAVEL);
    });

    expect(getTitles(device.store, listId)).toEqual(['Milk']);
    expect(getTemplates(device.store)).toHaveLength(1);
  });

  it('keeps a template edit and a template deletion made during a snapshot', async () => {
    const device = await createTestDevice();
    const editedId = createTemplate(device.store, TRAVEL);
    const deletedId = createTemplate(device.store, TRAVEL);

    await runDuringSnapshot(device, () => {
      updateTemplate(device.store, editedId, { name: 'Camping' });
      deleteTemplate(device.store, deletedId);
    });

    expect(getTemplates(device.store)).toMatchObject([{ id: editedId, name: 'Camping' }]);
  });
});

describe('snapshot', () => {
  it('removes an item whose tombstone was purged while the device was away', async () => {
    const { owner, member, server, listId, itemIds } = await createSharedList({
      itemTitles: ['Milk', 'Eggs'],
    });
    deleteItem(owner.store, itemIds[0]);
    await owner.sync();
    server.clock.advance(31 * DAY_MS);
    server.state.items.delete(itemIds[0]);

    await member.sync();

    expect(getTitles(member.store, listId)).toEqual(['Eggs']);
  });

  it('removes a former member and a revoked invite code', async () => {
    const { owner, member, server, listId } = await createSharedList();
    await member.runtime.sharing.leaveList(listId);
    server.state.inviteCodes.clear();

    await owner.runtime.sync.syncNow();

    expect(getMemberCount(owner.store, listId)).toBe(1);
    expect(owner.store.database.select().from(inviteCodes).all()).toEqual([]);
  });

  it('keeps the reminder of a renamed list', async () => {
    const { owner, member, listId } = await createSharedList();
    const reminder = { listId, isEnabled: true, weekdays: [1], time: '08:00' };
    owner.store.database.insert(reminders).values(reminder).run();
    updateList(member.store, listId, { name: 'Groceries' });
    await member.sync();

    await owner.runtime.sync.syncNow();

    expect(owner.store.database.select().from(reminders).all()).toEqual([reminder]);
  });

  it('keeps the last use of a renamed template', async () => {
    const device = await createTestDevice();
    const id = createTemplate(device.store, TRAVEL);
    await device.sync();
    device.store.database
      .update(templates)
      .set({ lastUsedAt: 5 })
      .where(eq(templates.id, id))
      .run();
    device.server.state.templates.get(id).name = 'Camping';

    await device.runtime.sync.syncNow();

    expect(getTemplates(device.store)).toMatchObject([{ name: 'Camping', lastUsedAt: 5 }]);
  });
});

describe('notifications', () => {
  it('marks no record as changed when a snapshot equals the rows', async () => {
    const { owner, listId, itemIds } = await createSharedList({ itemTitles: ['Milk'] });
    createTemplate(owner.store, TRAVEL);
    await owner.sync();
    const getChangedTopics = watchTopics(owner.store, [
      ...['lists', 'templates', 'profile', 'outbox', 'notices'],
      getListTopic(listId),
      getItemTopic(itemIds[0]),
    ]);

    await owner.runtime.sync.syncNow();

    expect(getChangedTopics()).toEqual([]);
  });

  it('marks only the item and the list that a delta changes', async () => {
    const { owner, member, listId, itemIds } = await createSharedList({
      itemTitles: ['Milk', 'Eggs'],
    });
    updateItem(member.store, itemIds[0], { title: 'Oat milk' });
    await member.sync();
    const topics = ['lists', 'templates', getListTopic(listId), ...itemIds.map(getItemTopic)];
    const getChangedTopics = watchTopics(owner.store, topics);

    await owner.sync();

    expect(getChangedTopics()).toEqual([getListTopic(listId), getItemTopic(itemIds[0])]);
  });
});

it('keeps the rows and the cursor when a pull cannot be written completely', async () => {
  const { owner, member, listId } = await createSharedList();
  updateList(member.store, listId, { name: 'Groceries' });
  addItems(member.store, listId, [MILK]);
  await member.sync();
  const { lastPulledAt } = getSyncState(owner.store);
  owner.store.database.run(
    `create trigger fail_insert before insert on items begin select raise(abort, 'full'); end`,
  );

  await owner.sync();

  expect(getLists(owner.store)).toMatchObject([{ name: 'Weekly shop' }]);
  expect(getSyncState(owner.store)).toMatchObject({ lastPulledAt, lastError: 'storage' });
});
