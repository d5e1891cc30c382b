import { hasFields } from '../domain/changed-fields';
import type { ItemFields } from '../domain/item';
import { LimitError, MAX_ACTIVE_ITEM_COUNT, MAX_LIST_ITEM_COUNT } from '../domain/limits';
import { getActiveItemCount, getItemCount, getLastPosition } from './item-queries';
import { readItemRow } from './item-rows';
import { recordChange } from './outbox';
import type { Store } from './store';

export type NewItem = Pick<ItemFields, 'title' | 'recurrence'>;

/** Appends active items in order, all or none. Returns their ids. */
export function addItems(store: Store, listId: string, newItems: NewItem[]): string[] {
  return store.write(() => {
    assertActiveCapacity(store, listId, newItems.length);
    assertTotalCapacity(store, listId, newItems.length);
    const firstPosition = Math.floor(getLastPosition(store, listId)) + 1;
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

export function completeItem(store: Store, itemId: string): void {
  updateItem(store, itemId, { doneAt: new Date(store.getTime()).toISOString() });
}

export function reopenItem(store: Store, itemId: string): void {
  const item = readItemRow(store, itemId);
  if (!item || item.doneAt === null) {
    return;
  }
  assertActiveCapacity(store, item.listId, 1);
  // A reopening dated before `doneAt` is ignored, and another device's clock may be ahead.
  updateItem(store, itemId, { doneAt: null }, Math.max(store.getTime(), item.doneAt));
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

function assertActiveCapacity(store: Store, listId: string, addedCount: number): void {
  const freeCount = MAX_ACTIVE_ITEM_COUNT - getActiveItemCount(store, listId);
  if (addedCount > freeCount) {
    const advice =
      freeCount > 0
        ? `Only ${freeCount} of these ${addedCount} ${freeCount === 1 ? 'fits' : 'fit'}.`
        : 'Tick or delete some first.';
    throw new LimitError(`A list holds ${MAX_ACTIVE_ITEM_COUNT} open items. ${advice}`);
  }
}

function assertTotalCapacity(store: Store, listId: string, addedCount: number): void {
  if (getItemCount(store, listId) + addedCount > MAX_LIST_ITEM_COUNT) {
    const limit = MAX_LIST_ITEM_COUNT.toLocaleString('en');
    throw new LimitError(
      `A list holds ${limit} items, done ones included. Clear done items first.`,
    );
  }
}
