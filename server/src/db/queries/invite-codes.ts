import { and, eq, isNull } from 'drizzle-orm';
import type { IsoTime } from '../../domain/time.js';
import { builder, defineQuery, type Placeholders } from '../define-query.js';
import { inviteCodes } from '../schema.js';

export const selectInviteCode = defineQuery(({ code }: Placeholders<{ code: string }>) =>
  builder.select().from(inviteCodes).where(eq(inviteCodes.code, code)),
);

/** Returns no row when the code is already taken. */
export const insertInviteCode = defineQuery(
  ({
    code,
    listId,
    createdBy,
    expiresAt,
    now,
  }: Placeholders<{
    code: string;
    listId: string;
    createdBy: string;
    expiresAt: IsoTime;
    now: IsoTime;
  }>) =>
    builder
      .insert(inviteCodes)
      .values({ code, listId, createdBy, expiresAt, updatedAt: now })
      .onConflictDoNothing({ target: inviteCodes.code })
      .returning({ code: inviteCodes.code, expiresAt: inviteCodes.expiresAt }),
);

export const revokeInviteCode = defineQuery(
  ({ listId, now }: Placeholders<{ listId: string; now: IsoTime }>) =>
    builder
      .update(inviteCodes)
      .set({ revokedAt: now, updatedAt: now })
      .where(and(eq(inviteCodes.listId, listId), isNull(inviteCodes.revokedAt))),
);
