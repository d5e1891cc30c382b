import { lte, sql } from 'drizzle-orm';

import type { ChangeResult } from '../../domain/change';
import { markOutboxChanged } from '../outbox';
import { outbox } from '../schema';
import type { Store } from '../store';
import { addLostTextNotice } from './notices';
import type { OutboxEntry } from './outbox-queries';
import { updateSyncState } from './sync-state';

/** A batch is always the head of the outbox. */
function isInBatch(batch: OutboxEntry[]) {
  return lte(outbox.sequence, batch.at(-1)?.sequence ?? 0);
}

/** Removes an answered batch from the outbox. `results` is in the order of `batch`. */
export function applyPushResults(
  store: Store,
  batch: OutboxEntry[],
  results: ChangeResult[],
): void {
  store.write(() => {
    store.database.delete(outbox).where(isInBatch(batch)).run();
    batch.forEach(({ listId, change }, index) => {
      markOutboxChanged(store, listId);
      if (results[index]?.status === 'conflict') {
        addLostTextNotice(store, change);
      }
    });
    // The local rows still show the refused changes; only a snapshot is certain to overwrite them.
    if (results.some((result) => result.status !== 'ok')) {
      updateSyncState(store, { lastPulledAt: null });
    }
  });
}

export function recordFailedAttempt(store: Store, batch: OutboxEntry[]): void {
  store.write(() => {
    store.database
      .update(outbox)
      .set({ attempts: sql`${outbox.attempts} + 1` })
      .where(isInBatch(batch))
      .run();
  });
}
