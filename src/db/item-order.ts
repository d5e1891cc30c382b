import { getInsertionPositions } from '../domain/positions';
import { getActiveItemIds, getActiveItems, getItem } from './item-queries';
import { updateItem } from './items';
import type { Store } from './store';

/** Moves an active item to `index` among its list's active items. The index is clamped. */
export function moveItem(store: Store, itemId: string, index: number): void {
  const item = getItem(store, itemId);
  const activeItems = item ? getActiveItems(store, item.listId) : [];
  const currentIndex = activeItems.findIndex(({ id }) => id === itemId);
  const targetIndex = Math.max(0, Math.min(index, activeItems.length - 1));
  if (currentIndex === -1 || currentIndex === targetIndex) {
    return;
  }
  const others = activeItems.filter(({ id }) => id !== itemId);
  store.write(() => {
    for (const { id, position } of getInsertionPositions(others, itemId, targetIndex)) {
      updateItem(store, id, { position });
    }
  });
}

/**
 * Moves an item directly below the last of `precedingIds` that is still active. Those are the rows
 * that were displayed above the drop position, which a pull may have changed during the drag.
 */
export function moveItemBelow(
  store: Store,
  listId: string,
  itemId: string,
  precedingIds: string[],
): void {
  const otherIds = getActiveItemIds(store, listId).filter((id) => id !== itemId);
  const previousId = [...precedingIds].reverse().find((id) => otherIds.includes(id));
  moveItem(store, itemId, previousId === undefined ? 0 : otherIds.indexOf(previousId) + 1);
}
