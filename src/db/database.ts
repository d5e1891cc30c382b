import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import migrations from './migrations/migrations';

/** A synchronous SQLite driver. The result of `.run()` differs between drivers; do not read it. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

export async function migrateDatabase(database: Database): Promise<void> {
  // Drizzle's Expo migrator uses only what all synchronous drivers share.
  await migrate(database as ExpoSQLiteDatabase, migrations);
  // Enabled afterwards, so that a migration that rebuilds a table does not cascade its deletion.
  database.run(sql`PRAGMA foreign_keys = ON`);
}

/** Returns a function that prepares the statement once per database and then reuses it. */
export function defineStatement<Statement>(prepare: (database: Database) => Statement) {
  const statements = new WeakMap<Database, Statement>();
  return (database: Database): Statement => {
    const statement = statements.get(database) ?? prepare(database);
    statements.set(database, statement);
    return statement;
  };
}
