import { getReactivationTime, type Recurrence } from './recurrence';

/** Times are milliseconds since the Unix epoch. An item is active while `doneAt` is null. */
export interface Item {
  id: string;
  listId: string;
  title: string;
  note: string;
  position: number;
  recurrence: Recurrence | null;
  doneAt: number | null;
  reactivateAt: number | null;
}

/** The fields of an item that a change can carry. `doneAt` is an ISO time, as in the API. */
export interface ItemFields {
  title: string;
  note: string;
  position: number;
  recurrence: Recurrence | null;
  doneAt: string | null;
}

export type NewItem = Pick<ItemFields, 'title' | 'recurrence'>;

/** Returns the item as it is at `time`: active again once `reactivateAt` has passed. */
export function applyReactivation(item: Item, time: number): Item {
  const isDue = item.reactivateAt !== null && item.reactivateAt <= time;
  return isDue ? { ...item, doneAt: null, reactivateAt: null } : item;
}

/** Applies the changed fields by the same rules as the server. */
export function applyItemUpdate(item: Item, fields: Partial<ItemFields>, changedAt: number): Item {
  // Without this, a longer interval would make an item that is already back done again.
  const current = fields.recurrence === undefined ? item : applyReactivation(item, changedAt);
  const { doneAt: requestedDoneAt, ...plainFields } = fields;
  const updated = { ...current, ...plainFields };
  const doneAt = resolveDoneAt(current.doneAt, requestedDoneAt, changedAt);
  return { ...updated, doneAt, reactivateAt: getReactivationTime(doneAt, updated.recurrence) };
}

function resolveDoneAt(
  currentDoneAt: number | null,
  requestedDoneAt: string | null | undefined,
  changedAt: number,
): number | null {
  if (requestedDoneAt === undefined) {
    return currentDoneAt;
  }
  if (requestedDoneAt === null) {
    // A reopening made offline must not erase a later completion.
    return currentDoneAt !== null && currentDoneAt > changedAt ? currentDoneAt : null;
  }
  return Math.max(Date.parse(requestedDoneAt), currentDoneAt ?? -Infinity);
}
