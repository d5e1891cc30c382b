import dayjs from 'dayjs';
import { getCalendars, getLocales } from 'expo-localization';

import { parseTimeOfDay } from './reminder-time';

// Each `time` and `now` is in milliseconds since the Unix epoch.

function formatInDeviceLocale(time: number, options: Intl.DateTimeFormatOptions): string {
  return new Intl.DateTimeFormat(getLocales()[0].languageTag, options).format(time);
}

/** Returns "08:00" or "8:00 AM", following the device's 12/24-hour setting. */
export function formatTime(time: number, timeZone?: string): string {
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock === null) {
    return formatInDeviceLocale(time, { timeStyle: 'short', timeZone });
  }
  return formatInDeviceLocale(
    time,
    uses24hourClock
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23', timeZone }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12', timeZone },
  );
}

/**
 * Formats an "HH:mm" `timeOfDay` like `formatTime`. It goes through UTC, because after a time-zone
 * change Hermes's `Date` can keep the previous offset while its `Intl` uses the new one.
 */
export function formatTimeOfDay(timeOfDay: string): string {
  const { hour, minute } = parseTimeOfDay(timeOfDay);
  return formatTime(Date.UTC(2000, 0, 1, hour, minute), 'UTC');
}

/** Returns "17 Jan", with the year when it is not the current one. */
export function formatDate(time: number, now: number): string {
  const year = dayjs(time).isSame(now, 'year') ? undefined : 'numeric';
  return formatInDeviceLocale(time, { day: 'numeric', month: 'short', year });
}

/** Returns "today at 12:40", "tomorrow at 08:00", "Friday at 08:00" or "17 Jan at 08:00". */
export function formatDateTime(time: number, now: number): string {
  return `${formatDay(time, now)} at ${formatTime(time)}`;
}

/** Returns "today", "tomorrow", "Friday" or "17 Jan". */
export function formatDay(time: number, now: number): string {
  const dayCount = dayjs(time).startOf('day').diff(dayjs(now).startOf('day'), 'day');
  if (dayCount === 0) {
    return 'today';
  }
  if (dayCount === 1) {
    return 'tomorrow';
  }
  return dayCount > 1 && dayCount < 7 ? dayjs(time).format('dddd') : formatDate(time, now);
}
