import { openDatabaseAsync } from 'expo-sqlite';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { addItems } from '../db/items';
import { createList, deleteList, getLists } from '../db/lists';
import { items } from '../db/schema';
import { openStore } from '../db/store';
import { openPhoneDatabase } from './phone-database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

/** Implements the part of expo-sqlite's connection that the adapter uses, on sql.js. */
async function createFakeConnection() {
  const database = new (await initSqlJs()).Database();

  function prepareSync(source) {
    const statement = database.prepare(source);
    function execute(parameters, readRow) {
      statement.bind(parameters);
      const rows = [];
      while (statement.step()) {
        rows.push(readRow());
      }
      return { getAllSync: () => rows, getFirstSync: () => rows[0] ?? null };
    }
    return {
      executeSync: (parameters) => execute(parameters, () => statement.getAsObject()),
      executeForRawResultSync: (parameters) => execute(parameters, () => statement.get()),
    };
  }

  return { execAsync: jest.fn(), prepareSync: jest.fn(prepareSync) };
}

async function openPhoneStore() {
  const connection = await createFakeConnection();
  openDatabaseAsync.mockResolvedValue(connection);
  const store = await openStore({
    openDatabase: openPhoneDatabase,
    getTime: () => 0,
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  });
  return { store, connection };
}

it('enables the write-ahead log', async () => {
  const { connection } = await openPhoneStore();

  expect(connection.execAsync).toHaveBeenCalledWith('PRAGMA journal_mode = WAL');
});

it("migrates, writes and reads through Drizzle's Expo driver", async () => {
  const { store } = await openPhoneStore();

  createList(store, { name: 'Weekly shop', color: null });

  expect(getLists(store)).toMatchObject([{ name: 'Weekly shop', isOwner: true }]);
});

it('enforces foreign keys', async () => {
  const { store } = await openPhoneStore();
  const listId = createList(store, { name: 'Weekly shop', color: null });
  addItems(store, listId, [{ title: 'Milk', recurrence: null }]);

  deleteList(store, listId);

  expect(store.database.select().from(items).all()).toEqual([]);
});

it('prepares no new native statement for a repeated write', async () => {
  const { store, connection } = await openPhoneStore();
  createList(store, { name: 'Weekly shop', color: null });
  connection.prepareSync.mockClear();

  createList(store, { name: 'Plants', color: null });

  expect(connection.prepareSync).not.toHaveBeenCalled();
});
