import * as fc from 'fast-check';

import { getSubmittedText, parseCapture } from './capture';
import { titleSchema } from './field-schemas';
import { formatItemLines } from './item-text';
import { RECURRENCE_UNITS } from './recurrence';
import { normalizeLine } from './text';

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 2000 };

// Fragments of the parser's own syntax, so that generated titles collide with it often.
const syntaxFragment = fc.constantFrom(
  ...[' ', '- ', '–', ',', '"', '“', '”', '[ ] ', '☐', '1. ', '*', '\ufe0f', '\u200f'],
  ...[' every ', ' every day', ' every 3 weeks', 'hour', '2', 'Milk'],
);
const anyText = fc
  .array(fc.oneof(syntaxFragment, syntaxFragment, fc.string({ unit: 'binary', maxLength: 3 })))
  .map((fragments) => fragments.join(''));
const title = anyText.map(normalizeLine).filter((text) => titleSchema.safeParse(text).success);
const recurrence = fc.record({
  value: fc.integer({ min: 1, max: 999 }),
  unit: fc.constantFrom(...RECURRENCE_UNITS),
});
const item = fc.record({ title, recurrence: fc.option(recurrence, { freq: 2 }) });

describe('parseCapture', () => {
  it('reads back any items that were sent as text, with any line ending', () => {
    const lineEnding = fc.constantFrom('\n', '\r\n', '\r', '\u2028', '\n\n');
    fc.assert(
      fc.property(fc.array(item, { maxLength: 4 }), lineEnding, (items, ending) => {
        const text = formatItemLines(items).replaceAll('\n', ending);

        expect(parseCapture(text)).toEqual({ items, overlongLines: [] });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns only titles that the title schema accepts unchanged', () => {
    fc.assert(
      fc.property(fc.array(anyText, { maxLength: 4 }), (lines) => {
        const titles = parseCapture(lines.join('\n')).items.map((parsed) => parsed.title);

        expect(titles.map((parsedTitle) => titleSchema.parse(parsedTitle))).toEqual(titles);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns an over-long line uncut, apart from the other items', () => {
    const overlongLine = 'a'.repeat(201);

    expect(parseCapture(`Milk\n${overlongLine}`)).toEqual({
      items: [{ title: 'Milk', recurrence: null }],
      overlongLines: [overlongLine],
    });
  });

  it('counts the code points of the title, without marker and interval', () => {
    const longestTitle = '🥛'.repeat(200);

    expect(parseCapture(`- ${longestTitle} every day`).items[0].title).toBe(longestTitle);
  });

  it('keeps the interval in a literal title', () => {
    expect(parseCapture('Walk every day', true).items).toEqual([
      { title: 'Walk every day', recurrence: null },
    ]);
  });
});

describe('getSubmittedText', () => {
  it.each([
    ['a keystroke', 'Mil', 'Milk', null],
    ['Return at the end', 'Milk', 'Milk\n', 'Milk'],
    ['Return in the middle', 'Milk', 'Mi\nlk', 'Milk'],
    ['pasted lines', '', 'Milk\nEggs', 'Milk\nEggs'],
    ['an edit of refused lines', 'Milk\nEggs', 'Milk\nEgg', null],
    ['Return in refused lines', 'Milk\nEggs', 'Milk\nEg\ngs', 'Milk\nEggs'],
  ])('handles %s', (_, previousText, text, expectedText) => {
    expect(getSubmittedText(previousText, text)).toBe(expectedText);
  });
});
