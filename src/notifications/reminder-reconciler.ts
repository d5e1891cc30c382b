import { shallowEqual } from 'fast-equals';

import type { Store } from '../db/store';
import type { Services } from '../platform/services';
import { diffNotifications, type NotificationDiff } from './notification-diff';
import { planNotifications } from './notification-plan';
import type { NotificationPermission } from './notifier';
import { readReminderSnapshots } from './reminder-snapshots';

export const DEBOUNCE_DELAY_MS = 500;
export const RETRY_DELAY_MS = 15_000;

export interface ReminderStatus {
  /** Null until the first run has read it. */
  permission: NotificationPermission | null;
  isRequestingPermission: boolean;
  /** The number of notifications that exceed the system's capacity. */
  omittedCount: number;
  /** The error of the last run, or null if it succeeded. */
  lastError: string | null;
}

/**
 * Keeps the system's notifications equal to the plan. A run compares with what the system holds,
 * not with a record of earlier runs, so the next run completes one that was interrupted.
 */
export class ReminderReconciler {
  private status: ReminderStatus = {
    permission: null,
    isRequestingPermission: false,
    omittedCount: 0,
    lastError: null,
  };
  private readonly listeners = new Set<() => void>();
  private unsubscribeFunctions: (() => void)[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastRun = Promise.resolve();
  private hasQueuedRun = false;

  constructor(
    private readonly store: Store,
    private readonly services: Pick<Services, 'notifier' | 'isForeground'>,
  ) {}

  /** Reconciles now, after writes, and whenever the app enters or leaves the foreground. */
  start(): void {
    this.stop();
    this.unsubscribeFunctions = [
      this.store.subscribe(() => this.handleStoreChange()),
      this.services.isForeground.subscribe(() => void this.reconcile()),
    ];
    void this.reconcile();
  }

  stop(): void {
    clearTimeout(this.timer);
    for (const unsubscribe of this.unsubscribeFunctions.splice(0)) {
      unsubscribe();
    }
  }

  /**
   * Resolves after a run that started after this call. Runs never overlap, and a failure is
   * reported in the status instead of rejecting.
   */
  reconcile(): Promise<void> {
    clearTimeout(this.timer);
    if (!this.hasQueuedRun) {
      this.hasQueuedRun = true;
      this.lastRun = this.lastRun.then(() => {
        this.hasQueuedRun = false;
        return this.run();
      });
    }
    return this.lastRun;
  }

  /** Shows the system's prompt if it is still available, then reconciles. */
  async requestPermission(): Promise<void> {
    this.updateStatus({ isRequestingPermission: true });
    // After a failed request the run still reads the permission, and the screen offers it again.
    await Promise.allSettled([this.services.notifier.requestPermission()]);
    await this.reconcile();
    this.updateStatus({ isRequestingPermission: false });
  }

  readonly getStatus = (): ReminderStatus => this.status;

  /** Calls `listener` when the status changes. Returns the unsubscribe function. */
  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private handleStoreChange(): void {
    if (this.services.isForeground.get()) {
      this.reconcileAfter(DEBOUNCE_DELAY_MS);
    } else {
      // In the background the app may be suspended before a timer fires.
      void this.reconcile();
    }
  }

  private reconcileAfter(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.reconcile(), delayMs);
  }

  private async run(): Promise<void> {
    try {
      await this.applyPlan();
      this.updateStatus({ lastError: null });
    } catch (error) {
      this.updateStatus({ lastError: String(error) });
      const isStarted = this.unsubscribeFunctions.length > 0;
      if (isStarted) {
        this.reconcileAfter(RETRY_DELAY_MS);
      }
    }
  }

  private async applyPlan(): Promise<void> {
    const { notifier } = this.services;
    const permission = await notifier.getPermission();
    this.updateStatus({ permission });
    const scheduled = await notifier.getScheduled();

    const now = this.store.getTime();
    const reminders = permission === 'granted' ? readReminderSnapshots(this.store, now) : [];
    const { notifications, omittedCount } = planNotifications(reminders, now, notifier.capacity);
    this.updateStatus({ omittedCount });
    await this.applyDiff(
      diffNotifications(scheduled, notifications, now, notifier.maxDeliveryDelayMs),
    );
  }

  private async applyDiff(diff: NotificationDiff): Promise<void> {
    const { notifier } = this.services;
    // Cancelling first keeps the total within the capacity, beyond which iOS drops notifications.
    if (diff.idsToCancel.length > 0) {
      await notifier.cancel(diff.idsToCancel);
    }
    const results = await Promise.allSettled(
      diff.notificationsToSchedule.map(({ listId, weekday, time, text }) =>
        notifier.scheduleWeekly(listId, weekday, time, text),
      ),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
  }

  private updateStatus(fields: Partial<ReminderStatus>): void {
    const status = { ...this.status, ...fields };
    if (!shallowEqual(status, this.status)) {
      this.status = status;
      for (const listener of [...this.listeners]) {
        listener();
      }
    }
  }
}
