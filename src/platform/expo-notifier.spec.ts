import { startActivityAsync } from 'expo-intent-launcher';
import { getCalendars } from 'expo-localization';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotifier } from './expo-notifier';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');
jest.mock('expo-localization');
jest.mock('expo-intent-launcher');
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.tickback' } } }));

const TEXT = 'Shop: 2 open items';
const REQUEST = {
  identifier: 'shop:1',
  content: { body: TEXT, data: { listId: 'shop', weekday: 1, time: '08:00' } },
};
const RESPONSE = { notification: { request: REQUEST } };

function createNotifier(os, version = 34) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return createExpoNotifier();
}

beforeEach(() => {
  jest.resetAllMocks();
  getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);
  Notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier }) => identifier);
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([REQUEST]);
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
});

describe.each(['ios', 'android'])('on %s', (os) => {
  it('schedules a weekly trigger under a stable identifier', async () => {
    await createNotifier(os).scheduleWeekly('shop', 3, '17:05', TEXT);

    expect(Notifications.scheduleNotificationAsync.mock.calls).toEqual([
      [
        {
          identifier: 'shop:3',
          content: { body: TEXT, sound: true, data: { listId: 'shop', weekday: 3, time: '17:05' } },
          trigger: { type: 'weekly', channelId: 'reminders', weekday: 4, hour: 17, minute: 5 },
        },
      ],
    ]);
  });

  it.each([
    ['Monday', 2, 1],
    ['Saturday', 7, 6],
    ['Sunday', 1, 7],
  ])('passes %s as Expo weekday %d', async (_name, expectedWeekday, isoWeekday) => {
    await createNotifier(os).scheduleWeekly('shop', isoWeekday, '08:00', TEXT);

    const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(trigger.weekday).toBe(expectedWeekday);
  });

  it('reads back the scheduled notifications', async () => {
    expect(await createNotifier(os).getScheduled()).toMatchObject([
      { id: 'shop:1', listId: 'shop', weekday: 1, time: '08:00', text: TEXT },
    ]);
  });

  it('cancels each id', async () => {
    await createNotifier(os).cancel(['shop:1', 'shop:3']);

    const { calls } = Notifications.cancelScheduledNotificationAsync.mock;
    expect(calls).toEqual([['shop:1'], ['shop:3']]);
  });

  it('shows a notification in the foreground', async () => {
    createNotifier(os);

    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldShowList: true,
    });
  });

  it('reports and clears the tap that launched the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
    const listener = jest.fn();

    createNotifier(os).subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([['shop']]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports a second tap with the same identifier', () => {
    const listener = jest.fn();
    createNotifier(os).subscribeToTaps(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse(RESPONSE);
    emitResponse(RESPONSE);

    expect(listener.mock.calls).toEqual([['shop'], ['shop']]);
  });
});

describe('on iOS', () => {
  it('has a capacity of 64', () => {
    expect(createNotifier('ios').capacity).toBe(64);
  });

  it('requests alerts and sound, but no badge', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied' });

    expect(await createNotifier('ios').requestPermission()).toBe('denied');
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  it('treats a provisional permission as granted', async () => {
    const ios = { status: Notifications.IosAuthorizationStatus.PROVISIONAL };
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'undetermined', ios });

    expect(await createNotifier('ios').getPermission()).toBe('granted');
  });
});

describe('on Android', () => {
  const isStale = async (notifier) => (await notifier.getScheduled())[0].isStale;

  async function createNotifierWithAlarm() {
    const notifier = createNotifier('android');
    await notifier.scheduleWeekly('shop', 1, '08:00', TEXT);
    return notifier;
  }

  it('creates the channel before it requests the permission', async () => {
    await createNotifier('android').requestPermission();

    const channelMock = Notifications.setNotificationChannelAsync.mock;
    const requestMock = Notifications.requestPermissionsAsync.mock;
    expect(channelMock.lastCall[0]).toBe('reminders');
    expect(channelMock.invocationCallOrder[0]).toBeLessThan(requestMock.invocationCallOrder[0]);
  });

  it('trusts status over granted', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true });

    expect(await createNotifier('android').getPermission()).toBe('denied');
  });

  it('treats a blocked channel as denied', async () => {
    const importance = Notifications.AndroidImportance.NONE;
    Notifications.getNotificationChannelAsync.mockResolvedValue({ importance });

    expect(await createNotifier('android').getPermission()).toBe('denied');
  });

  it('does not report an alarm that it has just set as stale', async () => {
    expect(await isStale(await createNotifierWithAlarm())).toBe(false);
  });

  it('reports an alarm as stale after a time-zone change', async () => {
    const notifier = await createNotifierWithAlarm();

    getCalendars.mockReturnValue([{ timeZone: 'America/New_York' }]);

    expect(await isStale(notifier)).toBe(true);
  });

  it('reports an alarm of an earlier process as stale', async () => {
    expect(await isStale(createNotifier('android'))).toBe(true);
  });

  it('reports an alarm as stale after a visit to the exact-alarm setting', async () => {
    const notifier = await createNotifierWithAlarm();

    await notifier.openExactAlarmSettings();

    expect(await isStale(notifier)).toBe(true);
  });

  it('opens the exact-alarm setting of this app', async () => {
    await createNotifier('android').openExactAlarmSettings();

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      { data: 'package:app.tickback' },
    );
  });

  it('offers no exact-alarm setting before Android 12', () => {
    expect(createNotifier('android', 30).openExactAlarmSettings).toBeUndefined();
  });
});
