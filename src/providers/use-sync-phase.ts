import { useEffect, useState } from 'react';

import { getSyncPhase, type SyncPhase } from '../domain/sync-summary';
import { useRuntime } from './runtime-context';
import {
  useHasSynced,
  useIsConnected,
  useLastSyncError,
  useNeedsReconnect,
} from './use-sync-status';

/** An online write normally completes within this time, and then never shows as pending. */
export const PENDING_GRACE_PERIOD_MS = 1000;

export function useSyncPhase(pendingCount: number): SyncPhase {
  return getSyncPhase({
    isConnected: useIsConnected(),
    needsReconnect: useNeedsReconnect(),
    hasSynced: useHasSynced(),
    lastError: useLastSyncError(),
    hasOverdueChanges: useIsOverdue(pendingCount > 0),
  });
}

function useIsOverdue(hasChanges: boolean): boolean {
  const { sync } = useRuntime();
  // Changes that exist at mount get a grace period only when a cycle is under way.
  const [isOverdue, setIsOverdue] = useState(() => hasChanges && !sync.getStatus().isSyncing);
  if (isOverdue && !hasChanges) {
    setIsOverdue(false);
  }
  useEffect(() => {
    if (!hasChanges || isOverdue) {
      return;
    }
    const timer = setTimeout(() => setIsOverdue(true), PENDING_GRACE_PERIOD_MS);
    return () => clearTimeout(timer);
  }, [hasChanges, isOverdue]);
  return isOverdue;
}
