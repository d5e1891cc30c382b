import { count, eq, lte, max, sql } from 'drizzle-orm';

import type { Change } from '../../domain/change';
import { defineStatement } from '../database';
import { outbox } from '../schema';
import type { Store } from '../store';

const MAX_BATCH_CHANGE_COUNT = 100;
/** Far below the server's 8 MB limit, so that a batch uploads within the timeout on a weak signal. */
const MAX_BATCH_BYTE_COUNT = 256_000;

export interface OutboxEntry {
  sequence: number;
  listId: string | null;
  change: Change;
}

const selectChangeCount = defineStatement((database) =>
  database.select({ changeCount: count() }).from(outbox).prepare(),
);

const selectListChangeCount = defineStatement((database) =>
  database
    .select({ changeCount: count() })
    .from(outbox)
    .where(eq(outbox.listId, sql.placeholder('listId')))
    .prepare(),
);

const selectLastSequence = defineStatement((database) =>
  database
    .select({ sequence: max(outbox.sequence) })
    .from(outbox)
    .prepare(),
);

const selectChanges = defineStatement((database) =>
  database.select({ change: outbox.change }).from(outbox).orderBy(outbox.sequence).prepare(),
);

const selectFirstEntries = defineStatement((database) =>
  database
    .select({
      sequence: outbox.sequence,
      listId: outbox.listId,
      change: outbox.change,
      byteCount: sql<number>`length(cast(${outbox.change} as blob))`,
    })
    .from(outbox)
    .where(lte(outbox.sequence, sql.placeholder('lastSequence')))
    .orderBy(outbox.sequence)
    .limit(MAX_BATCH_CHANGE_COUNT)
    .prepare(),
);

/** Topic: `outbox`. */
export function getPendingCount(store: Store): number {
  return selectChangeCount(store.database).get()?.changeCount ?? 0;
}

/** Topic: `outbox:<listId>`. */
export function getListPendingCount(store: Store, listId: string): number {
  return selectListChangeCount(store.database).get({ listId })?.changeCount ?? 0;
}

/** Returns 0 for an empty outbox. A sequence number is never reused. */
export function getLastSequence(store: Store): number {
  return selectLastSequence(store.database).get()?.sequence ?? 0;
}

export function getPendingChanges(store: Store): Change[] {
  const rows = selectChanges(store.database).all();
  return rows.map((row) => row.change);
}

/** Returns the oldest entries up to `lastSequence` that fit in one request, and at least one. */
export function readBatch(store: Store, lastSequence: number): OutboxEntry[] {
  const batch: OutboxEntry[] = [];
  let batchByteCount = 0;
  for (const { byteCount, ...entry } of selectFirstEntries(store.database).all({ lastSequence })) {
    batchByteCount += byteCount;
    if (batchByteCount > MAX_BATCH_BYTE_COUNT && batch.length > 0) {
      break;
    }
    batch.push(entry);
  }
  return batch;
}
