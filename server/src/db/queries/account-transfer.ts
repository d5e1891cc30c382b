import { and, eq, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import type { IsoTime } from '../../domain/time.js';
import { builder, defineQuery, type Placeholders } from '../define-query.js';
import { changeResults, inviteCodes, items, lists, refreshTokens, templates } from '../schema.js';

export interface Transfer {
  sourceId: string;
  targetId: string;
  now: IsoTime;
}

function selectOwnedListIds(ownerId: SQL<string>) {
  return builder.select({ id: lists.id }).from(lists).where(eq(lists.ownerId, ownerId));
}

/** A null `targetId` leaves the items without an author. */
export const transferItems = defineQuery(
  ({
    sourceId,
    targetId,
    now,
  }: Placeholders<{ sourceId: string; targetId: string | null; now: IsoTime }>) =>
    builder
      .update(items)
      .set({ createdBy: targetId, updatedAt: now })
      .where(eq(items.createdBy, sourceId)),
);

/** Run it before `transferLists`: it finds the codes through their lists' owner. */
export const transferInviteCodes = defineQuery(
  ({ sourceId, targetId, now }: Placeholders<Transfer>) =>
    builder
      .update(inviteCodes)
      .set({ createdBy: targetId, updatedAt: now })
      .where(inArray(inviteCodes.listId, selectOwnedListIds(sourceId))),
);

export const transferLists = defineQuery(({ sourceId, targetId, now }: Placeholders<Transfer>) =>
  builder
    .update(lists)
    .set({ ownerId: targetId, updatedAt: now })
    .where(and(eq(lists.ownerId, sourceId), isNull(lists.deletedAt))),
);

export const transferTemplates = defineQuery(
  ({ sourceId, targetId, now }: Placeholders<Transfer>) =>
    builder
      .update(templates)
      .set({ ownerId: targetId, updatedAt: now })
      .where(eq(templates.ownerId, sourceId)),
);

export const transferRefreshTokens = defineQuery(({ sourceId, targetId }: Placeholders<Transfer>) =>
  builder.update(refreshTokens).set({ userId: targetId }).where(eq(refreshTokens.userId, sourceId)),
);

export const copyChangeResults = defineQuery(({ sourceId, targetId }: Placeholders<Transfer>) =>
  builder
    .insert(changeResults)
    .select(
      builder
        .select({
          userId: sql`${targetId}::text`.as('userId'),
          changeId: changeResults.changeId,
          status: changeResults.status,
        })
        .from(changeResults)
        .where(eq(changeResults.userId, sourceId)),
    )
    .onConflictDoNothing(),
);
