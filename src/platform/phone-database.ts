import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { Database } from '../db/database';

const DATABASE_NAME = 'tickback.db';

export async function openPhoneDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  await connection.execAsync('PRAGMA journal_mode = WAL');
  return drizzle(withStatementCache(connection));
}

/**
 * Drizzle prepares a native statement for every query and never finalizes it, so each query would
 * leak memory. With this cache there is one statement for each distinct SQL text.
 */
function withStatementCache(connection: SQLiteDatabase): SQLiteDatabase {
  const statements = new Map<string, SQLiteStatement>();

  function prepareSync(source: string): SQLiteStatement {
    const statement = statements.get(source) ?? connection.prepareSync(source);
    statements.set(source, statement);
    return statement;
  }

  // Drizzle's driver calls no other method.
  return { prepareSync } as SQLiteDatabase;
}
