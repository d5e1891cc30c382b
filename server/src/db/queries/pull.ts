import {
  and,
  between,
  type Column,
  eq,
  gte,
  isNull,
  not,
  or,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import type { IsoTime } from '../../domain/time.js';
import type { PulledItem } from '../../sync/pull.schemas.js';
import { builder, defineQuery, isAnyOf, type Placeholders } from '../define-query.js';
import { inviteCodes, items, lists, memberships, templates, users } from '../schema.js';

export interface PullScope {
  userId: string;
  /** Lists whose records are all returned. */
  wholeListIds: string[];
  /** Lists whose records are returned if they changed at or after `since`. */
  deltaListIds: string[];
  since: IsoTime;
  now: IsoTime;
  isSnapshot: boolean;
}

type Scope = Placeholders<PullScope>;

function isInScope(scope: Scope, listId: Column, updatedAt: Column) {
  return or(
    isAnyOf(listId, scope.wholeListIds),
    and(isAnyOf(listId, scope.deltaListIds), gte(updatedAt, scope.since)),
  );
}

/** A snapshot holds no tombstones. */
function isVisible(scope: Scope, deletedAt: Column) {
  return or(isNull(deletedAt), not(scope.isSnapshot));
}

export const selectPulledLists = defineQuery((scope: Scope) =>
  builder
    .select({
      id: lists.id,
      ownerId: lists.ownerId,
      name: lists.name,
      color: lists.color,
      createdAt: lists.createdAt,
      updatedAt: lists.updatedAt,
      deletedAt: lists.deletedAt,
    })
    .from(lists)
    .where(isInScope(scope, lists.id, lists.updatedAt)),
);

export const selectPulledMemberships = defineQuery((scope: Scope) =>
  builder
    .select({
      listId: memberships.listId,
      userId: memberships.userId,
      displayName: sql<string>`coalesce(${users.displayName}, '')`.as('displayName'),
      role: memberships.role,
      joinedAt: memberships.joinedAt,
      removedAt: memberships.removedAt,
    })
    .from(memberships)
    .leftJoin(users, and(eq(users.id, memberships.userId), isNull(memberships.removedAt)))
    .where(
      and(
        isInScope(scope, memberships.listId, memberships.updatedAt),
        isVisible(scope, memberships.removedAt),
      ),
    ),
);

function formatIsoTime(time: SQLWrapper) {
  return sql`to_char(${time}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/**
 * Selects the items as the text of a JSON array, with reactivation applied. Items are the bulk of a
 * pull, and parsing and serializing them in Node would take most of its time.
 */
export const selectPulledItemsJson = defineQuery((scope: Scope) => {
  const isDone = sql`${items.doneAt} is not null and coalesce(${items.reactivateAt} > ${scope.now}, true)`;
  const fields = {
    id: items.id,
    listId: items.listId,
    title: items.title,
    note: items.note,
    position: items.position,
    status: sql`case when ${isDone} then 'done' else 'active' end`,
    doneAt: formatIsoTime(sql`case when ${isDone} then ${items.doneAt} end`),
    recurrenceValue: items.recurrenceValue,
    recurrenceUnit: items.recurrenceUnit,
    reactivateAt: formatIsoTime(sql`case when ${isDone} then ${items.reactivateAt} end`),
    createdBy: items.createdBy,
    updatedAt: formatIsoTime(items.updatedAt),
    deletedAt: formatIsoTime(items.deletedAt),
  } satisfies Record<keyof PulledItem, SQLWrapper>;

  const wasReactivated = and(
    isAnyOf(items.listId, scope.deltaListIds),
    between(items.reactivateAt, scope.since, scope.now),
  );
  const pulledItems = builder
    .select(
      Object.fromEntries(
        Object.entries(fields).map(([key, value]) => [key, sql`${value}`.as(key)]),
      ),
    )
    .from(items)
    .where(
      and(
        or(isInScope(scope, items.listId, items.updatedAt), wasReactivated),
        isVisible(scope, items.deletedAt),
      ),
    )
    .as('item');
  return builder
    .select({ json: sql<string | null>`json_agg(item)::text`.as('json') })
    .from(pulledItems);
});

export const selectPulledTemplates = defineQuery((scope: Scope) =>
  builder
    .select()
    .from(templates)
    .where(
      and(
        eq(templates.ownerId, scope.userId),
        gte(templates.updatedAt, scope.since),
        isVisible(scope, templates.deletedAt),
      ),
    ),
);

export const selectPulledInviteCodes = defineQuery((scope: Scope) =>
  builder
    .select({
      code: inviteCodes.code,
      listId: inviteCodes.listId,
      createdBy: inviteCodes.createdBy,
      expiresAt: inviteCodes.expiresAt,
      revokedAt: inviteCodes.revokedAt,
    })
    .from(inviteCodes)
    .innerJoin(lists, eq(lists.id, inviteCodes.listId))
    .where(
      and(
        eq(lists.ownerId, scope.userId),
        isInScope(scope, inviteCodes.listId, inviteCodes.updatedAt),
        isVisible(scope, inviteCodes.revokedAt),
      ),
    ),
);
