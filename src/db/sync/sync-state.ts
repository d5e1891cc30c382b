import { defineStatement } from '../database';
import { SINGLE_ROW_ID, syncState } from '../schema';
import type { Store } from '../store';

export type SyncState = Omit<typeof syncState.$inferSelect, 'id'>;

const INITIAL_SYNC_STATE: SyncState = {
  lastPulledAt: null,
  lastSyncedAt: null,
  lastError: null,
  needsReconnect: false,
  leavingListId: null,
  isDeletingAccount: false,
};

const selectSyncState = defineStatement((database) => database.select().from(syncState).prepare());

/** Topic: `syncState`. */
export function getSyncState(store: Store): SyncState {
  return selectSyncState(store.database).get() ?? INITIAL_SYNC_STATE;
}

export function updateSyncState(store: Store, fields: Partial<SyncState>): void {
  store.write(() => {
    store.database
      .insert(syncState)
      .values({ ...fields, id: SINGLE_ROW_ID })
      .onConflictDoUpdate({ target: syncState.id, set: fields })
      .run();
    store.markChanged('syncState');
  });
}
