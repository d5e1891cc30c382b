import { z } from 'zod';

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an address like name@example.com';

/** Also accepts full-width characters, "mailto:" and "Name <address>", as copied from other apps. */
function normalizeEmail(text: string): string {
  const plainText = text.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const address = /<([^<>]+)>\s*$/.exec(plainText)?.[1] ?? plainText;
  return address
    .trim()
    .toLowerCase()
    .replace(/^mailto:/, '');
}

export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .regex(z.regexes.html5Email, INVALID_EMAIL_MESSAGE)
  .regex(/@.+\./, INVALID_EMAIL_MESSAGE);
