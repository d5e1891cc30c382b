import type { NewItem } from './item';
import { parseRecurrenceValue, RECURRENCE_UNITS, toRecurrence } from './recurrence';
import { formatRecurrence } from './recurrence-text';
import { normalizeLine } from './text';

const TRAILING_INTERVAL = /(?:,| [-–—])? every (?:(\S+) )?(hour|day|week)s?$/i;
const QUOTED_TEXT = /^["“](\S.{0,200})["”]$/u;

/**
 * Splits a trailing interval, such as "every 3 days", from the title. Quotation marks around a
 * line that ends in an interval keep it as plain text.
 */
export function parseQuickAdd(text: string): NewItem {
  const line = normalizeLine(text);
  const quotedText = QUOTED_TEXT.exec(line)?.[1];
  if (quotedText !== undefined && needsQuoting(quotedText)) {
    return { title: quotedText, recurrence: null };
  }
  return splitInterval(line) ?? { title: line, recurrence: null };
}

/** The inverse of `parseQuickAdd`. */
export function formatQuickAdd({ title, recurrence }: NewItem): string {
  if (recurrence !== null) {
    return `${title} – ${formatRecurrence(recurrence).toLowerCase()}`;
  }
  return needsQuoting(title) ? `“${title}”` : title;
}

function splitInterval(line: string): NewItem | null {
  const match = TRAILING_INTERVAL.exec(line);
  if (match === null) {
    return null;
  }
  const [, valueText = '1', singularUnit = ''] = match;
  const title = normalizeLine(line.slice(0, match.index));
  const unit = RECURRENCE_UNITS.find((name) => name.startsWith(singularUnit.toLowerCase()));
  const recurrence = toRecurrence(parseRecurrenceValue(valueText), unit ?? null);
  return title !== '' && recurrence !== null ? { title, recurrence } : null;
}

/** A title that is itself a quoted interval needs another pair of quotation marks. */
function needsQuoting(title: string): boolean {
  const quotedText = QUOTED_TEXT.exec(title)?.[1];
  return quotedText === undefined ? splitInterval(title) !== null : needsQuoting(quotedText);
}
