import { type SQL, sql } from 'drizzle-orm';
import { builder, isAnyOf, type Placeholders } from '../define-query.js';
import { items } from '../schema.js';

/** The lists that a push names, and the items whose lists it affects. */
export interface PushScope {
  listIds: string[];
  itemIds: string[];
}

/** A subquery of the ids of the lists that a push affects. */
export function selectPushedListIds({ listIds, itemIds }: Placeholders<PushScope>): SQL {
  const itemListIds = builder
    .select({ listId: items.listId })
    .from(items)
    .where(isAnyOf(items.id, itemIds));
  return sql`select unnest(${listIds}::text[]) union ${itemListIds}`;
}
