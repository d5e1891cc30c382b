import { randomBytes } from 'node:crypto';
import postgres from 'postgres';
import { applyMigrations } from '../../src/db/apply-migrations.js';

const BASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/tickback';

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(BASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function runAdminStatement(statement: string): Promise<void> {
  const sql = postgres(getDatabaseUrl('postgres'), { max: 1, onnotice: () => {} });
  await sql.unsafe(statement).finally(() => sql.end());
}

/** Creates a migrated database with a unique name, beside the one in DATABASE_URL. */
export async function createTestDatabase() {
  const name = `tickback_test_${randomBytes(6).toString('hex')}`;
  const url = getDatabaseUrl(name);
  await runAdminStatement(`create database ${name}`);
  await applyMigrations(url);

  const sql = postgres(url, { max: 3, onnotice: () => {} });
  async function drop() {
    await sql.end({ timeout: 0 });
    await runAdminStatement(`drop database if exists ${name} with (force)`);
  }
  return { name, url, sql, drop };
}
