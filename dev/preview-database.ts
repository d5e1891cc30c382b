import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { Database } from '../src/db/database';
import { openDatabaseFile } from './database-file';
import { STORAGE_KEYS } from './storage-keys';

const SAVE_DELAY_MS = 1000;
const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|delete)\b/i;

// Without the exclusive lock, SQLite looks for a journal file before every statement.
const EXCLUSIVE_LOCK_PRAGMA = 'PRAGMA locking_mode = EXCLUSIVE';

/** Opens an in-memory SQLite database that is saved shortly after a write and before a reload. */
export async function openPreviewDatabase(): Promise<Database> {
  if (localStorage.getItem(STORAGE_KEYS.isDatabaseUnavailable) === 'true') {
    throw new Error('unable to open database file');
  }
  const [sqlJs, file] = await Promise.all([initSqlJs(), openDatabaseFile()]);
  const connection = new sqlJs.Database(await file.read());
  connection.run(EXCLUSIVE_LOCK_PRAGMA);
  let saveTimer: number | undefined;

  function savePendingWrites() {
    if (saveTimer === undefined) {
      return;
    }
    window.clearTimeout(saveTimer);
    saveTimer = undefined;
    file.write(connection.export());
    // `export` reopens the connection, which resets its pragmas.
    connection.run(`${EXCLUSIVE_LOCK_PRAGMA}; PRAGMA foreign_keys = ON`);
  }

  function handleStatement(statement: string) {
    if (!WRITE_STATEMENT_PATTERN.test(statement)) {
      return;
    }
    if (localStorage.getItem(STORAGE_KEYS.isStorageFull) === 'true') {
      throw new Error('database or disk is full');
    }
    saveTimer ??= window.setTimeout(savePendingWrites, SAVE_DELAY_MS);
  }

  window.addEventListener('beforeunload', savePendingWrites);
  document.addEventListener('visibilitychange', savePendingWrites);
  // Drizzle calls its logger just before it executes each statement.
  return drizzle(connection, { logger: { logQuery: handleStatement } });
}
