// Control characters other than tab and line breaks, and unpaired surrogates: PostgreSQL cannot
// store some of them, and none is visible.
const UNSTORABLE_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\u007f\ud800-\udfff]/gu;
const TERMINAL_COLOR_CODES = /\u001b\[[\d;]*m/g;
const ZERO_WIDTH_SPACES = /[\u00ad\u200b\u2060\ufeff]/g;
const LINE_BREAKS = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;
// White space, joiners, direction marks and filler characters.
const BLANK_TEXT = /^[\s\u061c\u200c-\u200f\u202a-\u202e\u2066-\u2069\u2800\u3164\ufffc]*$/;
// Full-width, Arabic-Indic and Persian digits, which number pads produce in those locales.
const LOCALIZED_DIGITS = /[\uff10-\uff19\u0660-\u0669\u06f0-\u06f9]/g;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function splitLines(text: string): string[] {
  return text.split(LINE_BREAKS);
}

/** Cleans text that may span lines, such as a note. */
export function normalizeText(text: string): string {
  return text
    .replace(TERMINAL_COLOR_CODES, '')
    .replace(UNSTORABLE_CHARACTERS, '')
    .replace(ZERO_WIDTH_SPACES, '')
    .replace(LINE_BREAKS, '\n')
    .trim();
}

/** Cleans single-line text, such as a title: each run of white space becomes one space. */
export function normalizeLine(text: string): string {
  const line = normalizeText(text).replace(/\s+/g, ' ');
  return BLANK_TEXT.test(line) ? '' : line;
}

export function toAsciiDigits(text: string): string {
  // The zero of each range is at a multiple of 16.
  return text.replace(LOCALIZED_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

// Letters whose stroke or ligature is not a combining mark, and typographic apostrophes.
const SEARCH_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

/** Returns a key under which texts that differ only in case or accents are equal. */
export function toSearchKey(text: string): string {
  return normalizeLine(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^ -~]/g, (character) => SEARCH_EQUIVALENTS[character] ?? character);
}
