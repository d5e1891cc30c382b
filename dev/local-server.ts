import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { findFreePort, LOOPBACK_HOST } from './loopback';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from './postgres-admin';
import { DATABASE_URL, DEVELOPMENT_SETTINGS, SERVER_DIRECTORY } from './server-environment';

const START_TIMEOUT_MS = 90_000;
const HEALTH_POLL_INTERVAL_MS = 50;
const RETAINED_OUTPUT_LENGTH = 20_000;

export interface LocalServer {
  url: string;
  databaseUrl: string;
  /** Ends the process with `signal` and starts another on the same port and database. */
  restart(signal?: NodeJS.Signals): Promise<void>;
  /** Ends the process and drops its database. */
  stop(): Promise<void>;
}

/** Starts the built server (server/dist) on a free loopback port and a new, migrated database. */
export async function startLocalServer(
  environmentOverrides: Record<string, string> = {},
): Promise<LocalServer> {
  const databaseName = `tickback_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(DATABASE_URL, databaseName);
  await createDatabaseIfMissing(databaseUrl);

  const port = await findFreePort();
  const url = `http://${LOOPBACK_HOST}:${port}`;
  const processOptions = {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      ...DEVELOPMENT_SETTINGS,
      DATABASE_URL: databaseUrl,
      HOST: LOOPBACK_HOST,
      PORT: String(port),
      PUBLIC_URL: url,
      // All test devices share one IP address.
      RATE_LIMIT_MULTIPLIER: '100000',
      ...environmentOverrides,
    },
  };
  let serverProcess: ChildProcess | undefined;
  let output = '';

  function appendOutput(chunk: Buffer) {
    output = (output + chunk.toString()).slice(-RETAINED_OUTPUT_LENGTH);
  }

  async function startProcess() {
    serverProcess = spawn(process.execPath, ['dist/main.js'], processOptions);
    serverProcess.stdout?.on('data', appendOutput);
    serverProcess.stderr?.on('data', appendOutput);

    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!(await isHealthy(url))) {
      if (hasExited(serverProcess) || Date.now() > deadline) {
        throw new Error(`The server at ${url} did not become healthy. Its output:\n${output}`);
      }
      await sleep(HEALTH_POLL_INTERVAL_MS);
    }
  }

  async function stopProcess(signal: NodeJS.Signals) {
    if (serverProcess && !hasExited(serverProcess)) {
      serverProcess.kill(signal);
      await once(serverProcess, 'exit');
    }
  }

  async function stop() {
    await stopProcess('SIGKILL');
    await dropDatabase(databaseUrl);
  }

  async function restart(signal: NodeJS.Signals = 'SIGTERM') {
    await stopProcess(signal);
    await startProcess();
  }

  try {
    await promisify(execFile)(process.execPath, ['dist/db/migrate.js'], processOptions);
    await startProcess();
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, databaseUrl, restart, stop };
}

function hasExited(childProcess: ChildProcess): boolean {
  return childProcess.exitCode !== null || childProcess.signalCode !== null;
}

// Uses node:http because the React Native test environment replaces the global fetch.
function isHealthy(url: string): Promise<boolean> {
  return new Promise((resolve) => {
    get(`${url}/health`, { agent: false }, (response) => {
      response.resume();
      resolve(response.statusCode === 200);
    }).on('error', () => resolve(false));
  });
}
