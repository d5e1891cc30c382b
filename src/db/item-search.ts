import { and, desc, eq, not, sql } from 'drizzle-orm';

import { toSearchKey } from '../domain/text';
import { defineStatement } from './database';
import { isDoneInList, isInList } from './item-queries';
import { items } from './schema';
import type { Store } from './store';

const MAX_SUGGESTION_COUNT = 3;
/** More rows than suggestions are read, because several can have the same title. */
const MAX_CANDIDATE_COUNT = 30;
/** A shorter query matches only at the start of a word. */
const MIN_INFIX_LENGTH = 3;

export interface Suggestion {
  id: string;
  title: string;
}

export interface TitleMatches {
  isAlreadyActive: boolean;
  /** Done items: an equal title first, then the most recently done. */
  suggestions: Suggestion[];
}

const candidateColumns = { id: items.id, title: items.title, searchKey: items.searchKey };
const hasSearchKey = eq(items.searchKey, sql.placeholder('searchKey'));

const selectActiveMatch = defineStatement((database) =>
  database
    .select({ id: items.id })
    .from(items)
    .where(and(isInList, hasSearchKey, not(sql`${isDoneInList}`)))
    .limit(1)
    .prepare(),
);

const selectDoneMatch = defineStatement((database) =>
  database
    .select(candidateColumns)
    .from(items)
    .where(and(isDoneInList, hasSearchKey))
    // The unary plus makes SQLite use the index of the search key.
    .orderBy(desc(sql`+${items.doneAt}`))
    .limit(1)
    .prepare(),
);

const selectPartialDoneMatches = defineStatement((database) =>
  database
    .select(candidateColumns)
    .from(items)
    .where(and(isDoneInList, sql`instr(' ' || ${items.searchKey}, ${sql.placeholder('part')})`))
    .orderBy(desc(items.doneAt))
    .limit(MAX_CANDIDATE_COUNT)
    .prepare(),
);

/** Compares `title` with the list's items, ignoring case and accents. */
export function findTitleMatches(store: Store, listId: string, title: string): TitleMatches {
  const searchKey = toSearchKey(title);
  const part = searchKey.length < MIN_INFIX_LENGTH ? ` ${searchKey}` : searchKey;
  const parameters = { listId, searchKey, part, time: store.getTime() };
  const isActive = (key: string) =>
    selectActiveMatch(store.database).get({ ...parameters, searchKey: key }) !== undefined;

  const candidates = [
    ...selectDoneMatch(store.database).all(parameters),
    ...selectPartialDoneMatches(store.database).all(parameters),
  ];
  const suggestions = new Map<string, Suggestion>();
  for (const { searchKey: key, ...suggestion } of candidates) {
    if (suggestions.size < MAX_SUGGESTION_COUNT && !suggestions.has(key) && !isActive(key)) {
      suggestions.set(key, suggestion);
    }
  }
  return { isAlreadyActive: isActive(searchKey), suggestions: [...suggestions.values()] };
}
