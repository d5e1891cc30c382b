import { eq } from 'drizzle-orm';
import { deepEqual } from 'fast-equals';

import type { List } from '../../domain/list';
import type { ListRemovalReason } from '../../domain/notice';
import type { Pull } from '../../domain/pull';
import { deleteListRow } from '../apply-change';
import { getLists } from '../lists';
import { lists, members } from '../schema';
import type { Store } from '../store';
import { getListTopic } from '../topics';
import { addNotice } from './notices';
import type { PendingChanges } from './pending-changes';
import { getSyncState } from './sync-state';

export function applyPulledLists(store: Store, pull: Pull, pending: PendingChanges): void {
  const accessibleIds = new Set(pull.accessibleListIds);
  const localLists = new Map(getLists(store).map((list) => [list.id, list]));

  for (const list of localLists.values()) {
    if (!accessibleIds.has(list.id) && !pending.hasCreate(list.id)) {
      removeList(store, list);
    }
  }
  for (const { ownerId, ...fields } of pull.lists) {
    if (!accessibleIds.has(fields.id) || pending.hasDelete(fields.id)) {
      continue;
    }
    const list = { ...fields, isOwner: ownerId === pull.user.id };
    if (!deepEqual(list, localLists.get(list.id))) {
      writeListRow(store, list);
    }
    pending.replayChanges(list.id);
  }
}

function writeListRow(store: Store, { id, ...fields }: List): void {
  store.database
    .insert(lists)
    .values({ ...fields, id })
    .onConflictDoUpdate({ target: lists.id, set: fields })
    .run();
  store.markChanged('lists', getListTopic(id));
}

function removeList(store: Store, list: List): void {
  if (list.id !== getSyncState(store).leavingListId) {
    const reason = getRemovalReason(store, list);
    addNotice(store, list.id, { kind: 'listRemoved', listName: list.name, reason });
  }
  deleteListRow(store, list.id);
}

function getRemovalReason(store: Store, list: List): ListRemovalReason {
  if (!list.isOwner) {
    return 'accessEnded';
  }
  const wasPulled = store.database.select().from(members).where(eq(members.listId, list.id)).get();
  return wasPulled ? 'deletedElsewhere' : 'refused';
}
