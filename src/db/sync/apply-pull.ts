import { deepEqual } from 'fast-equals';

import type { Pull } from '../../domain/pull';
import { updateProfile } from '../apply-change';
import { getLists } from '../lists';
import { getProfile } from '../profile';
import type { Store } from '../store';
import { PendingChanges } from './pending-changes';
import { applyPulledItems } from './pulled-items';
import { applyPulledLists } from './pulled-lists';
import { applyPulledInviteCodes, applyPulledMemberships } from './pulled-sharing';
import { applyPulledTemplates } from './pulled-templates';
import { updateSyncState } from './sync-state';

/**
 * Writes the server's records, the pending changes over them, and the cursor in one transaction.
 * A row that already equals the server's is not written, so its readers are not notified.
 */
export function applyPull(store: Store, pull: Pull): void {
  store.write(() => {
    const pending = new PendingChanges(store);
    applyPulledUser(store, pull, pending);
    applyPulledTemplates(store, pull, pending);
    applyPulledLists(store, pull, pending);

    const localPull = omitRecordsWithoutLocalList(store, pull);
    applyPulledItems(store, localPull, pending);
    applyPulledMemberships(store, localPull);
    applyPulledInviteCodes(store, localPull);

    updateSyncState(store, {
      lastPulledAt: pull.serverTime,
      lastSyncedAt: store.getTime(),
      lastError: null,
      leavingListId: null,
      isDeletingAccount: false,
    });
  });
}

function applyPulledUser(store: Store, { user }: Pull, pending: PendingChanges): void {
  const profile = { userId: user.id, displayName: user.displayName, email: user.email };
  if (!deepEqual(profile, getProfile(store))) {
    updateProfile(store, profile);
  }
  pending.replayChanges('me');
}

/** The server still returns the records of a list whose deletion is in the outbox. */
function omitRecordsWithoutLocalList(store: Store, pull: Pull): Pull {
  const listIds = new Set(getLists(store).map((list) => list.id));
  const hasLocalList = (record: { listId: string }) => listIds.has(record.listId);
  return {
    ...pull,
    items: pull.items.filter(hasLocalList),
    memberships: pull.memberships.filter(hasLocalList),
    inviteCodes: pull.inviteCodes.filter(hasLocalList),
  };
}
