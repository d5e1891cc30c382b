import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/chromium';

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: 2,
  // These only end a test that hangs; a slow machine must not reach them.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
});
