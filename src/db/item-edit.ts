import { getChangedFields } from '../domain/changed-fields';
import type { Item, ItemFields } from '../domain/item';
import { moveItem } from './item-order';
import { getItem } from './item-queries';
import { moveItemToList, restoreItems, updateItem } from './items';
import type { Store } from './store';

export interface ItemEdit extends Pick<ItemFields, 'title' | 'note' | 'recurrence'> {
  listId: string;
  /** The index among the active items, or null to keep the position. */
  index: number | null;
}

/**
 * Writes only what differs from `original`, the item as the editor opened it, so that another
 * member's changes to the other fields stay. An item that was deleted meanwhile is added again.
 * Returns the item's id, which is new after a move to another list.
 */
export function saveItemEdit(store: Store, original: Item, edit: ItemEdit): string | undefined {
  const { listId, index, ...fields } = edit;
  return store.write(() => {
    if (!getItem(store, original.id)) {
      return restoreItems(store, listId, [{ ...original, ...fields }])[0];
    }
    updateItem(store, original.id, getChangedFields<typeof fields>(original, fields));
    if (listId !== original.listId) {
      return moveItemToList(store, original.id, listId);
    }
    if (index !== null) {
      moveItem(store, original.id, index);
    }
    return original.id;
  });
}
