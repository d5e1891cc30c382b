import { eq, sql } from 'drizzle-orm';

import type { Item } from '../domain/item';
import { toRecurrence } from '../domain/recurrence';
import { toSearchKey } from '../domain/text';
import { defineStatement } from './database';
import { items } from './schema';
import type { Store } from './store';
import { getItemTopic, getListTopic } from './topics';

const selectItem = defineStatement((database) =>
  database
    .select()
    .from(items)
    .where(eq(items.id, sql.placeholder('id')))
    .prepare(),
);

const upsertItemStatement = defineStatement((database) =>
  database
    .insert(items)
    .values({
      id: sql.placeholder('id'),
      listId: sql.placeholder('listId'),
      title: sql.placeholder('title'),
      searchKey: sql.placeholder('searchKey'),
      note: sql.placeholder('note'),
      position: sql.placeholder('position'),
      recurrenceValue: sql.placeholder('recurrenceValue'),
      recurrenceUnit: sql.placeholder('recurrenceUnit'),
      doneAt: sql.placeholder('doneAt'),
      reactivateAt: sql.placeholder('reactivateAt'),
    })
    .onConflictDoUpdate({
      target: items.id,
      set: {
        title: sql`excluded.title`,
        searchKey: sql`excluded.search_key`,
        note: sql`excluded.note`,
        position: sql`excluded.position`,
        recurrenceValue: sql`excluded.recurrence_value`,
        recurrenceUnit: sql`excluded.recurrence_unit`,
        doneAt: sql`excluded.done_at`,
        reactivateAt: sql`excluded.reactivate_at`,
      },
    })
    .prepare(),
);

const deleteItemStatement = defineStatement((database) =>
  database
    .delete(items)
    .where(eq(items.id, sql.placeholder('id')))
    .returning({ listId: items.listId })
    .prepare(),
);

export function toItem(row: typeof items.$inferSelect): Item {
  const { id, listId, title, note, position, doneAt, reactivateAt } = row;
  const recurrence = toRecurrence(row.recurrenceValue, row.recurrenceUnit);
  return { id, listId, title, note, position, recurrence, doneAt, reactivateAt };
}

/** Returns the item as stored, without the reactivation rule. */
export function readItemRow(store: Store, itemId: string): Item | undefined {
  const row = selectItem(store.database).get({ id: itemId });
  return row && toItem(row);
}

export function writeItemRow(store: Store, item: Item): void {
  upsertItemStatement(store.database).run({
    ...item,
    searchKey: toSearchKey(item.title),
    recurrenceValue: item.recurrence?.value ?? null,
    recurrenceUnit: item.recurrence?.unit ?? null,
  });
  store.markChanged(getItemTopic(item.id), getListTopic(item.listId));
}

export function deleteItemRow(store: Store, itemId: string): void {
  for (const { listId } of deleteItemStatement(store.database).all({ id: itemId })) {
    store.markChanged(getItemTopic(itemId), getListTopic(listId));
  }
}
