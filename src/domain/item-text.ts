import type { NewItem } from './item';
import { formatQuickAdd } from './quick-add';
import { normalizeLine, splitLines } from './text';

// Chat apps put direction marks before a line; word processors copy bullets as private-use symbols.
const DIRECTION_MARKS = /^[\u200e\u200f\u202a-\u202e\u2066-\u2069]+ ?/;
const SYMBOL_BULLET = /^[•◦‣⁃∙·・●○▪▫■◆◇►▶▸➢➤→\uf0a7\uf0b7]\ufe0f? ?/;
// Without a space, these characters can belong to the title: "-5 °C", "+1 guest", "*urgent*".
const TEXT_BULLET = /^(?:[-–—*+](?: |$)|[-–—](?=\p{L}{2})|\*(?=\p{L}[^*]*$))/u;
const NUMBERING =
  /^(?:\d{1,3}(?:[.)](?: |$|(?=\p{L}{2}))|[．、）] ?(?!\d))|\(\d{1,3}\) |\(?[a-z]\) )/u;
const CHECKBOX = /^(?:\[[ xX✓✔]?\](?: |$|(?=\p{L}))|\( ?\) |[☐☑☒□▢◻⬜✅✓✔]\ufe0f? ?)/u;
const HORIZONTAL_RULE = /^[-–—_=*]{3,}$/;

/** Returns the non-blank lines of typed or pasted text, without their list markers. */
export function parseItemLines(text: string): string[] {
  const lines = splitLines(text).map(normalizeLine).filter(Boolean);
  // A number before a single line is not a numbering: "1. FC Köln tickets".
  const bullets = [SYMBOL_BULLET, TEXT_BULLET, ...(lines.length > 1 ? [NUMBERING] : [])];
  return lines
    .filter((line) => !HORIZONTAL_RULE.test(line))
    .map((line) => removeMarkers(line, bullets))
    .filter(Boolean);
}

/** Writes one line per item, in the form that `parseItemLines` and `parseQuickAdd` read back. */
export function formatItemLines(items: NewItem[]): string {
  // Nothing after a checkbox is read as a marker, so a title may itself start with one.
  return items.map((item) => `☐ ${formatQuickAdd(item)}`).join('\n');
}

/** Removes at most one bullet or number, and then at most one checkbox. */
function removeMarkers(line: string, bullets: RegExp[]): string {
  const content = line.replace(DIRECTION_MARKS, '');
  const bullet = bullets.find((pattern) => pattern.test(content));
  return normalizeLine((bullet ? content.replace(bullet, '') : content).replace(CHECKBOX, ''));
}
