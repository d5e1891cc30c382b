import { afterAll } from 'vitest';
import { parseConfig } from '../../src/config/config.js';
import { createApp } from '../../src/create-app.js';
import { createLogger } from '../../src/logging/logger.js';
import { startMailInbox } from './mail-inbox.js';
import { createTestDatabase, type TestDatabase } from './test-database.js';
import { TEST_ENVIRONMENT } from './test-environment.js';

/** Starts one instance on a free loopback port, and keeps its log lines. */
export async function startServer(database: TestDatabase, environment = {}) {
  const config = parseConfig({ ...TEST_ENVIRONMENT, DATABASE_URL: database.url, ...environment });
  const logLines: string[] = [];
  const app = await createApp(
    config,
    createLogger('debug', { write: (line) => logLines.push(line) }),
  );
  await app.listen(0, '127.0.0.1');
  return { app, url: await app.getUrl(), database, sql: database.sql, logLines };
}

/** Starts a server on a database of its own, for all tests of the calling file. */
export async function setUpServer(environment = {}) {
  const database = await createTestDatabase();
  const server = await startServer(database, environment);
  afterAll(async () => {
    await server.app.close();
    await database.drop();
  });
  return server;
}

/** Starts an SMTP server for all tests of the calling file. */
export async function setUpMailInbox() {
  const inbox = await startMailInbox();
  afterAll(inbox.close);
  return inbox;
}
