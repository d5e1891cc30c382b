/**
 * Transaction-level advisory locks, which make a timestamp a safe pull cursor.
 *
 * A writer locks exclusively and a pull in shared mode. Both read the clock only after locking, so
 * every write is either visible to a pull or stamped at or after that pull's `serverTime`.
 * To prevent deadlocks, lock in this order: address, users, lists; each kind in one statement.
 */
import { and, isNull, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { builder, defineQuery, isAnyOf, type Placeholders, singleRow } from '../define-query.js';
import { items, memberships } from '../schema.js';
import { selectAccessibleLists } from './memberships.js';
import { type PushScope, selectPushedListIds } from './push-scope.js';

const LOCK_FUNCTIONS = {
  exclusive: 'pg_advisory_xact_lock',
  shared: 'pg_advisory_xact_lock_shared',
};
const HASH_SEEDS = { address: 1, user: 2, list: 3 };

function lockIds(
  kind: keyof typeof HASH_SEEDS,
  mode: keyof typeof LOCK_FUNCTIONS,
  idQueries: SQLWrapper[],
) {
  const lock = sql.raw(`${LOCK_FUNCTIONS[mode]}(hashtextextended(id, ${HASH_SEEDS[kind]}))`);
  return builder
    .select({ id: sql<string>`id`.as('id'), lock: lock.as('lock') })
    .from(sql`(${sql.join(idQueries, sql` union `)} order by 1) as sorted_ids(id)`);
}

function selectId(id: SQL<string>): SQL {
  return sql`select ${id}::text`;
}

function selectIds(ids: SQL<string[]>): SQL {
  return sql`select unnest(${ids}::text[])`;
}

export const lockAddress = defineQuery(({ email }: Placeholders<{ email: string }>) =>
  lockIds('address', 'exclusive', [selectId(email)]),
);

export const lockUser = defineQuery(({ userId }: Placeholders<{ userId: string }>) =>
  lockIds('user', 'exclusive', [selectId(userId)]),
);

export const lockUsers = defineQuery(({ userIds }: Placeholders<{ userIds: string[] }>) =>
  lockIds('user', 'exclusive', [selectIds(userIds)]),
);

export const lockList = defineQuery(({ listId }: Placeholders<{ listId: string }>) =>
  lockIds('list', 'exclusive', [selectId(listId)]),
);

export const lockUserForPull = defineQuery(({ userId }: Placeholders<{ userId: string }>) =>
  lockIds('user', 'shared', [selectId(userId)]),
);

export const lockListsForPull = defineQuery(({ userId }: Placeholders<{ userId: string }>) =>
  lockIds('list', 'shared', [selectAccessibleLists(userId).getSQL()]),
);

export const lockListsForPush = defineQuery((scope: Placeholders<PushScope>) =>
  lockIds('list', 'exclusive', [selectPushedListIds(scope)]),
);

/** Locks every list that holds a membership of one of the users, or an item that one created. */
export const lockListsOfUsers = defineQuery(({ userIds }: Placeholders<{ userIds: string[] }>) =>
  lockIds('list', 'exclusive', [
    builder
      .select({ listId: memberships.listId })
      .from(memberships)
      .where(and(isAnyOf(memberships.userId, userIds), isNull(memberships.removedAt)))
      .getSQL(),
    builder
      .select({ listId: items.listId })
      .from(items)
      .where(isAnyOf(items.createdBy, userIds))
      .getSQL(),
  ]),
);

export const tryLockPurge = defineQuery(() =>
  builder
    .select({
      isLocked: sql<boolean>`pg_try_advisory_xact_lock(hashtext('purge'))`.as('isLocked'),
      now: sql<string>`now()`.as('now'),
    })
    .from(singleRow),
);
