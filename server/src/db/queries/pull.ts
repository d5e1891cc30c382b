import { and, between, type Column, eq, gte, isNull, not, or, sql } from 'drizzle-orm';
import type { IsoTime } from '../../domain/time.js';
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

export const selectPulledItems = defineQuery((scope: Scope) => {
  const wasReactivated = and(
    isAnyOf(items.listId, scope.deltaListIds),
    between(items.reactivateAt, scope.since, scope.now),
  );
  return builder
    .select()
    .from(items)
    .where(
      and(
        or(isInScope(scope, items.listId, items.updatedAt), wasReactivated),
        isVisible(scope, items.deletedAt),
      ),
    );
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
