import type { Browser, ConsoleMessage } from '@playwright/test';

import type { Seed } from '../../dev/seed-types';
import { STORAGE_KEYS } from '../../dev/storage-keys';
import { Device, OFFLINE_STORAGE_KEY } from './device';
import { startNetworkLink } from './network-link';
import { emulateScreen, REGULAR_SCREEN } from './screens';

export interface DeviceOptions {
  seed?: Seed;
  /** The first launch has no network. */
  isOffline?: boolean;
  /** The initial time of the device's clock, which then runs. The default is the real time. */
  time?: Date | string;
  /** For measurements and gesture velocity, which the emulated clock distorts. */
  hasRealClock?: boolean;
  locale?: string;
  /** The initial contents of `localStorage`. */
  storage?: Record<string, string>;
  /** The deep link of the first launch. */
  path?: string;
}

export interface DeviceEnvironment {
  browser: Browser;
  previewUrl: string;
  serverUrl: string;
  onError(message: string): void;
}

/** Installs the preview in a new browser context and launches it. */
export async function openDevice(
  { browser, previewUrl, serverUrl, onError }: DeviceEnvironment,
  options: DeviceOptions = {},
): Promise<Device> {
  const networkLink = await startNetworkLink(serverUrl);
  networkLink.setState(options.isOffline ? 'down' : 'up');

  const storage = {
    [STORAGE_KEYS.apiUrl]: networkLink.apiUrl,
    [OFFLINE_STORAGE_KEY]: String(options.isOffline ?? false),
    ...options.storage,
  };
  const localStorageEntries = Object.entries(storage).map(([name, value]) => ({ name, value }));
  const context = await browser.newContext({
    viewport: REGULAR_SCREEN.viewport,
    deviceScaleFactor: Number(process.env.SCREEN_SCALE ?? 1),
    hasTouch: true,
    isMobile: true,
    locale: options.locale ?? 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: {
      cookies: [],
      origins: [{ origin: previewUrl, localStorage: localStorageEntries }],
    },
  });
  context.on('close', () => void networkLink.stop());
  context.on('weberror', (webError) => onError(webError.error().stack ?? String(webError.error())));
  context.on('console', (message) => {
    if (message.type() === 'error' && !isNetworkLog(message, networkLink.apiUrl)) {
      onError(`${message.text()} (${message.location().url})`);
    }
  });
  await context.addInitScript(`Object.defineProperty(navigator, 'onLine', {
    get: () => localStorage.getItem('${OFFLINE_STORAGE_KEY}') !== 'true',
  })`);
  if (!options.hasRealClock) {
    await context.clock.install({ time: options.time });
  }

  const page = await context.newPage();
  await emulateScreen(page, REGULAR_SCREEN);
  const device = new Device(page, networkLink, previewUrl);
  await device.launch(options.path);
  if (options.seed) {
    await device.seed(options.seed);
  }
  return device;
}

/** Chromium logs each failed API request itself, also when the app handles the failure. */
function isNetworkLog(message: ConsoleMessage, apiUrl: string): boolean {
  return (
    message.location().url.startsWith(apiUrl) ||
    message.text().startsWith('WebSocket connection to')
  );
}
