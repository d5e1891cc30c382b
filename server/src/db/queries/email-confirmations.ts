import { and, eq, sql } from 'drizzle-orm';
import type { IsoTime } from '../../domain/time.js';
import { builder, defineQuery, type Placeholders, takeNewValues } from '../define-query.js';
import { emailConfirmations } from '../schema.js';

export const upsertConfirmation = defineQuery(
  ({
    userId,
    email,
    codeHash,
    expiresAt,
  }: Placeholders<{ userId: string; email: string; codeHash: string; expiresAt: IsoTime }>) =>
    builder
      .insert(emailConfirmations)
      .values({ userId, email, codeHash, expiresAt, attemptCount: 0 })
      .onConflictDoUpdate({
        target: emailConfirmations.userId,
        set: takeNewValues(emailConfirmations),
      }),
);

/** Counts one attempt, and returns the confirmation with that attempt included. */
export const recordConfirmationAttempt = defineQuery(
  ({ userId }: Placeholders<{ userId: string }>) =>
    builder
      .update(emailConfirmations)
      .set({ attemptCount: sql`${emailConfirmations.attemptCount} + 1` })
      .where(eq(emailConfirmations.userId, userId))
      .returning(),
);

/** Returns no row when the code has been used or replaced. */
export const consumeConfirmation = defineQuery(
  ({ userId, codeHash }: Placeholders<{ userId: string; codeHash: string }>) =>
    builder
      .delete(emailConfirmations)
      .where(and(eq(emailConfirmations.userId, userId), eq(emailConfirmations.codeHash, codeHash)))
      .returning({ email: emailConfirmations.email }),
);

export const deleteConfirmationsOfAddress = defineQuery(
  ({ email }: Placeholders<{ email: string }>) =>
    builder.delete(emailConfirmations).where(eq(emailConfirmations.email, email)),
);
