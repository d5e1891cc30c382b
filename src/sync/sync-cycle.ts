import type { Session } from '../api/session';
import { pullChanges, pushChanges } from '../api/sync-api';
import type { Store } from '../db/store';
import { applyPull } from '../db/sync/apply-pull';
import { getLastSequence, readBatch } from '../db/sync/outbox-queries';
import { applyPushResults, recordFailedAttempt } from '../db/sync/push-results';
import { getSyncState } from '../db/sync/sync-state';
import { ensureAccount, isDeletionConfirmed, wipeDevice } from './account-binding';

/**
 * Pushes the outbox, then pulls. It throws at the first failure, so a pull is never applied while
 * a sent change is unanswered.
 */
export async function runSyncCycle(
  store: Store,
  session: Session,
  isSnapshot: boolean,
): Promise<void> {
  try {
    await ensureAccount(store, session);
    await pushOutbox(store, session);
    await pullAndApply(store, session, isSnapshot);
  } catch (error) {
    if (isDeletionConfirmed(store, error)) {
      return wipeDevice(store, session);
    }
    throw error;
  }
}

async function pushOutbox(store: Store, session: Session): Promise<void> {
  // Later changes wait for the next cycle, or steady writes on a slow link would starve the pull.
  const lastSequence = getLastSequence(store);
  let batch = readBatch(store, lastSequence);
  while (batch.length > 0) {
    const changes = batch.map((entry) => entry.change);
    try {
      applyPushResults(store, batch, await pushChanges(session, changes));
    } catch (error) {
      recordFailedAttempt(store, batch);
      throw error;
    }
    batch = readBatch(store, lastSequence);
  }
}

async function pullAndApply(store: Store, session: Session, isSnapshot: boolean): Promise<void> {
  const cursor = isSnapshot ? null : getSyncState(store).lastPulledAt;
  const pull = await pullChanges(session, cursor);
  // A refresh during the request can reveal a merge, which clears the cursor. A delta is then
  // incomplete, and applying it would overwrite the request for a snapshot.
  if (!pull.isSnapshot && getSyncState(store).lastPulledAt !== cursor) {
    return pullAndApply(store, session, true);
  }
  applyPull(store, pull);
}
