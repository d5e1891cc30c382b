import type { List } from '../domain/list';
import { getActiveItemCount, getItemCount, getNextReactivationTime } from './item-queries';
import { getList, getMemberCount } from './lists';
import type { Store } from './store';

export interface ListSummary extends List {
  memberCount: number;
  activeItemCount: number;
  /** Whether the list has items and none of them is active. */
  isAllDone: boolean;
  /** The time until the next recurring item returns. Null unless `isAllDone`. */
  reactivationDelayMs: number | null;
}

export function getListSummary(store: Store, listId: string): ListSummary | undefined {
  const list = getList(store, listId);
  if (list === undefined) {
    return undefined;
  }
  const activeItemCount = getActiveItemCount(store, listId);
  const isAllDone = activeItemCount === 0 && getItemCount(store, listId) > 0;
  const reactivationTime = isAllDone ? getNextReactivationTime(store, listId) : null;
  return {
    ...list,
    memberCount: getMemberCount(store, listId),
    activeItemCount,
    isAllDone,
    reactivationDelayMs: reactivationTime === null ? null : reactivationTime - store.getTime(),
  };
}
