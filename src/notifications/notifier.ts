export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifier {
  requestPermission(): Promise<NotificationPermission>;
  /** `weekday` is an ISO weekday (Monday is 1) and `time` is "HH:mm". Resolves to the id. */
  scheduleWeekly(listId: string, weekday: number, time: string, text: string): Promise<string>;
  cancel(ids: string[]): Promise<void>;
}
