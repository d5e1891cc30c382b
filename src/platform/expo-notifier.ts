import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { getCalendars } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { parseTimeOfDay } from '../domain/reminder-time';
import { HOUR_MS } from '../domain/time';
import {
  getNotificationId,
  type NotificationPermission,
  type Notifier,
  type ScheduledNotification,
} from '../notifications/notifier';

const CHANNEL_ID = 'reminders';
const IOS_CAPACITY = 64;
/** Android allows an app 500 alarms; the remainder is left to other libraries. */
const ANDROID_CAPACITY = 450;
/** Android delivers an inexact alarm up to an hour late. */
const ANDROID_MAX_DELIVERY_DELAY_MS = HOUR_MS;
/** The API level of Android 12, which introduced the "Alarms & reminders" setting. */
const EXACT_ALARM_SETTING_API_LEVEL = 31;

export function createExpoNotifier(): Notifier {
  // Without a handler, a notification that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return Platform.OS === 'android' ? createAndroidNotifier() : createIosNotifier();
}

function createIosNotifier(): Notifier {
  return {
    capacity: IOS_CAPACITY,
    maxDeliveryDelayMs: 0,
    getPermission: async () => toIosPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      const ios = { allowAlert: true, allowSound: true };
      return toIosPermission(await Notifications.requestPermissionsAsync({ ios }));
    },
    getScheduled,
    scheduleWeekly,
    cancel,
    subscribeToTaps,
  };
}

/** The top-level `status` reports a provisional permission as undetermined. */
function toIosPermission(response: Notifications.NotificationPermissionsStatus) {
  const isProvisional = response.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  return isProvisional ? 'granted' : response.status;
}

function createAndroidNotifier(): Notifier {
  // An alarm is an absolute time, which a time-zone change leaves behind and a force stop deletes,
  // while the library still lists the notification. Only alarms set by this process are trusted.
  const alarmTimeZones = new Map<string, string | null>();

  async function openExactAlarmSettings() {
    await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${Constants.expoConfig?.android?.package}`,
    });
    // An existing alarm stays inexact until it is set again.
    alarmTimeZones.clear();
  }

  return {
    capacity: ANDROID_CAPACITY,
    maxDeliveryDelayMs: ANDROID_MAX_DELIVERY_DELAY_MS,
    getPermission: getAndroidPermission,
    async requestPermission() {
      await createChannel();
      await Notifications.requestPermissionsAsync();
      return getAndroidPermission();
    },
    async getScheduled() {
      const timeZone = getTimeZone();
      return (await getScheduled()).map((notification) => ({
        ...notification,
        isStale: alarmTimeZones.get(notification.id) !== timeZone,
      }));
    },
    async scheduleWeekly(listId, weekday, time, text) {
      const timeZone = getTimeZone();
      await createChannel();
      const id = await scheduleWeekly(listId, weekday, time, text);
      alarmTimeZones.set(id, timeZone);
      return id;
    },
    cancel,
    subscribeToTaps,
    ...(Number(Platform.Version) >= EXACT_ALARM_SETTING_API_LEVEL && { openExactAlarmSettings }),
  };
}

/** Reads `status`, because `granted` stays true when the user turns the app's notifications off. */
async function getAndroidPermission(): Promise<NotificationPermission> {
  const { status } = await Notifications.getPermissionsAsync();
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE ? 'denied' : status;
}

/** Keeps the user's settings when the channel exists. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function getTimeZone(): string | null {
  return getCalendars()[0].timeZone;
}

/** Reads the schedule from `data`, because each platform reports a trigger in its own shape. */
async function getScheduled(): Promise<ScheduledNotification[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({
    id: identifier,
    listId: String(content.data?.listId),
    weekday: Number(content.data?.weekday),
    time: String(content.data?.time),
    text: content.body ?? '',
  }));
}

function scheduleWeekly(listId: string, weekday: number, time: string, text: string) {
  return Notifications.scheduleNotificationAsync({
    identifier: getNotificationId(listId, weekday),
    content: { body: text, sound: true, data: { listId, weekday, time } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
      channelId: CHANNEL_ID,
      // The trigger counts Sunday as 1.
      weekday: (weekday % 7) + 1,
      ...parseTimeOfDay(time),
    },
  });
}

async function cancel(ids: string[]): Promise<void> {
  await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
}

/** `useLastNotificationResponse` deduplicates by identifier, so it would ignore next week's tap. */
function subscribeToTaps(listener: (listId: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    listener(String(response.notification.request.content.data?.listId));
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}
