import { z } from 'zod';

export const isoTimeSchema = z.iso.datetime({ offset: true });

/** An ISO time, parsed to milliseconds since the Unix epoch. */
export const timeSchema = isoTimeSchema.transform((isoTime) => Date.parse(isoTime));

export const sessionSchema = z.object({ userId: z.string(), accessToken: z.string() });

export const emptyBodySchema = z.undefined();
