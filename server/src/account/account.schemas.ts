import { z } from 'zod';
import { typedCodeSchema } from '../http/field.schemas.js';

const MAX_EMAIL_LENGTH = 254;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email({ pattern: z.regexes.html5Email }));

export const linkStartRequestSchema = z
  .object({ email: emailSchema })
  .meta({ id: 'LinkStartRequest' });

export const linkConfirmRequestSchema = z
  .object({ confirmationCode: typedCodeSchema })
  .meta({ id: 'LinkConfirmRequest' });

export const linkConfirmResponseSchema = z
  .object({ userId: z.string(), accessToken: z.string(), email: z.string() })
  .meta({ id: 'LinkConfirmResponse' });

export type LinkStartRequest = z.infer<typeof linkStartRequestSchema>;
export type LinkConfirmRequest = z.infer<typeof linkConfirmRequestSchema>;
export type LinkConfirmResponse = z.infer<typeof linkConfirmResponseSchema>;
