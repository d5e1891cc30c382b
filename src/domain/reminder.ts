import dayjs from 'dayjs';

import { formatCount } from './format';

/** `weekdays` are ascending ISO weekdays (Monday is 1), and `time` is local time as "HH:mm". */
export interface ReminderSchedule {
  weekdays: number[];
  time: string;
}

export interface Reminder extends ReminderSchedule {
  isEnabled: boolean;
}

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const WEEKDAY_PRESETS = [
  { label: 'Every day', weekdays: ALL_WEEKDAYS },
  { label: 'Weekdays', weekdays: [1, 2, 3, 4, 5] },
  { label: 'Weekends', weekdays: [6, 7] },
];

export const DEFAULT_REMINDER: Reminder = {
  isEnabled: false,
  weekdays: ALL_WEEKDAYS,
  time: '08:00',
};

export function getWeekdayName(weekday: number): string {
  return dayjs().day(weekday).format('dddd');
}

export function getShortWeekdayName(weekday: number): string {
  return getWeekdayName(weekday).slice(0, 3);
}

/** Adds or removes `weekday`. The result is ascending, and may be empty. */
export function toggleWeekday(weekdays: number[], weekday: number): number[] {
  return ALL_WEEKDAYS.filter((day) => weekdays.includes(day) !== (day === weekday));
}

export function findWeekdayPreset(weekdays: number[]) {
  return WEEKDAY_PRESETS.find((preset) => preset.weekdays.join() === weekdays.join());
}

/** Returns "Weekends", "Mon–Sat" or "Mon, Wed". */
export function formatWeekdays(weekdays: number[]): string {
  const preset = findWeekdayPreset(weekdays);
  if (preset) {
    return preset.label;
  }
  const names = weekdays.map(getShortWeekdayName);
  const isConsecutive = Math.max(...weekdays) - Math.min(...weekdays) + 1 === weekdays.length;
  return isConsecutive && names.length > 2 ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

export function formatReminderText(listName: string, activeItemCount: number): string {
  return `${listName}: ${formatCount(activeItemCount, 'open item')}`;
}
