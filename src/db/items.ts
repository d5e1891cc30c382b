import { hasFields } from '../domain/changed-fields';
import type { Item, ItemFields, NewItem } from '../domain/item';
import { assertCapacity } from './item-capacity';
import { getItem, getLastPosition } from './item-queries';
import { readItemRow } from './item-rows';
import { getList } from './lists';
import { recordChange } from './outbox';
import type { Store } from './store';

/** Appends active items in order, all or none. Returns their ids. */
export function addItems(store: Store, listId: string, newItems: NewItem[]): string[] {
  return store.write(() => {
    assertCapacity(store, listId, { activeCount: newItems.length, totalCount: newItems.length });
    const firstPosition = getAppendPosition(store, listId);
    return newItems.map(({ title, recurrence }, index) => {
      const position = firstPosition + index;
      return createItem(store, listId, { title, note: '', position, recurrence, doneAt: null });
    });
  });
}

/** Creates an item without checking the list's limits. Returns its id. */
export function createItem(store: Store, listId: string, fields: ItemFields): string {
  const itemId = store.createId();
  const payload = { ...fields, listId };
  recordChange(store, listId, { entity: 'item', entityId: itemId, op: 'upsert', payload });
  return itemId;
}

/** `fields` holds only what the user changed. A missing item is ignored. */
export function updateItem(
  store: Store,
  itemId: string,
  fields: Partial<ItemFields>,
  changedAt?: number,
): void {
  const item = readItemRow(store, itemId);
  if (item && hasFields(fields)) {
    const operation = { entity: 'item', entityId: itemId, op: 'upsert', payload: fields } as const;
    recordChange(store, item.listId, operation, changedAt);
  }
}

export function completeItem(store: Store, itemId: string, doneAt = store.getTime()): void {
  updateItem(store, itemId, { doneAt: new Date(doneAt).toISOString() });
}

export function reopenItem(store: Store, itemId: string): void {
  const item = getItem(store, itemId);
  if (item && item.doneAt !== null) {
    assertCapacity(store, item.listId, { activeCount: 1, totalCount: 0 });
    recordReopening(store, item);
  }
}

/** Reopens a done item at the end of the list, where a new item would be. */
export function reopenItemAsLast(store: Store, itemId: string): void {
  const item = getItem(store, itemId);
  if (item) {
    store.write(() => {
      reopenItem(store, itemId);
      updateItem(store, itemId, { position: getAppendPosition(store, item.listId) });
    });
  }
}

/** Reopens done items of one list, all or none. */
export function reopenItems(store: Store, listId: string, doneItems: Item[]): void {
  store.write(() => {
    assertCapacity(store, listId, { activeCount: doneItems.length, totalCount: 0 });
    doneItems.forEach((item) => recordReopening(store, item));
  });
}

/** Undoes a reopening: each item that is still active gets its earlier `doneAt` back. */
export function restoreCompletions(store: Store, doneItems: Item[]): void {
  store.write(() => {
    for (const { id, doneAt } of doneItems) {
      if (doneAt !== null && getItem(store, id)?.doneAt === null) {
        completeItem(store, id, doneAt);
      }
    }
  });
}

export function deleteItem(store: Store, itemId: string): void {
  const item = readItemRow(store, itemId);
  if (item) {
    recordChange(store, item.listId, {
      entity: 'item',
      entityId: itemId,
      op: 'delete',
      payload: {},
    });
  }
}

export function deleteItems(store: Store, itemIds: string[]): void {
  store.write(() => itemIds.forEach((itemId) => deleteItem(store, itemId)));
}

/**
 * Undoes a deletion with copies under new ids, because deletions are final. Returns the new ids,
 * or none when the list no longer exists.
 */
export function restoreItems(store: Store, listId: string, deletedItems: Item[]): string[] {
  if (!getList(store, listId)) {
    return [];
  }
  return store.write(() => {
    const activeCount = deletedItems.filter((item) => item.doneAt === null).length;
    assertCapacity(store, listId, { activeCount, totalCount: deletedItems.length });
    return deletedItems.map((item) => createItem(store, listId, toItemFields(item)));
  });
}

/**
 * Replaces the item with a copy in another list, because an item never changes list. The copy
 * comes last unless `position` is given. Returns its id, or undefined when either is missing.
 */
export function moveItemToList(
  store: Store,
  itemId: string,
  listId: string,
  position = getAppendPosition(store, listId),
): string | undefined {
  const item = getItem(store, itemId);
  return store.write(() => {
    const [copyId] = item ? restoreItems(store, listId, [{ ...item, position }]) : [];
    if (copyId !== undefined) {
      deleteItem(store, itemId);
    }
    return copyId;
  });
}

function getAppendPosition(store: Store, listId: string): number {
  return Math.floor(getLastPosition(store, listId)) + 1;
}

function recordReopening(store: Store, item: Item): void {
  // A reopening dated before `doneAt` is ignored, and another device's clock may be ahead.
  updateItem(store, item.id, { doneAt: null }, Math.max(store.getTime(), item.doneAt ?? 0));
}

export function toItemFields({ title, note, position, recurrence, doneAt }: Item): ItemFields {
  const doneAtText = doneAt === null ? null : new Date(doneAt).toISOString();
  return { title, note, position, recurrence, doneAt: doneAtText };
}
