import { and, count, desc, eq, gt, isNotNull, isNull, lte, max, min, or, sql } from 'drizzle-orm';

import { applyReactivation, type Item } from '../domain/item';
import { defineStatement } from './database';
import { readItemRow, toItem } from './item-rows';
import { items } from './schema';
import type { Store } from './store';

export const isInList = eq(items.listId, sql.placeholder('listId'));

// Each branch names the list, so that SQLite uses one index per branch and skips the done rows.
const isActiveInList = or(
  and(isInList, isNull(items.doneAt)),
  and(isInList, lte(items.reactivateAt, sql.placeholder('time'))),
);

export const isDoneInList = and(
  isInList,
  isNotNull(items.doneAt),
  or(isNull(items.reactivateAt), gt(items.reactivateAt, sql.placeholder('time'))),
);

// The unary plus keeps SQLite from scanning the whole list through the position index.
const ACTIVE_ORDER = [sql`+${items.position}`, items.id];

const selectItems = defineStatement((database) =>
  database.select().from(items).where(isInList).orderBy(items.position, items.id).prepare(),
);

const selectActiveItemIds = defineStatement((database) =>
  database
    .select({ id: items.id })
    .from(items)
    .where(isActiveInList)
    .orderBy(...ACTIVE_ORDER)
    .prepare(),
);

const selectActiveItems = defineStatement((database) =>
  database
    .select()
    .from(items)
    .where(isActiveInList)
    .orderBy(...ACTIVE_ORDER)
    .prepare(),
);

const selectRecurringDoneItemIds = defineStatement((database) =>
  database
    .select({ id: items.id })
    .from(items)
    .where(and(isInList, gt(items.reactivateAt, sql.placeholder('time'))))
    .orderBy(items.reactivateAt, items.position, items.id)
    .limit(sql.placeholder('limit'))
    .prepare(),
);

const selectClearableItemIds = defineStatement((database) =>
  database
    .select({ id: items.id })
    .from(items)
    .where(and(isInList, isNotNull(items.doneAt), isNull(items.reactivateAt)))
    .orderBy(desc(items.doneAt), items.position, items.id)
    .limit(sql.placeholder('limit'))
    .prepare(),
);

const selectDoneItem = defineStatement((database) =>
  database.select({ id: items.id }).from(items).where(isDoneInList).limit(1).prepare(),
);

const selectActiveItemCount = defineStatement((database) =>
  database.select({ itemCount: count() }).from(items).where(isActiveInList).prepare(),
);

const selectItemCount = defineStatement((database) =>
  database.select({ itemCount: count() }).from(items).where(isInList).prepare(),
);

const selectLastPosition = defineStatement((database) =>
  database
    .select({ position: max(items.position) })
    .from(items)
    .where(isInList)
    .prepare(),
);

const selectNextReactivationTime = defineStatement((database) =>
  database
    .select({ reactivateAt: min(items.reactivateAt) })
    .from(items)
    .where(and(isInList, gt(items.reactivateAt, sql.placeholder('time'))))
    .prepare(),
);

export function getItem(store: Store, itemId: string): Item | undefined {
  const item = readItemRow(store, itemId);
  return item && applyReactivation(item, store.getTime());
}

/** Returns the active and done items in position order. */
export function getItems(store: Store, listId: string): Item[] {
  const time = store.getTime();
  const rows = selectItems(store.database).all({ listId });
  return rows.map((row) => applyReactivation(toItem(row), time));
}

/** Returns the ids of the active items in position order. */
export function getActiveItemIds(store: Store, listId: string): string[] {
  const rows = selectActiveItemIds(store.database).all({ listId, time: store.getTime() });
  return rows.map((row) => row.id);
}

/** Returns the active items in position order. */
export function getActiveItems(store: Store, listId: string): Item[] {
  const time = store.getTime();
  const rows = selectActiveItems(store.database).all({ listId, time });
  return rows.map((row) => applyReactivation(toItem(row), time));
}

/** Returns the done items in position order. */
export function getDoneItems(store: Store, listId: string): Item[] {
  return getItems(store, listId).filter((item) => item.doneAt !== null);
}

/** Returns the recurring items by their reactivation time, then the others, latest first. */
export function getDoneItemIds(store: Store, listId: string, limit: number): string[] {
  const parameters = { listId, limit, time: store.getTime() };
  const rows = [
    ...selectRecurringDoneItemIds(store.database).all(parameters),
    ...selectClearableItemIds(store.database).all(parameters),
  ];
  return rows.slice(0, limit).map((row) => row.id);
}

export function hasDoneItems(store: Store, listId: string): boolean {
  return selectDoneItem(store.database).get({ listId, time: store.getTime() }) !== undefined;
}

/** Returns whether the list has a done item that does not recur. */
export function hasClearableItems(store: Store, listId: string): boolean {
  return selectClearableItemIds(store.database).get({ listId, limit: 1 }) !== undefined;
}

/** Counts the items that are active at `time`, including those that are reactivated by then. */
export function getActiveItemCount(store: Store, listId: string, time = store.getTime()): number {
  return selectActiveItemCount(store.database).get({ listId, time })?.itemCount ?? 0;
}

export function getItemCount(store: Store, listId: string): number {
  return selectItemCount(store.database).get({ listId })?.itemCount ?? 0;
}

export function getDoneItemCount(store: Store, listId: string): number {
  return getItemCount(store, listId) - getActiveItemCount(store, listId);
}

/** Returns 0 for an empty list. */
export function getLastPosition(store: Store, listId: string): number {
  return selectLastPosition(store.database).get({ listId })?.position ?? 0;
}

export function getNextReactivationTime(store: Store, listId: string): number | null {
  const time = store.getTime();
  return selectNextReactivationTime(store.database).get({ listId, time })?.reactivateAt ?? null;
}
