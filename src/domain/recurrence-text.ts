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

/** Returns "25 min", "3 h" or "2 d". Minutes round up, so the result is never zero. */
export function formatCountdown(remainingMs: number): string {
  const minutes = Math.max(1, Math.ceil(remainingMs / 60_000));
  if (minutes < 60) {
    return `${minutes} min`;
  }
  const hours = Math.round(minutes / 60);
  return hours < 24 ? `${hours} h` : `${Math.round(minutes / (24 * 60))} d`;
}
