import { test as baseTest, expect } from '@playwright/test';
import postgres from 'postgres';

import { startLocalServer, type LocalServer } from '../../dev/local-server';
import { startMailCatcher, type CaughtMail } from '../../dev/mail-catcher';
import { servePreview } from '../../dev/preview-export';
import { captureScene } from './capture';
import type { Device } from './device';
import { openDevice, type DeviceOptions } from './open-device';

const SERVER_START_TIMEOUT_MS = 120_000;

interface Mailbox {
  smtpUrl: string;
  /** Removes and returns the oldest mail to `address`, waiting for one if necessary. */
  takeMail(address: string): Promise<CaughtMail>;
}

/** The tests of one worker share these, one test at a time. */
interface WorkerFixtures {
  previewUrl: string;
  mailbox: Mailbox;
  server: LocalServer;
  sql: postgres.Sql;
}

interface TestFixtures {
  /** Console errors and uncaught exceptions of all devices. Any entry left fails the test. */
  pageErrors: string[];
  openDevice(options?: DeviceOptions): Promise<Device>;
  device: Device;
  capture: typeof captureScene;
}

// Playwright reads a fixture's dependencies from its first parameter, which must be a pattern.
/* eslint-disable no-empty-pattern */
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  previewUrl: [
    async ({}, provide) => {
      const previewServer = await servePreview();
      await provide(previewServer.url);
      await previewServer.stop();
    },
    { scope: 'worker' },
  ],

  mailbox: [
    async ({}, provide) => {
      const mails: CaughtMail[] = [];
      const { smtpUrl, stop } = await startMailCatcher(0, (mail) => mails.push(mail));
      async function takeMail(address: string) {
        const findIndex = () => mails.findIndex((mail) => mail.recipients.includes(address));
        await expect.poll(findIndex, `A mail to ${address}`).not.toBe(-1);
        return mails.splice(findIndex(), 1)[0]!;
      }
      await provide({ smtpUrl, takeMail });
      await stop();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ previewUrl, mailbox }, provide) => {
      const server = await startLocalServer({
        CORS_ORIGINS: previewUrl,
        SMTP_URL: mailbox.smtpUrl,
      });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  sql: [
    async ({ server }, provide) => {
      const sql = postgres(server.databaseUrl, { max: 1 });
      await provide(sql);
      await sql.end();
    },
    { scope: 'worker' },
  ],

  pageErrors: async ({}, provide) => {
    const pageErrors: string[] = [];
    await provide(pageErrors);
    expect(pageErrors, 'Console errors and uncaught exceptions').toEqual([]);
  },

  openDevice: async ({ browser, previewUrl, server, pageErrors }, provide) => {
    const onError = (message: string) => pageErrors.push(message);
    await provide((options) =>
      openDevice({ browser, previewUrl, serverUrl: server.url, onError }, options),
    );
    await Promise.all(browser.contexts().map((context) => context.close()));
  },

  device: async ({ openDevice }, provide) => provide(await openDevice()),

  page: async ({ device }, provide) => provide(device.page),

  capture: async ({}, provide) => provide(captureScene),
});

export { expect };
