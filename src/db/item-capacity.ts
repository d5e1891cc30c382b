import { LimitError, MAX_ACTIVE_ITEM_COUNT, MAX_LIST_ITEM_COUNT } from '../domain/limits';
import { getActiveItemCount, getItemCount } from './item-queries';
import type { Store } from './store';

/** By how much a write increases a list's active items, and all its items. */
interface Increase {
  activeCount: number;
  totalCount: number;
}

/** Throws `LimitError` when the increase would exceed a limit of the list. */
export function assertCapacity(store: Store, listId: string, increase: Increase): void {
  if (increase.activeCount > 0) {
    assertActiveCapacity(store, listId, increase.activeCount);
  }
  if (increase.totalCount > 0) {
    assertTotalCapacity(store, listId, increase.totalCount);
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
