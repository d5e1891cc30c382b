import { sql } from 'drizzle-orm';
import { deepEqual } from 'fast-equals';

import type { Item } from '../../domain/item';
import type { Pull } from '../../domain/pull';
import { defineStatement } from '../database';
import { deleteItemRow, toItem, writeItemRow } from '../item-rows';
import { items } from '../schema';
import type { Store } from '../store';
import type { PendingChanges } from './pending-changes';

// One JSON parameter, because SQLite limits the number of bound parameters.
const selectItemsByIds = defineStatement((database) =>
  database
    .select()
    .from(items)
    .where(sql`${items.id} in (select value from json_each(${sql.placeholder('idsJson')}))`)
    .prepare(),
);

export function applyPulledItems(store: Store, pull: Pull, pending: PendingChanges): void {
  const localItems = readAffectedItems(store, pull);
  const liveIds = new Set<string>();

  for (const { deletedAt, ...item } of pull.items) {
    if (deletedAt !== null || pending.hasDelete(item.id)) {
      continue;
    }
    liveIds.add(item.id);
    if (!deepEqual(item, localItems.get(item.id))) {
      writeItemRow(store, item);
    }
    pending.replayChanges(item.id);
  }
  for (const itemId of localItems.keys()) {
    if (!liveIds.has(itemId) && !pending.hasCreate(itemId)) {
      pending.reportLostText(itemId);
      deleteItemRow(store, itemId);
    }
  }
}

/** A snapshot decides about every item, and a delta only about those that it holds. */
function readAffectedItems(store: Store, pull: Pull): Map<string, Item> {
  const rows = pull.isSnapshot
    ? store.database.select().from(items).all()
    : selectItemsByIds(store.database).all({
        idsJson: JSON.stringify(pull.items.map((item) => item.id)),
      });
  return new Map(rows.map((row) => [row.id, toItem(row)]));
}
