import { sql } from 'drizzle-orm';

import type { Change, Operation } from '../domain/change';
import { applyChange } from './apply-change';
import { defineStatement } from './database';
import { outbox } from './schema';
import type { Store } from './store';
import { getOutboxTopic } from './topics';

const insertEntry = defineStatement((database) =>
  database
    .insert(outbox)
    .values({ listId: sql.placeholder('listId'), change: sql.placeholder('change') })
    .prepare(),
);

/**
 * Applies the operation to the local rows and appends it to the outbox, in one transaction.
 * Every synced write goes through here. `listId` is null for a template or the user.
 */
export function recordChange(
  store: Store,
  listId: string | null,
  operation: Operation,
  changedAt: number = store.getTime(),
): void {
  const change: Change = {
    ...operation,
    id: store.createId(),
    createdAt: new Date(changedAt).toISOString(),
  };
  store.write(() => {
    applyChange(store, change);
    insertEntry(store.database).run({ listId, change });
    markOutboxChanged(store, listId);
  });
}

export function markOutboxChanged(store: Store, listId: string | null): void {
  store.markChanged('outbox');
  if (listId !== null) {
    store.markChanged(getOutboxTopic(listId));
  }
}
