import { getList } from '../db/lists';
import { getListTopic } from '../db/topics';
import type { List } from '../domain/list';
import { useQuery } from './use-query';

/** Returns undefined once the list is deleted or access to it has ended. */
export function useList(listId: string): List | undefined {
  return useQuery(getListTopic(listId), getList, listId);
}
