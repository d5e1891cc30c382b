import type { ReminderSchedule } from './reminder';

// A `time` is local time as "HH:mm". `now` and the firing times are epoch milliseconds.

export function parseTimeOfDay(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function toTimeOfDay(hour: number, minute: number): string {
  return [hour, minute].map((value) => String(value).padStart(2, '0')).join(':');
}

/** Returns the first firing after `now`. */
export function getNextFiringTime(weekday: number, time: string, now: number): number {
  const firingTime = getFiringTime(weekday, time, now, 0);
  return firingTime > now ? firingTime : getFiringTime(weekday, time, now, 1);
}

/** Returns the last firing at or before `now`. */
export function getPreviousFiringTime(weekday: number, time: string, now: number): number {
  const firingTime = getFiringTime(weekday, time, now, 0);
  return firingTime <= now ? firingTime : getFiringTime(weekday, time, now, -1);
}

export function getEarliestFiringTime({ weekdays, time }: ReminderSchedule, now: number): number {
  return Math.min(...weekdays.map((weekday) => getNextFiringTime(weekday, time, now)));
}

/** Adds calendar days, not durations, so that the local time holds across a daylight-saving change. */
function getFiringTime(weekday: number, time: string, now: number, weekOffset: number): number {
  const { hour, minute } = parseTimeOfDay(time);
  const today = new Date(now);
  const dayOffset = ((weekday - today.getDay() + 7) % 7) + 7 * weekOffset;
  const day = today.getDate() + dayOffset;
  return new Date(today.getFullYear(), today.getMonth(), day, hour, minute).getTime();
}
