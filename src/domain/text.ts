// Control characters other than tab and line breaks, and unpaired surrogates: PostgreSQL cannot
// store some of them, and none is visible.
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\u007f\ud800-\udfff]/gu;
const ZERO_WIDTH_SPACES = /[\u200b\u2060\ufeff]/g;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Cleans text that may span lines, such as a note. */
export function normalizeText(text: string): string {
  return text
    .replace(UNSTORABLE_CHARACTERS, '')
    .replace(ZERO_WIDTH_SPACES, '')
    .replace(/\r\n?/g, '\n')
    .trim();
}

/** Cleans single-line text, such as a title: each run of white space becomes one space. */
export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ');
}

/** Returns a key under which texts that differ only in case or accents are equal. */
export function toSearchKey(text: string): string {
  return normalizeLine(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
