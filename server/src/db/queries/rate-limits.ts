import { eq, sql } from 'drizzle-orm';
import { builder, defineQuery, getNewValue, type Placeholders } from '../define-query.js';
import { rateLimitWindows } from '../schema.js';

const { hitCount, expiresAt } = rateLimitWindows;

/** Counts one hit in the key's current window, or starts a new window. */
export const recordHit = defineQuery(
  ({ key, windowMinutes }: Placeholders<{ key: string; windowMinutes: number }>) =>
    builder
      .insert(rateLimitWindows)
      .values({ key, hitCount: 1, expiresAt: sql`now() + make_interval(mins => ${windowMinutes})` })
      .onConflictDoUpdate({
        target: rateLimitWindows.key,
        set: {
          hitCount: sql`case when ${expiresAt} > now() then ${hitCount} + 1 else 1 end`,
          expiresAt: sql`case when ${expiresAt} > now() then ${expiresAt} else ${getNewValue(expiresAt)} end`,
        },
      })
      .returning({
        hitCount,
        remainingSeconds: sql<number>`ceil(extract(epoch from ${expiresAt} - now()))::integer`.as(
          'remainingSeconds',
        ),
      }),
);

export const removeHit = defineQuery(({ key }: Placeholders<{ key: string }>) =>
  builder
    .update(rateLimitWindows)
    .set({ hitCount: sql`${hitCount} - 1` })
    .where(eq(rateLimitWindows.key, key)),
);
