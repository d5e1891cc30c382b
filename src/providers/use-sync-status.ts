import { useSyncExternalStore } from 'react';

import type { Store } from '../db/store';
import { getSyncState } from '../db/sync/sync-state';
import type { SyncError } from '../domain/sync-error';
import { useRuntime } from './runtime-context';
import { useQuery } from './use-query';

// Each hook returns one primitive, so that a cycle renders only the components that it concerns.

export function useIsConnected(): boolean {
  const { isConnected } = useRuntime().services;
  return useSyncExternalStore(isConnected.subscribe, isConnected.get);
}

export function useIsForeground(): boolean {
  const { isForeground } = useRuntime().services;
  return useSyncExternalStore(isForeground.subscribe, isForeground.get);
}

export function useLastSyncError(): SyncError | null {
  const { sync } = useRuntime();
  return useSyncExternalStore(sync.subscribe, () => sync.getStatus().lastError);
}

/** True while sync is paused because the device has no valid tokens for its account. */
export function useNeedsReconnect(): boolean {
  return useQuery('syncState', readNeedsReconnect);
}

export function useHasSynced(): boolean {
  return useQuery('syncState', readHasSynced);
}

function readNeedsReconnect(store: Store): boolean {
  return getSyncState(store).needsReconnect;
}

function readHasSynced(store: Store): boolean {
  return getSyncState(store).lastSyncedAt !== null;
}
