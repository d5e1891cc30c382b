import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { IsoTime } from '../../domain/time.js';
import { builder, defineQuery, type Placeholders } from '../define-query.js';
import { refreshTokens, users } from '../schema.js';

/** Reads the user and the database clock. Run it after locking: `now` is a stamp or a cursor. */
export const selectUserAndClock = defineQuery(({ userId }: Placeholders<{ userId: string }>) =>
  builder
    .select({ ...getTableColumns(users), now: sql<IsoTime>`clock_timestamp()`.as('now') })
    .from(users)
    .where(eq(users.id, userId)),
);

export const selectUserByEmail = defineQuery(({ email }: Placeholders<{ email: string }>) =>
  builder.select().from(users).where(eq(users.email, email)),
);

export const insertUser = defineQuery(({ userId }: Placeholders<{ userId: string }>) =>
  builder.insert(users).values({ id: userId }),
);

export const updateDisplayName = defineQuery(
  ({ userId, displayName }: Placeholders<{ userId: string; displayName: string }>) =>
    builder.update(users).set({ displayName }).where(eq(users.id, userId)),
);

export const updateEmail = defineQuery(
  ({ userId, email }: Placeholders<{ userId: string; email: string }>) =>
    builder.update(users).set({ email }).where(eq(users.id, userId)),
);

/** Cascades to the user's lists, templates, tokens, confirmation and change results. */
export const deleteUser = defineQuery(({ userId }: Placeholders<{ userId: string }>) =>
  builder.delete(users).where(eq(users.id, userId)),
);

export const insertRefreshToken = defineQuery(
  ({ userId, tokenHash }: Placeholders<{ userId: string; tokenHash: string }>) =>
    builder.insert(refreshTokens).values({ userId, tokenHash }),
);

export const selectRefreshToken = defineQuery(
  ({ tokenHash }: Placeholders<{ tokenHash: string }>) =>
    builder.select().from(refreshTokens).where(eq(refreshTokens.tokenHash, tokenHash)),
);
