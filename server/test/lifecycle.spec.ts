import { Agent } from 'node:http';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { applyMigrations } from '../src/db/apply-migrations.js';
import { buildItemCreate } from './support/changes.js';
import { createTestDatabase, runAdminStatement } from './support/test-database.js';
import { setUpServer, startServer } from './support/test-server.js';
import { openSocket } from './support/test-socket.js';
import { createUser, createUserWithList } from './support/test-user.js';
import { blockWrites, waitUntilBlocked } from './support/table-lock.js';

const server = await setUpServer();
const { database } = server;

describe('start-up', () => {
  it('names DATABASE_URL when the database does not exist', async () => {
    await expect(
      startServer(database, { DATABASE_URL: `${database.url}_missing` }),
    ).rejects.toThrow('DATABASE_URL');
  });

  it('lets two instances migrate an empty database at once', async () => {
    const { url, sql, drop } = await createTestDatabase();
    onTestFinished(drop);
    await sql`drop schema public, drizzle cascade; create schema public`.simple();

    await Promise.all([applyMigrations(url), applyMigrations(url)]);

    expect(await sql`select from users`).toHaveLength(0);
  });
});

describe('health', () => {
  it('answers 503 during a database outage, and 200 after it', async () => {
    const getStatus = async () => (await supertest(server.url).get('/health')).status;
    await runAdminStatement(`alter database ${database.name} allow_connections false`);
    await runAdminStatement(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = '${database.name}' and application_name = 'tickback'`);
    await expect.poll(getStatus).toBe(503);

    await runAdminStatement(`alter database ${database.name} allow_connections true`);

    await expect.poll(getStatus).toBe(200);
  });
});

describe('shutdown', () => {
  it('finishes a push that is in progress on a keep-alive connection', async () => {
    const stoppingServer = await startServer(database);
    const { owner, listId } = await createUserWithList(stoppingServer);
    const tableLock = await blockWrites(database, 'items');
    const pendingResponse = Promise.resolve(
      owner
        .request('post', '/sync/push', { changes: [buildItemCreate(listId)] })
        .agent(new Agent({ keepAlive: true })),
    );
    await waitUntilBlocked(database, 1);

    const pendingShutdown = stoppingServer.app.close();
    await expect.poll(() => stoppingServer.app.getHttpServer().listening).toBe(false);
    await tableLock.release();

    expect((await pendingResponse).body.results).toMatchObject([{ status: 'ok' }]);
    await pendingShutdown;
  });

  it('closes sockets with 1001', async () => {
    const stoppingServer = await startServer(database);
    const { closeCode } = await openSocket(await createUser(stoppingServer));

    await stoppingServer.app.close();

    expect(await closeCode).toBe(1001);
  });
});
