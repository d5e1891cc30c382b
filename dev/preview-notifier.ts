import {
  getNotificationId,
  type Notifier,
  type ScheduledNotification,
} from '../src/notifications/notifier';

/** A JSON array of `{ id, listId, weekday, time, text }`. */
const NOTIFICATIONS_KEY = 'dev.notifications';
/** "denied" denies the permission. */
const PERMISSION_KEY = 'dev.notificationPermission';
/** A list id. The next page load acts as a launch from that list's notification. */
const TAPPED_LIST_ID_KEY = 'dev.tappedListId';
/** "available" offers the exact-alarm setting, as Android does. */
const EXACT_ALARM_SETTING_KEY = 'dev.exactAlarmSetting';

const IOS_CAPACITY = 64;

/** Records the notifications in localStorage. None is ever delivered. */
export function createPreviewNotifier(): Notifier {
  const hasExactAlarmSetting = localStorage.getItem(EXACT_ALARM_SETTING_KEY) === 'available';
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
      const listId = localStorage.getItem(TAPPED_LIST_ID_KEY);
      localStorage.removeItem(TAPPED_LIST_ID_KEY);
      if (listId !== null) {
        listener(listId);
      }
      return () => {};
    },
    openExactAlarmSettings: hasExactAlarmSetting ? async () => {} : undefined,
  };
}

async function getPermission() {
  return localStorage.getItem(PERMISSION_KEY) === 'denied' ? 'denied' : 'granted';
}

function readNotifications(): ScheduledNotification[] {
  return JSON.parse(localStorage.getItem(NOTIFICATIONS_KEY) ?? '[]');
}

function writeNotifications(notifications: ScheduledNotification[]): void {
  localStorage.setItem(NOTIFICATIONS_KEY, JSON.stringify(notifications));
}
