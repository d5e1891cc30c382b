import { and, eq, inArray } from 'drizzle-orm';

import type { TemplateItem } from '../domain/template';
import { toSearchKey } from '../domain/text';
import { items } from './schema';
import type { Store } from './store';

/** `open`: the list's item is active, or will be reactivated. `done`: it stays done. */
export type MatchStatus = 'open' | 'done';

/** Returns the status, by template item id, of each template item whose title is in the list. */
export function getMatchStatuses(
  store: Store,
  { listId, templateItems }: { listId: string; templateItems: TemplateItem[] },
): Map<string, MatchStatus> {
  const lines = templateItems.map(({ id, title }) => ({ id, searchKey: toSearchKey(title) }));
  const searchKeys = lines.map((line) => line.searchKey);
  const rows = store.database
    .select({ searchKey: items.searchKey, doneAt: items.doneAt, reactivateAt: items.reactivateAt })
    .from(items)
    .where(and(eq(items.listId, listId), inArray(items.searchKey, searchKeys)))
    .all();

  const openRows = rows.filter((row) => row.doneAt === null || row.reactivateAt !== null);
  const openKeys = new Set(openRows.map((row) => row.searchKey));
  const matchedKeys = new Set(rows.map((row) => row.searchKey));
  return new Map(
    lines
      .filter((line) => matchedKeys.has(line.searchKey))
      .map((line) => [line.id, openKeys.has(line.searchKey) ? 'open' : 'done']),
  );
}
