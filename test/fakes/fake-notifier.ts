import {
  getNotificationId,
  type NotificationPermission,
  type Notifier,
  type ScheduledNotification,
} from '../../src/notifications/notifier';

/** The system's notifications in memory, with the limits of iOS. */
export class FakeNotifier implements Notifier {
  capacity = 64;
  maxDeliveryDelayMs = 0;
  permission: NotificationPermission = 'granted';
  /** The user's answer to the prompt, which appears while `permission` is undetermined. */
  promptAnswer: NotificationPermission = 'granted';
  scheduled: ScheduledNotification[] = [];
  /** The calls that prompt, schedule or cancel, as `[methodName, ...arguments]`. */
  calls: unknown[][] = [];
  openExactAlarmSettings?: () => Promise<void>;

  private tapListener: ((listId: string) => void) | undefined;
  private launchListId: string | undefined;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.calls.push(['requestPermission']);
    if (this.permission === 'undetermined') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async getScheduled() {
    return this.scheduled;
  }

  async scheduleWeekly(listId: string, weekday: number, time: string, text: string) {
    this.calls.push(['scheduleWeekly', listId, weekday, time, text]);
    const id = getNotificationId(listId, weekday);
    const others = this.scheduled.filter((notification) => notification.id !== id);
    // Like iOS, it reports no error for a notification beyond the capacity.
    this.scheduled = [...others, { id, listId, weekday, time, text }].slice(0, this.capacity);
    return id;
  }

  async cancel(ids: string[]) {
    this.calls.push(['cancel', ids]);
    this.scheduled = this.scheduled.filter(({ id }) => !ids.includes(id));
  }

  subscribeToTaps(listener: (listId: string) => void) {
    this.tapListener = listener;
    if (this.launchListId !== undefined) {
      listener(this.launchListId);
      this.launchListId = undefined;
    }
    return () => void (this.tapListener = undefined);
  }

  /** Taps a notification. Without a subscriber, this is the tap that launches the app. */
  tapNotification(listId: string) {
    if (this.tapListener) {
      this.tapListener(listId);
    } else {
      this.launchListId = listId;
    }
  }

  getScheduledWeekdays() {
    return this.scheduled.map(({ weekday }) => weekday).sort();
  }
}
