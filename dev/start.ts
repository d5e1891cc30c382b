import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import concurrently from 'concurrently';

import { ALL_INTERFACES_HOST, getPublicHost } from './addresses';
import { LOOPBACK_HOST } from './loopback';
import { startMailCatcher, type CaughtMail } from './mail-catcher';
import { createDatabaseIfMissing } from './postgres-admin';
import {
  DATABASE_URL,
  DEVELOPMENT_SETTINGS,
  REPOSITORY_DIRECTORY,
  SERVER_DIRECTORY,
} from './server-environment';

const DEFAULT_PORTS = { PORT: 3000, METRO_PORT: 8081, PREVIEW_PORT: 8082, SMTP_PORT: 2525 };
type PortVariable = keyof typeof DEFAULT_PORTS;

const LISTEN_HOST = process.env.HOST ?? ALL_INTERFACES_HOST;
const PUBLIC_HOST = getPublicHost(LISTEN_HOST, networkInterfaces());
const API_URL = `http://${PUBLIC_HOST}:${getPort('PORT')}`;
const PREVIEW_URL = `http://localhost:${getPort('PREVIEW_PORT')}`;

function getPort(variable: PortVariable): number {
  return Number(process.env[variable] ?? DEFAULT_PORTS[variable]);
}

/** Starts the API, Metro for phones, the browser preview and a mail catcher, until Ctrl-C. */
async function startDevelopment(): Promise<void> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error("The server's packages are missing. Run: npm ci --prefix server");
  }
  await createDatabaseIfMissing(DATABASE_URL);
  for (const variable of Object.keys(DEFAULT_PORTS) as PortVariable[]) {
    await assertPortIsFree(variable);
  }

  const mailCatcher = await startMailCatcher(getPort('SMTP_PORT'), printMail);
  printAddresses();
  const { result } = concurrently(createCommands(mailCatcher.smtpUrl), {
    cwd: REPOSITORY_DIRECTORY,
    killOthersOn: ['failure', 'success'],
    prefixColors: 'auto',
  });
  // Each command has printed its own error.
  await result.catch(() => (process.exitCode = 1));
  await mailCatcher.stop();
}

function createCommands(smtpUrl: string) {
  const serverEnvironment = {
    ...DEVELOPMENT_SETTINGS,
    DATABASE_URL,
    SMTP_URL: smtpUrl,
    HOST: LISTEN_HOST,
    PORT: getPort('PORT'),
    PUBLIC_URL: API_URL,
    LOG_LEVEL: 'warn',
    CORS_ORIGINS: `${PREVIEW_URL},http://${LOOPBACK_HOST}:${getPort('PREVIEW_PORT')}`,
    ...process.env,
  };
  const expoEnvironment = {
    EXPO_PUBLIC_API_URL: API_URL,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    // Without a terminal there is no user for the debugger window and network discovery.
    EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
    BROWSER: 'none',
    ...process.env,
  };
  const metroHostType = LISTEN_HOST === LOOPBACK_HOST ? 'localhost' : 'lan';

  return [
    {
      name: 'api',
      command: 'npm run dev --prefix server -- --preserveWatchOutput',
      env: serverEnvironment,
    },
    {
      name: 'metro',
      command: `expo start --dev-client --host ${metroHostType} --port ${getPort('METRO_PORT')}`,
      env: expoEnvironment,
    },
    {
      name: 'preview',
      command: `expo start dev --web --host localhost --port ${getPort('PREVIEW_PORT')}`,
      env: expoEnvironment,
    },
  ];
}

async function assertPortIsFree(variable: PortVariable): Promise<void> {
  const port = getPort(variable);
  const server = createServer();
  try {
    await once(server.listen(port, LOOPBACK_HOST), 'listening');
  } catch {
    throw new Error(`Port ${port} is in use. Stop its process, or set ${variable} to a free port.`);
  }
  await once(server.close(), 'close');
}

function printAddresses(): void {
  console.log(`
  Browser preview   ${PREVIEW_URL} (with sample lists: ${PREVIEW_URL}/?sample)
  Metro for phones  http://${PUBLIC_HOST}:${getPort('METRO_PORT')}
  API               ${API_URL}

  Mail is printed here. Ctrl-C stops everything.
`);
}

function printMail({ recipients, subject, text }: CaughtMail): void {
  console.log(`\n[mail] To: ${recipients.join(', ')}\n[mail] Subject: ${subject}\n\n${text}\n`);
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
