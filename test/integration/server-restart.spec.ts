import { setTimeout as sleep } from 'node:timers/promises';

import postgres from 'postgres';

import { addItems, updateItem } from '../../src/db/items';
import { getPendingCount } from '../../src/db/sync/outbox-queries';
import { createSharedList } from '../create-shared-list';
import { getTitles } from '../list-factories';
import { startRealServer } from '../start-real-server';

let server;
let sql;

beforeAll(async () => {
  server = await startRealServer();
  sql = postgres(server.databaseUrl);
});

afterAll(async () => {
  await sql.end();
  await server.stop();
});

async function waitUntilWriteIsBlocked() {
  const findBlockedWrites = () =>
    sql`select 1 from pg_locks where relation = 'items'::regclass and not granted`;
  while ((await findBlockedWrites()).length === 0) {
    await sleep(10);
  }
}

/** Kills the server while the device's push is inside its transaction. */
function killServerDuringPush(device) {
  return sql.begin(async (transaction) => {
    await transaction`lock table items in share mode`;
    const cycle = device.sync();
    await waitUntilWriteIsBlocked();
    await server.restart('SIGKILL');
    await cycle;
  });
}

it('delivers each change once after the server is killed during a push', async () => {
  const { owner, member, listId } = await createSharedList({ server });
  const expectedTitles = Array.from({ length: 150 }, (_, index) => `Item ${index}`);
  addItems(
    owner.store,
    listId,
    expectedTitles.map((title) => ({ title, recurrence: null })),
  );

  await killServerDuringPush(owner);
  expect(getPendingCount(owner.store)).toBe(150);
  await owner.sync();
  await member.sync();

  expect(getTitles(member.store, listId)).toEqual(expectedTitles);
});

it('does not repeat a change that was committed just before a restart', async () => {
  const { owner, member, listId, itemIds } = await createSharedList({
    server,
    itemTitles: ['Milk'],
  });
  updateItem(owner.store, itemIds[0], { title: 'Oat milk' });
  owner.interceptRequest = async (_request, send) => {
    await send();
    await server.restart('SIGKILL');
    throw new TypeError('Network request failed');
  };
  await owner.sync();
  updateItem(member.store, itemIds[0], { title: 'Soy milk' });
  await member.sync();

  owner.interceptRequest = (_request, send) => send();
  await owner.sync();

  expect(getTitles(owner.store, listId)).toEqual(['Soy milk']);
});
