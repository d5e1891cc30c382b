import { z } from 'zod';

import {
  parseRecurrenceValue,
  RECURRENCE_UNITS,
  toRecurrence,
  type Recurrence,
} from './recurrence';
import { MAX_RECURRENCE_VALUE } from './limits';

/** Validates the Repeat controls and converts them to a recurrence, or to null when they are off. */
export const recurrenceDraftSchema = z
  .object({ isEnabled: z.boolean(), valueText: z.string(), unit: z.enum(RECURRENCE_UNITS) })
  .refine(
    (draft) => !draft.isEnabled || parseRecurrenceValue(draft.valueText) !== null,
    `Enter a whole number from 1 to ${MAX_RECURRENCE_VALUE}`,
  )
  .transform((draft) =>
    draft.isEnabled ? toRecurrence(parseRecurrenceValue(draft.valueText), draft.unit) : null,
  );

/** The state of the Repeat controls. It keeps the typed number while it is invalid or disabled. */
export type RecurrenceDraft = z.input<typeof recurrenceDraftSchema>;

export function toRecurrenceDraft(recurrence: Recurrence | null): RecurrenceDraft {
  return {
    isEnabled: recurrence !== null,
    valueText: String(recurrence?.value ?? 1),
    unit: recurrence?.unit ?? 'weeks',
  };
}
