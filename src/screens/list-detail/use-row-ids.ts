import { useCallback, useDeferredValue, useState } from 'react';

import { getActiveItemIds, getDoneItemIds, hasDoneItems } from '../../db/item-queries';
import type { Store } from '../../db/store';
import { getListTopic } from '../../db/topics';
import { useQuery } from '../../providers/use-query';

/** The row between the active and the done items. No item id has this length. */
export const DONE_HEADER_ID = 'done-header';

/** Done items are read in pages, so that a completion does not read thousands of ids again. */
const DONE_PAGE_SIZE = 100;

/** Returns the ids of the list's rows. Each row reads its own item. */
export function useRowIds(listId: string) {
  // Zero while the Done section is collapsed.
  const [doneLimit, setDoneLimit] = useState(0);
  const readRowIds = useCallback(
    (store: Store) => getRowIds(store, listId, doneLimit),
    [listId, doneLimit],
  );
  return {
    rowIds: useDeferredRowIds(useQuery(getListTopic(listId), readRowIds)),
    isDoneExpanded: doneLimit > 0,
    toggleDone: useCallback(() => setDoneLimit((limit) => (limit > 0 ? 0 : DONE_PAGE_SIZE)), []),
    loadMoreDone: useCallback(
      () => setDoneLimit((limit) => (limit > 0 ? limit + DONE_PAGE_SIZE : 0)),
      [],
    ),
  };
}

/**
 * React renders a one-row change in slices, so that the next keystroke or tap is not delayed.
 * A bulk change is not deferred, because the user waits for it and slices would prolong that.
 */
function useDeferredRowIds(rowIds: string[]): string[] {
  const deferredRowIds = useDeferredValue(rowIds);
  return Math.abs(rowIds.length - deferredRowIds.length) > 1 ? rowIds : deferredRowIds;
}

function getRowIds(store: Store, listId: string, doneLimit: number): string[] {
  const activeIds = getActiveItemIds(store, listId);
  if (!hasDoneItems(store, listId)) {
    return activeIds;
  }
  const doneIds = doneLimit > 0 ? getDoneItemIds(store, listId, doneLimit) : [];
  return [...activeIds, DONE_HEADER_ID, ...doneIds];
}
