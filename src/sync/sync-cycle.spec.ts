import { createSharedList } from '../../test/create-shared-list';
import { createTestDevice } from '../../test/create-test-device';
import { getTitles, toNewItems } from '../../test/list-factories';
import { holdResponse, loseResponse, PULL, PUSH } from '../../test/network-helpers';
import { getItem } from '../db/item-queries';
import { addItems, completeItem, deleteItem, updateItem } from '../db/items';
import { createList, deleteList, getLists, updateList } from '../db/lists';
import { getProfile, setDisplayName } from '../db/profile';
import { getPendingCount } from '../db/sync/outbox-queries';
import { createTemplate } from '../db/templates';

function recordPushSizes(device) {
  const changeCounts = [];
  device.interceptRequest = async (request, send) => {
    if (request.url.endsWith('/sync/push')) {
      changeCounts.push((await request.clone().json()).changes.length);
    }
    return send();
  };
  return changeCounts;
}

describe('push', () => {
  it('creates the account and uploads the outbox at the first connection', async () => {
    const device = await createTestDevice();
    device.isConnected.set(false);
    const listId = createList(device.store, { name: 'Weekly shop', color: null });
    await device.sync();
    expect(device.requests).toEqual([]);

    device.isConnected.set(true);
    await device.sync();

    expect(device.requests).toEqual(['POST /auth/anonymous', PUSH, PULL]);
    expect(device.server.state.lists.get(listId).ownerId).toBe(getProfile(device.store).userId);
  });

  it('sends the outbox in order, in batches of 100', async () => {
    const { owner, member, listId } = await createSharedList();
    const titles = Array.from({ length: 250 }, (_, index) => `Item ${index}`);
    addItems(owner.store, listId, toNewItems(titles));
    const changeCounts = recordPushSizes(owner);

    await owner.sync();
    await member.sync();

    expect(changeCounts).toEqual([100, 100, 50]);
    expect(getTitles(member.store, listId)).toEqual(titles);
  });

  it('ends a batch at the byte limit, and sends a larger change alone', async () => {
    const device = await createTestDevice();
    const createItems = (itemCount) =>
      Array.from({ length: itemCount }, (_, index) => ({
        id: `item-${index}`,
        title: '🍅'.repeat(200),
        recurrence: null,
      }));
    for (const itemCount of [100, 100, 300, 100]) {
      createTemplate(device.store, { name: 'Travel', items: createItems(itemCount) });
    }
    const changeCounts = recordPushSizes(device);

    await device.sync();

    expect(changeCounts).toEqual([2, 1, 1]);
  });

  it('adds an item once when the push response is lost', async () => {
    const { owner, member, listId } = await createSharedList();
    addItems(owner.store, listId, toNewItems(['Milk']));
    loseResponse(owner, PUSH);

    await owner.sync();
    await owner.sync();
    await member.sync();

    expect(getTitles(owner.store, listId)).toEqual(['Milk']);
    expect(getTitles(member.store, listId)).toEqual(['Milk']);
  });

  it('does not pull after a failed push', async () => {
    const { owner, listId } = await createSharedList();
    addItems(owner.store, listId, toNewItems(['Milk']));
    loseResponse(owner, PUSH);
    owner.requests.length = 0;

    await owner.sync();

    expect(owner.requests).toEqual([PUSH]);
  });

  it('keeps an unanswered change across a relaunch', async () => {
    const { owner, member, listId } = await createSharedList();
    addItems(owner.store, listId, toNewItems(['Milk']));
    const push = holdResponse(owner, PUSH);
    void owner.sync();
    await push.waitUntilHeld();

    await owner.relaunch();
    expect(getPendingCount(owner.store)).toBe(1);
    await owner.sync();
    await member.sync();

    expect(getTitles(member.store, listId)).toEqual(['Milk']);
  });

  it('keeps an edit made while the first edit is in flight', async () => {
    const { owner, member, listId, itemIds } = await createSharedList({ itemTitles: ['Milk'] });
    updateItem(owner.store, itemIds[0], { title: 'Oat milk' });

    await holdResponse(owner, PUSH).runDuringCycle(() =>
      updateItem(owner.store, itemIds[0], { title: 'Soy milk' }),
    );
    expect(getTitles(owner.store, listId)).toEqual(['Soy milk']);
    await owner.sync();
    await member.sync();

    expect(getTitles(member.store, listId)).toEqual(['Soy milk']);
  });

  it('runs one more cycle for all requests made during a cycle', async () => {
    const { owner } = await createSharedList();
    owner.requests.length = 0;
    let laterCycles;

    await holdResponse(owner, PULL).runDuringCycle(() => {
      laterCycles = Promise.all([owner.sync(), owner.sync(), owner.sync()]);
    });
    await laterCycles;

    expect(owner.requests).toEqual([PULL, PULL]);
  });
});

