import {
  getNotificationId,
  type Notifier,
  type ScheduledNotification,
} from '../src/notifications/notifier';
import { STORAGE_KEYS } from './storage-keys';

const IOS_CAPACITY = 64;

/** Records the notifications in localStorage. None is ever delivered. */
export function createPreviewNotifier(): Notifier {
  const hasExactAlarmSetting = localStorage.getItem(STORAGE_KEYS.exactAlarmSetting) === 'available';
  return {
    capacity: IOS_CAPACITY,
    maxDeliveryDelayMs: 0,
    getPermission,
    requestPermission: getPermission,
    getScheduled: async () => readNotifications(),
    async scheduleWeekly(listId, weekday, time, text) {
      const id = getNotificationId(listId, weekday);
      const others = readNotifications().filter((notification) => notification.id !== id);
      writeNotifications([...others, { id, listId, weekday, time, text }]);
      return id;
    },
    async cancel(ids) {
      writeNotifications(readNotifications().filter(({ id }) => !ids.includes(id)));
    },
    subscribeToTaps(listener) {
      const listId = localStorage.getItem(STORAGE_KEYS.tappedListId);
      localStorage.removeItem(STORAGE_KEYS.tappedListId);
      if (listId !== null) {
        listener(listId);
      }
      return () => {};
    },
    openExactAlarmSettings: hasExactAlarmSetting ? async () => {} : undefined,
  };
}

async function getPermission() {
  const permission = localStorage.getItem(STORAGE_KEYS.notificationPermission);
  return permission === 'denied' || permission === 'undetermined' ? permission : 'granted';
}

function readNotifications(): ScheduledNotification[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEYS.notifications) ?? '[]');
}

function writeNotifications(notifications: ScheduledNotification[]): void {
  localStorage.setItem(STORAGE_KEYS.notifications, JSON.stringify(notifications));
}
