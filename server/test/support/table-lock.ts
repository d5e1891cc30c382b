import { expect, onTestFinished } from 'vitest';
import type { TestDatabase } from './test-database.js';

/**
 * Blocks every write to `table` until `release` is called. A request that writes to it then stops
 * with its locks held and its stamp taken, but uncommitted.
 */
export async function blockWrites({ sql }: TestDatabase, table: string) {
  const connection = await sql.reserve();
  await connection`begin`;
  await connection`lock table ${sql(table)} in share mode`;

  let isReleased = false;
  async function release() {
    if (isReleased) return;
    isReleased = true;
    await connection`commit`;
    connection.release();
  }
  onTestFinished(release);
  return { release };
}

export async function waitUntilBlocked({ sql }: TestDatabase, expectedCount: number) {
  const countBlockedSessions = async () =>
    (
      await sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`
    ).count;
  await expect.poll(countBlockedSessions).toBe(expectedCount);
}