describe('two devices', () => {
  it('never shows an item completed offline as active while it reconnects', async () => {
    const { owner, member, itemIds } = await createSharedList({ itemTitles: ['Milk'] });
    updateItem(member.store, itemIds[0], { note: 'Two pints' });
    await member.sync();
    completeItem(owner.store, itemIds[0]);
    const doneStates = new Set();
    owner.store.subscribe(() => doneStates.add(getItem(owner.store, itemIds[0]).doneAt !== null));

    await owner.sync();

    expect([...doneStates]).toEqual([true]);
  });

  it('keeps both an offline note and a concurrent completion', async () => {
    const { owner, member, itemIds } = await createSharedList({ itemTitles: ['Milk'] });
    updateItem(owner.store, itemIds[0], { note: 'Two pints' });
    completeItem(member.store, itemIds[0]);

    await member.sync();
    await owner.sync();
    await member.sync();

    for (const device of [owner, member]) {
      expect(getItem(device.store, itemIds[0])).toMatchObject({
        note: 'Two pints',
        doneAt: expect.any(Number),
      });
    }
  });

  it('ends with the title that reached the server last', async () => {
    const { owner, member, listId, itemIds } = await createSharedList({ itemTitles: ['Milk'] });
    updateItem(member.store, itemIds[0], { title: 'Soy milk' });
    updateItem(owner.store, itemIds[0], { title: 'Oat milk' });

    await owner.sync();
    await member.sync();
    await owner.sync();

    expect(getTitles(owner.store, listId)).toEqual(['Soy milk']);
    expect(getTitles(member.store, listId)).toEqual(['Soy milk']);
  });

  it('orders items with the same position alike on both devices', async () => {
    const { owner, member, listId } = await createSharedList();
    addItems(owner.store, listId, toNewItems(['Milk', 'Eggs']));
    addItems(member.store, listId, toNewItems(['Tea', 'Rice']));

    await owner.sync();
    await member.sync();
    await owner.sync();

    expect(getTitles(owner.store, listId)).toHaveLength(4);
    expect(getTitles(owner.store, listId)).toEqual(getTitles(member.store, listId));
  });

  it('lets a deletion win over a later edit', async () => {
    const { owner, member, listId, itemIds } = await createSharedList({ itemTitles: ['Milk'] });
    deleteItem(owner.store, itemIds[0]);
    await owner.sync();
    updateItem(member.store, itemIds[0], { title: 'Oat milk' });

    await member.sync();

    expect(getTitles(member.store, listId)).toEqual([]);
    expect(getPendingCount(member.store)).toBe(0);
  });

  it('restores a list whose deletion the server forbids', async () => {
    const { member, listId } = await createSharedList({ itemTitles: ['Milk'] });
    deleteList(member.store, listId);

    await member.sync();

    expect(getTitles(member.store, listId)).toEqual(['Milk']);
  });

  it('keeps a list name and a display name changed during a pull', async () => {
    const { owner, member, listId } = await createSharedList();
    updateList(member.store, listId, { name: 'Groceries', color: 'green' });
    await member.sync();

    await holdResponse(owner, PULL).runDuringCycle(() => {
      updateList(owner.store, listId, { name: 'Big shop' });
      setDisplayName(owner.store, 'Maya');
    });

    expect(getLists(owner.store)).toMatchObject([{ name: 'Big shop', color: 'green' }]);
    expect(getProfile(owner.store).displayName).toBe('Maya');
  });
});
