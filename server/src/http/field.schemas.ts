import { z } from 'zod';

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);

export const timeSchema = z.string().meta({ format: 'date-time' });

// The upper bound keeps the year at four digits after the longest recurrence interval is added.
const MAX_CLIENT_TIME_MS = Date.UTC(9000, 0, 1);

/** A time from a client, normalized to an `IsoTime`. */
export const clientTimeSchema = z
  .string()
  .meta({ format: 'date-time' })
  .pipe(z.iso.datetime({ offset: true }))
  .transform((time) => new Date(time))
  .refine((date) => date.getTime() >= 0 && date.getTime() < MAX_CLIENT_TIME_MS)
  .transform((date) => date.toISOString());

/** Text that PostgreSQL can store, of at most `maxLength` Unicode code points. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .refine(
      (text) =>
        text.length <= maxLength || (text.length <= 2 * maxLength && [...text].length <= maxLength),
    )
    .refine((text) => text.isWellFormed() && !text.includes('\0'))
    .meta({ maxLength });
}

export function createNonBlankTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .refine((text) => text.trim() !== '')
    .meta({ minLength: 1, maxLength });
}

/** A code as typed. The service reports a malformed code in the same way as an unknown one. */
export const typedCodeSchema = z.string().max(100);
