import { isUnreachable, type SyncError } from './sync-error';

export type SyncPhase = 'synced' | 'pending' | 'offline' | 'paused';

export interface SyncFacts {
  isConnected: boolean;
  needsReconnect: boolean;
  hasSynced: boolean;
  lastError: SyncError | null;
  /** False during the grace period in which an online write normally completes. */
  hasOverdueChanges: boolean;
}

const PHASE_LABELS: Record<SyncPhase, string> = {
  synced: 'Synced',
  pending: 'Pending',
  offline: 'Offline',
  paused: 'Paused',
};

export function getSyncPhase(facts: SyncFacts): SyncPhase {
  if (facts.needsReconnect) {
    return 'paused';
  }
  if (!facts.isConnected || isUnreachable(facts.lastError)) {
    return 'offline';
  }
  const isUpToDate = facts.hasSynced && facts.lastError === null && !facts.hasOverdueChanges;
  return isUpToDate ? 'synced' : 'pending';
}

/** Returns, for example, "Synced" or "Offline · 3 pending". */
export function formatSyncLabel(phase: SyncPhase, pendingCount: number): string {
  const hasCount = (phase === 'offline' || phase === 'paused') && pendingCount > 0;
  return hasCount ? `${PHASE_LABELS[phase]} · ${pendingCount} pending` : PHASE_LABELS[phase];
}
