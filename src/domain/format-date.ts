import dayjs from 'dayjs';
import { getCalendars, getLocales } from 'expo-localization';

// Each `time` and `now` is in milliseconds since the Unix epoch.

function formatInDeviceLocale(time: number, options: Intl.DateTimeFormatOptions): string {
  return new Intl.DateTimeFormat(getLocales()[0].languageTag, options).format(time);
}

/** Returns "08:00" or "8:00 AM", following the device's 12/24-hour setting. */
export function formatTime(time: number): string {
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock === null) {
    return formatInDeviceLocale(time, { timeStyle: 'short' });
  }
  return formatInDeviceLocale(
    time,
    uses24hourClock
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  );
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

function formatDay(time: number, now: number): string {
  const dayCount = dayjs(time).startOf('day').diff(dayjs(now).startOf('day'), 'day');
  if (dayCount === 0) {
    return 'today';
  }
  if (dayCount === 1) {
    return 'tomorrow';
  }
  return dayCount > 1 && dayCount < 7 ? dayjs(time).format('dddd') : formatDate(time, now);
}
