import { MAX_RECURRENCE_VALUE } from './limits';
import { toAsciiDigits } from './text';
import { DAY_MS, HOUR_MS } from './time';

export const RECURRENCE_UNITS = ['hours', 'days', 'weeks'] as const;

export type RecurrenceUnit = (typeof RECURRENCE_UNITS)[number];

export interface Recurrence {
  value: number;
  unit: RecurrenceUnit;
}

/** Fixed durations: a day is 24 hours, also across a daylight-saving change. */
const UNIT_DURATION_MS: Record<RecurrenceUnit, number> = {
  hours: HOUR_MS,
  days: DAY_MS,
  weeks: 7 * DAY_MS,
};

export function getReactivationTime(
  doneAt: number | null,
  recurrence: Recurrence | null,
): number | null {
  if (doneAt === null || recurrence === null) {
    return null;
  }
  return doneAt + recurrence.value * UNIT_DURATION_MS[recurrence.unit];
}

/** Joins the two columns that SQLite and the API use for a recurrence. */
export function toRecurrence(value: number | null, unit: RecurrenceUnit | null): Recurrence | null {
  return value === null || unit === null ? null : { value, unit };
}

/** Returns null unless `text` is an integer from 1 to `MAX_RECURRENCE_VALUE`. */
export function parseRecurrenceValue(text: string): number | null {
  const digits = toAsciiDigits(text.trim());
  const value = Number(digits);
  return /^\d+$/.test(digits) && value >= 1 && value <= MAX_RECURRENCE_VALUE ? value : null;
}
