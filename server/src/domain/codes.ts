import { customAlphabet } from 'nanoid';

/** A to Z and 2 to 9, without the ambiguous O and I. */
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export const INVITE_CODE_LENGTH = 6;
export const CONFIRMATION_CODE_LENGTH = 8;
export const CONFIRMATION_LIFETIME_MINUTES = 15;

export const generateCode: (length: number) => string = customAlphabet(CODE_ALPHABET);

/** Returns the canonical form of a typed or pasted code, or null if it cannot be a code. */
export function parseCode(input: string, length: number): string | null {
  const code = input
    .normalize('NFKC')
    .replace(/[\s\p{Dash_Punctuation}\p{Format}]/gu, '')
    .toUpperCase();
  const isValid =
    code.length === length && [...code].every((character) => CODE_ALPHABET.includes(character));
  return isValid ? code : null;
}
