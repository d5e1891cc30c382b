import {
  completeItem,
  deleteItems,
  reopenItem,
  reopenItems,
  restoreCompletions,
  restoreItems,
} from '../../db/items';
import type { Store } from '../../db/store';
import { formatCount, quoteText } from '../../domain/format';
import type { Item } from '../../domain/item';
import { showToast } from '../toast';
import { tryWrite } from '../try-write';

// Each action writes at once, offers Undo in a toast, and returns whether the write succeeded.

export function completeWithUndo(store: Store, item: Item): boolean {
  return writeWithUndo(
    `Ticked ${describeItems([item])}`,
    () => completeItem(store, item.id),
    () => reopenItem(store, item.id),
  );
}

export function reopenWithUndo(store: Store, listId: string, doneItems: Item[]): boolean {
  return writeWithUndo(
    `Unticked ${describeItems(doneItems)}`,
    () => reopenItems(store, listId, doneItems),
    () => restoreCompletions(store, doneItems),
  );
}

export function deleteWithUndo(store: Store, listId: string, items: Item[]): boolean {
  const itemIds = items.map((item) => item.id);
  return writeWithUndo(
    `Deleted ${describeItems(items)}`,
    () => deleteItems(store, itemIds),
    () => restoreItems(store, listId, items),
  );
}

function writeWithUndo(message: string, write: () => void, undo: () => void): boolean {
  return tryWrite(write, () => showToast(message, { onUndo: () => tryWrite(undo) }));
}

/** Names a single item, and counts several. */
function describeItems(items: Item[]): string {
  const [item] = items;
  return item && items.length === 1 ? quoteText(item.title) : formatCount(items.length, 'item');
}
