import type { RecurrenceUnit } from './enums.js';
import { addMilliseconds, DAY_MS, HOUR_MS, type IsoTime } from './time.js';

export interface Recurrence {
  value: number;
  unit: RecurrenceUnit;
}

export interface CompletionState {
  recurrenceValue: number | null;
  recurrenceUnit: RecurrenceUnit | null;
  doneAt: IsoTime | null;
  reactivateAt: IsoTime | null;
}

/** An absent field is unchanged. A null `doneAt` reopens the item. */
export interface CompletionChange {
  recurrence?: Recurrence | null;
  doneAt?: IsoTime | null;
}

const UNIT_DURATION_MS = { hours: HOUR_MS, days: DAY_MS, weeks: 7 * DAY_MS };

export function toRecurrenceColumns(recurrence: Recurrence | null) {
  return { recurrenceValue: recurrence?.value ?? null, recurrenceUnit: recurrence?.unit ?? null };
}

function isReactivated(state: CompletionState, time: IsoTime): boolean {
  return state.reactivateAt !== null && state.reactivateAt <= time;
}

/** Applies the `recurrence` and `doneAt` fields of a change that was made at `changedAt`. */
export function applyCompletionChange(
  state: CompletionState,
  change: CompletionChange,
  changedAt: IsoTime,
): CompletionState {
  let { recurrenceValue, recurrenceUnit, doneAt } = state;

  if (change.recurrence !== undefined) {
    if (isReactivated(state, changedAt)) doneAt = null;
    ({ recurrenceValue, recurrenceUnit } = toRecurrenceColumns(change.recurrence));
  }

  if (change.doneAt !== undefined) {
    // A change that was queued offline must not override a more recent completion.
    const isSuperseded = doneAt !== null && doneAt > (change.doneAt ?? changedAt);
    if (!isSuperseded) doneAt = change.doneAt;
  }

  const reactivateAt =
    doneAt !== null && recurrenceValue !== null && recurrenceUnit !== null
      ? addMilliseconds(doneAt, recurrenceValue * UNIT_DURATION_MS[recurrenceUnit])
      : null;
  return { recurrenceValue, recurrenceUnit, doneAt, reactivateAt };
}
