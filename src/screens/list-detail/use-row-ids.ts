import { getActiveItemIds, getDoneItemIds, getItemCount } from '../../db/item-queries';
import type { Store } from '../../db/store';
import { getListTopic } from '../../db/topics';
import { useQuery } from '../../providers/use-query';

/** The row between the active and the done items. No item id has this length. */
export const DONE_HEADER_ID = 'done-header';

/** Returns the ids of the list's rows. Each row reads its own item. */
export function useRowIds(listId: string, isDoneExpanded: boolean): string[] {
  const read = isDoneExpanded ? getExpandedRowIds : getCollapsedRowIds;
  return useQuery(getListTopic(listId), read, listId);
}

function getCollapsedRowIds(store: Store, listId: string): string[] {
  const activeIds = getActiveItemIds(store, listId);
  const hasDoneItems = getItemCount(store, listId) > activeIds.length;
  return hasDoneItems ? [...activeIds, DONE_HEADER_ID] : activeIds;
}

function getExpandedRowIds(store: Store, listId: string): string[] {
  return getCollapsedRowIds(store, listId).concat(getDoneItemIds(store, listId));
}
