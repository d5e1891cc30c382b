export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** `weekday` is an ISO weekday (Monday is 1) and `time` is local time as "HH:mm". */
export interface WeeklyNotification {
  listId: string;
  weekday: number;
  time: string;
  text: string;
}

export interface ScheduledNotification extends WeeklyNotification {
  id: string;
  /** The system lists the notification, but its alarm may be missing or in another time zone. */
  isStale?: boolean;
}

/** The operating system's local notifications. */
export interface Notifier {
  /** The number of notifications that the system keeps scheduled. */
  readonly capacity: number;
  /** How long after its time the system may still deliver a notification. */
  readonly maxDeliveryDelayMs: number;
  /** Never prompts. */
  getPermission(): Promise<NotificationPermission>;
  /** Prompts, if the system still allows it. */
  requestPermission(): Promise<NotificationPermission>;
  getScheduled(): Promise<ScheduledNotification[]>;
  /** Replaces the notification of the same `listId` and `weekday` in one step. Resolves to its id. */
  scheduleWeekly(listId: string, weekday: number, time: string, text: string): Promise<string>;
  cancel(ids: string[]): Promise<void>;
  /** Also reports, once, the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (listId: string) => void): () => void;
  /** Defined where punctual delivery needs a system setting. Resolves when the user returns. */
  openExactAlarmSettings?(): Promise<void>;
}

export function getNotificationId(listId: string, weekday: number): string {
  return `${listId}:${weekday}`;
}
