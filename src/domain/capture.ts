import type { NewItem } from './item';
import { parseItemLines } from './item-text';
import { MAX_TITLE_LENGTH } from './limits';
import { parseQuickAdd } from './quick-add';
import { countCodePoints, splitLines } from './text';

export interface Capture {
  items: NewItem[];
  /** The lines whose title exceeds `MAX_TITLE_LENGTH`, uncut. */
  overlongLines: string[];
}

/** Reads the text of the capture field. With `isLiteral`, an interval stays in the title. */
export function parseCapture(text: string, isLiteral = false): Capture {
  const capture: Capture = { items: [], overlongLines: [] };
  for (const line of parseItemLines(text)) {
    const item = isLiteral ? { title: line, recurrence: null } : parseQuickAdd(line);
    if (countCodePoints(item.title) > MAX_TITLE_LENGTH) {
      capture.overlongLines.push(line);
    } else {
      capture.items.push(item);
    }
  }
  return capture;
}

/**
 * Returns the text that an edit submits, or null when it inserted no line break. A single line
 * break is the Return key, which submits the text whole wherever the caret is.
 */
export function getSubmittedText(previousText: string, text: string): string | null {
  const previousLines = splitLines(previousText);
  const lines = splitLines(text);
  if (lines.length <= previousLines.length) {
    return null;
  }
  const isReturnKey = lines.join('') === previousLines.join('');
  return isReturnKey ? previousText : text;
}
