import type { Page } from '@playwright/test';

import type { Seed } from '../../dev/seed-types';
import { STORAGE_KEYS } from '../../dev/storage-keys';
import { DAY_MS } from '../../src/domain/time';
import type {
  NotificationPermission,
  ScheduledNotification,
} from '../../src/notifications/notifier';
import type { Tokens } from '../../src/platform/services';
import type { NetworkLink } from './network-link';

export const OFFLINE_STORAGE_KEY = 'test.isOffline';

// Playwright's timers stop after a reload once they have been advanced by 2^31 ms (25 days).
const MAX_TIMER_ADVANCE_MS = DAY_MS;

/** One installation of the preview, with its own storage, clock and network link. */
export class Device {
  constructor(
    readonly page: Page,
    private readonly networkLink: NetworkLink,
    private readonly previewUrl: string,
  ) {}

  /** Starts the app anew on its stored data, also while offline. `path` is a deep link. */
  async launch(path = '/'): Promise<void> {
    await this.page.goto(this.previewUrl + path);
    await this.page.locator('#root').getByText(/\S/).first().waitFor({ state: 'attached' });
  }

  async seed(seed: Seed): Promise<void> {
    await this.page.evaluate((data) => window.applySeed(data), seed);
  }

  async goOffline(): Promise<void> {
    this.networkLink.setState('down');
    await this.setStorageItem(OFFLINE_STORAGE_KEY, 'true');
    await this.page.evaluate(() => window.dispatchEvent(new Event('offline')));
  }

  async goOnline(): Promise<void> {
    this.networkLink.setState('up');
    await this.setStorageItem(OFFLINE_STORAGE_KEY, 'false');
    await this.page.evaluate(() => window.dispatchEvent(new Event('online')));
  }

  /** The device still reports a connection, but requests time out and the socket is silent. */
  stallNetwork(): void {
    this.networkLink.setState('stalled');
  }

  /** Moves only this device's clock. Each timer that became due fires once. */
  async advanceClock(durationMs: number): Promise<void> {
    const timerDurationMs = Math.min(durationMs, MAX_TIMER_ADVANCE_MS);
    if (durationMs > timerDurationMs) {
      const currentTime = await this.page.evaluate(() => Date.now());
      await this.page.clock.setSystemTime(currentTime + durationMs - timerDurationMs);
    }
    await this.page.clock.fastForward(timerDurationMs);
  }

  async moveToBackground(): Promise<void> {
    await this.setVisibility('hidden');
  }

  async moveToForeground(): Promise<void> {
    await this.setVisibility('visible');
  }

  async setStorageFull(isFull: boolean): Promise<void> {
    await this.setStorageItem(STORAGE_KEYS.isStorageFull, String(isFull));
  }

  /** Takes effect when the database is next opened. */
  async setDatabaseUnavailable(isUnavailable: boolean): Promise<void> {
    await this.setStorageItem(STORAGE_KEYS.isDatabaseUnavailable, String(isUnavailable));
  }

  async getTokens(): Promise<Tokens | null> {
    return this.getStorageJson(STORAGE_KEYS.tokens);
  }

  async getSharedTexts(): Promise<string[]> {
    return (await this.getStorageJson(STORAGE_KEYS.sharedTexts)) ?? [];
  }

  /** Returns the scheduled notifications in weekday order. */
  async getNotifications(): Promise<ScheduledNotification[]> {
    const notifications = await this.getStorageJson<ScheduledNotification[]>(
      STORAGE_KEYS.notifications,
    );
    return (notifications ?? []).sort((first, second) => first.weekday - second.weekday);
  }

  async setNotificationPermission(permission: NotificationPermission): Promise<void> {
    await this.setStorageItem(STORAGE_KEYS.notificationPermission, permission);
  }

  async getStorageJson<Value>(key: string): Promise<Value | null> {
    return JSON.parse(
      (await this.page.evaluate((key) => localStorage.getItem(key), key)) ?? 'null',
    );
  }

  async setStorageItem(key: string, value: string): Promise<void> {
    await this.page.evaluate(({ key, value }) => localStorage.setItem(key, value), { key, value });
  }

  private async setVisibility(state: DocumentVisibilityState): Promise<void> {
    await this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
}
