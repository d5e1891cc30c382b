import { randomBytes } from 'node:crypto';

import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { openStore } from '../src/db/store';
import { FakeClock } from './fakes/fake-clock';

export async function openMemoryDatabase() {
  const sqlJs = await initSqlJs();
  return drizzle(new sqlJs.Database());
}

/** Returns an empty, migrated store in memory. */
export function createTestStore(clock = new FakeClock()) {
  return openStore({
    openDatabase: openMemoryDatabase,
    getTime: clock.getTime,
    getRandomBytes: randomBytes,
  });
}
