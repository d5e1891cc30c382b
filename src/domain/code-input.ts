import { toAsciiDigits } from './text';

export const INVITE_CODE_LENGTH = 6;
export const CONFIRMATION_CODE_LENGTH = 8;

const CODE_CHARACTER = '[A-HJ-NP-Z2-9]';
const AMBIGUOUS_CHARACTERS = /[OI01]/g;

/**
 * - `ambiguousCharacter`: O, I, 0 or 1 was dropped.
 * - `unsupportedCharacter`: a letter outside A to Z was dropped.
 * - `noCode`: the pasted text contains no code, and was ignored.
 */
export type CodeRejection = 'ambiguousCharacter' | 'unsupportedCharacter' | 'noCode';

export interface CodeInput {
  /** Upper case, and possibly incomplete. */
  code: string;
  rejection: CodeRejection | null;
}

/**
 * Reads the `text` of a code field that held `previousCode` before the edit. A whole code that was
 * pasted after `previousCode` replaces it.
 */
export function parseCodeInput(text: string, codeLength: number, previousCode = ''): CodeInput {
  const fieldText = normalizeCodeText(text);
  const addedText = fieldText.slice(fieldText.startsWith(previousCode) ? previousCode.length : 0);

  const pastedCode = findCode(addedText, codeLength);
  if (pastedCode !== undefined) {
    return { code: pastedCode, rejection: null };
  }
  if (extractCharacters(addedText).length > codeLength) {
    return { code: previousCode, rejection: 'noCode' };
  }
  const code = extractCharacters(fieldText).replace(AMBIGUOUS_CHARACTERS, '').slice(0, codeLength);
  return { code, rejection: findRejectedCharacter(fieldText) };
}

/** Maps full-width forms, localized digits and dashes to ASCII, and drops invisible characters. */
function normalizeCodeText(text: string): string {
  return toAsciiDigits(text.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}\u2212\u30fc]/gu, '-');
}

function extractCharacters(text: string): string {
  return text.replace(/[^A-Za-z0-9]/g, '').toUpperCase();
}

function findRejectedCharacter(text: string): CodeRejection | null {
  if (/[oi01]/i.test(text)) {
    return 'ambiguousCharacter';
  }
  return /(?![A-Za-z])\p{L}/u.test(text) ? 'unsupportedCharacter' : null;
}

/** The last match wins, because the invite message starts with a list name, which can be anything. */
function findCode(text: string, codeLength: number): string | undefined {
  const code = `${CODE_CHARACTER}{${codeLength}}`;
  const half = `${CODE_CHARACTER}{${codeLength / 2}}`;
  const match =
    findMatches(extractCharacters(text), `^(${code})$`).at(-1) ??
    findMatches(text, `/(?:invite|join|link-email)/(${code})`).at(-1) ??
    findMatches(text, `\\b(${code})\\b`).filter(isUnlikeWord).at(-1) ??
    findMatches(text, `\\b(?=(${half}[ -]${half})\\b)`).filter(isUnlikeWord).at(-1);
  return match === undefined ? undefined : extractCharacters(match);
}

/** Returns the first capture group of each case-insensitive match. */
function findMatches(text: string, pattern: string): string[] {
  return Array.from(text.matchAll(new RegExp(pattern, 'gi')), ([, group = '']) => group);
}

/** Words such as "thanks" consist of code characters too, but are in lower case and have no digit. */
function isUnlikeWord(candidate: string): boolean {
  return /\d/.test(candidate) || candidate === candidate.toUpperCase();
}
