import { createStoreWithList, getActiveTitles } from '../../test/list-factories';
import { moveItem, moveItemBelow } from './item-order';
import { deleteItem, updateItem } from './items';

const createOrderedList = () => createStoreWithList({ active: ['A', 'B', 'C', 'D'] });

describe('moveItem', () => {
  it.each([
    [0, 2, 'BCAD'],
    [3, 0, 'DABC'],
    [1, 99, 'ACDB'],
    [1, 1, 'ABCD'],
  ])('moves index %d to %d', async (fromIndex, toIndex, expectedOrder) => {
    const { store, listId, activeIds } = await createOrderedList();

    moveItem(store, activeIds[fromIndex], toIndex);

    expect(getActiveTitles(store, listId).join('')).toBe(expectedOrder);
  });

  it('moves an item between two that have the same position', async () => {
    const { store, listId, activeIds } = await createOrderedList();
    updateItem(store, activeIds[1], { position: 1 });
    const [first, second] = getActiveTitles(store, listId);

    moveItem(store, activeIds[3], 1);

    expect(getActiveTitles(store, listId)).toEqual([first, 'D', second, 'C']);
  });
});

describe('moveItemBelow', () => {
  it('skips a preceding item that was deleted during the drag', async () => {
    const { store, listId, activeIds } = await createOrderedList();
    const [a, b, c] = activeIds;
    deleteItem(store, c);

    moveItemBelow(store, listId, a, [b, c]);

    expect(getActiveTitles(store, listId)).toEqual(['B', 'A', 'D']);
  });

  it('does not restore a dragged item that was deleted', async () => {
    const { store, listId, activeIds } = await createOrderedList();
    deleteItem(store, activeIds[0]);

    moveItemBelow(store, listId, activeIds[0], [activeIds[1]]);

    expect(getActiveTitles(store, listId)).toEqual(['B', 'C', 'D']);
  });
});
