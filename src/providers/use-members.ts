import { useCallback } from 'react';

import { getMembers } from '../db/members';
import type { Store } from '../db/store';
import { getListTopic } from '../db/topics';
import type { Member } from '../domain/member';
import { useProfile } from './use-profile';
import { useQuery } from './use-query';

export function useMembers(listId: string): Member[] {
  const profile = useProfile();
  const readMembers = useCallback(
    (store: Store) => getMembers(store, listId, profile),
    [listId, profile],
  );
  return useQuery(getListTopic(listId), readMembers);
}
