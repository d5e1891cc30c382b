import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import type { IsoTime } from '../../domain/time.js';
import {
  builder,
  defineQuery,
  insertRows,
  isAnyOf,
  type Placeholders,
  takeNewValues,
} from '../define-query.js';
import { lists, type MembershipRow, memberships } from '../schema.js';

/** The definition of access: the membership has not ended and the list is not deleted. */
const grantsAccess = and(isNull(memberships.removedAt), isNull(lists.deletedAt));

/** A subquery of the ids of the lists that the user can access. */
export function selectAccessibleLists(userId: SQL<string | null>) {
  return builder
    .select({ listId: memberships.listId })
    .from(memberships)
    .innerJoin(lists, eq(lists.id, memberships.listId))
    .where(and(eq(memberships.userId, userId), grantsAccess));
}

function selectLiveMemberships(condition: SQL) {
  return builder
    .select({
      listId: memberships.listId,
      userId: memberships.userId,
      role: memberships.role,
      joinedAt: memberships.joinedAt,
    })
    .from(memberships)
    .innerJoin(lists, eq(lists.id, memberships.listId))
    .where(and(condition, grantsAccess));
}

export const selectMembershipsOfUser = defineQuery(({ userId }: Placeholders<{ userId: string }>) =>
  selectLiveMemberships(eq(memberships.userId, userId)),
);

export const selectMembershipsOfLists = defineQuery(
  ({ listIds }: Placeholders<{ listIds: string[] }>) =>
    selectLiveMemberships(isAnyOf(memberships.listId, listIds)),
);

export const upsertMemberships = defineQuery(({ rows }: Placeholders<{ rows: MembershipRow[] }>) =>
  insertRows(memberships, rows).onConflictDoUpdate({
    target: [memberships.listId, memberships.userId],
    set: takeNewValues(memberships),
  }),
);

export const endMemberships = defineQuery(
  ({ userId, listIds, now }: Placeholders<{ userId: string; listIds: string[]; now: IsoTime }>) =>
    builder
      .update(memberships)
      .set({ removedAt: now, updatedAt: now })
      .where(
        and(
          eq(memberships.userId, userId),
          isAnyOf(memberships.listId, listIds),
          isNull(memberships.removedAt),
        ),
      ),
);

/** Makes the next pull of every co-member include the user's display name. */
export const stampMembershipsOfUser = defineQuery(
  ({ userId, now }: Placeholders<{ userId: string; now: IsoTime }>) =>
    builder
      .update(memberships)
      .set({ updatedAt: now })
      .where(
        and(
          eq(memberships.userId, userId),
          sql`${memberships.listId} in ${selectAccessibleLists(userId)}`,
        ),
      ),
);
