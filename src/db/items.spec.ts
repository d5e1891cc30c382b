import {
  createStoreWithList,
  createTitles,
  getActiveTitles,
  seedList,
  toNewItems,
} from '../../test/list-factories';
import { HOUR_MS } from '../domain/time';
import { getDoneItemIds, getDoneItems, getItem, getItemCount } from './item-queries';
import {
  addItems,
  completeItem,
  deleteItem,
  deleteItems,
  moveItemToList,
  reopenItem,
  reopenItemAsLast,
  reopenItems,
  restoreCompletions,
  restoreItems,
  updateItem,
} from './items';
import { deleteList } from './lists';

describe('addItems', () => {
  it('appends in entry order', async () => {
    const { store, listId } = await createStoreWithList({ active: ['Milk'] });

    addItems(store, listId, toNewItems(['Eggs', 'Bread']));

    expect(getActiveTitles(store, listId)).toEqual(['Milk', 'Eggs', 'Bread']);
  });

  it('adds none when only some fit', async () => {
    const { store, listId } = await createStoreWithList({ active: createTitles(499) });

    expect(() => addItems(store, listId, toNewItems(['Eggs', 'Bread']))).toThrow(
      'Only 1 of these 2 fits.',
    );
    expect(getItemCount(store, listId)).toBe(499);
  });
});

describe('reopening', () => {
  it('is refused at 500 active items', async () => {
    const { store, doneIds } = await createStoreWithList({
      active: createTitles(500),
      done: ['Milk'],
    });

    expect(() => reopenItem(store, doneIds[0])).toThrow('A list holds 500 open items.');
  });

  it('reopens an item that a device with a later clock completed', async () => {
    const { store, listId, activeIds } = await createStoreWithList({ active: ['Milk'] });
    completeItem(store, activeIds[0], store.getTime() + HOUR_MS);

    reopenItem(store, activeIds[0]);

    expect(getActiveTitles(store, listId)).toEqual(['Milk']);
  });

  it('puts a suggested item last', async () => {
    const { store, listId, doneIds } = await createStoreWithList({
      done: ['Milk'],
      active: ['Eggs'],
    });

    reopenItemAsLast(store, doneIds[0]);

    expect(getActiveTitles(store, listId)).toEqual(['Eggs', 'Milk']);
  });

  it('is undone with the original completion and reactivation times', async () => {
    const { store, clock, listId } = await createStoreWithList({
      done: ['Milk', 'Water every day'],
    });
    const doneItems = getDoneItems(store, listId);
    clock.advance(HOUR_MS);
    reopenItems(store, listId, doneItems);

    restoreCompletions(store, doneItems);

    expect(getDoneItems(store, listId)).toEqual(doneItems);
  });
});

describe('restoreItems', () => {
  it('restores every field under a new id', async () => {
    const { store, listId, doneIds } = await createStoreWithList({ done: ['Water every day'] });
    updateItem(store, doneIds[0], { note: 'The fern' });
    const item = getItem(store, doneIds[0]);
    deleteItem(store, item.id);

    const [copyId] = restoreItems(store, listId, [item]);

    expect(copyId).not.toBe(item.id);
    expect(getItem(store, copyId)).toEqual({ ...item, id: copyId });
  });

  it('restores done items to a list that has 500 active items', async () => {
    const { store, listId, doneIds } = await createStoreWithList({
      active: createTitles(500),
      done: ['Milk'],
    });
    const doneItems = getDoneItems(store, listId);
    deleteItems(store, doneIds);

    expect(restoreItems(store, listId, doneItems)).toHaveLength(1);
  });

  it('restores nothing to a deleted list', async () => {
    const { store, listId } = await createStoreWithList({ done: ['Milk'] });
    const doneItems = getDoneItems(store, listId);
    deleteList(store, listId);

    expect(restoreItems(store, listId, doneItems)).toEqual([]);
  });
});

describe('moveItemToList', () => {
  it('removes the item and appends it to the other list', async () => {
    const { store, listId, activeIds } = await createStoreWithList({ active: ['Milk'] });
    const target = seedList(store, { active: ['Nails', 'Glue'] });

    moveItemToList(store, activeIds[0], target.listId);

    expect(getActiveTitles(store, listId)).toEqual([]);
    expect(getActiveTitles(store, target.listId)).toEqual(['Nails', 'Glue', 'Milk']);
  });

  it('keeps the item when the other list is full', async () => {
    const { store, listId, activeIds } = await createStoreWithList({ active: ['Milk'] });
    const target = seedList(store, { active: createTitles(500) });

    expect(() => moveItemToList(store, activeIds[0], target.listId)).toThrow('500 open items');
    expect(getActiveTitles(store, listId)).toEqual(['Milk']);
  });
});

describe('getDoneItemIds', () => {
  it('orders by the next reactivation, then by the latest completion', async () => {
    const { store, clock, listId, activeIds } = await createStoreWithList({
      active: ['Earlier', 'Weekly every week', 'Daily every day', 'Later'],
    });
    for (const itemId of activeIds) {
      completeItem(store, itemId);
      clock.advance(HOUR_MS);
    }

    const titles = getDoneItemIds(store, listId, 10).map((itemId) => getItem(store, itemId).title);

    expect(titles).toEqual(['Daily', 'Weekly', 'Later', 'Earlier']);
  });
});
