import { getLists } from '../db/lists';
import type { Store } from '../db/store';
import { useQuery } from './use-query';

function getListIds(store: Store): string[] {
  return getLists(store).map((list) => list.id);
}

/** Returns the ids in creation order. The array changes only when a list is added or removed. */
export function useListIds(): string[] {
  return useQuery('lists', getListIds);
}
