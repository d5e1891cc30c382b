import type { Recurrence, RecurrenceUnit } from './recurrence';

const SINGULAR_UNITS: Record<RecurrenceUnit, string> = {
  hours: 'hour',
  days: 'day',
  weeks: 'week',
};

/** Returns "1 week" or "2 weeks". */
export function formatInterval({ value, unit }: Recurrence): string {
  return `${value} ${value === 1 ? SINGULAR_UNITS[unit] : unit}`;
}

/** Returns "Every week" or "Every 2 weeks". */
export function formatRecurrence(recurrence: Recurrence): string {
  const { value, unit } = recurrence;
  return `Every ${value === 1 ? SINGULAR_UNITS[unit] : formatInterval(recurrence)}`;
}
