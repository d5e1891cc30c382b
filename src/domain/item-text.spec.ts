import { formatItemLines, parseItemLines } from './item-text';

describe('parseItemLines', () => {
  it.each(['\n', '\r\n', '\r', '\v', '\f', '\u0085', '\u2028', '\u2029'])(
    'splits at the line ending %j',
    (lineEnding) => {
      expect(parseItemLines(`Milk${lineEnding}Eggs`)).toEqual(['Milk', 'Eggs']);
    },
  );

  it('drops blank lines, bare markers and rules', () => {
    const text = '\ufeff\nMilk\n \t\n\u200e\n-\n- [ ]\n3.\n-----\nEggs\n';

    expect(parseItemLines(text)).toEqual(['Milk', 'Eggs']);
  });

  it.each([
    '- ',
    '-',
    '– ',
    '* ',
    '*',
    '+ ',
    '• ',
    '•',
    '\t◦\t',
    '\uf0b7\t',
    '・',
    '\u200e- ',
    '1. ',
    '12) ',
    '1.',
    '(3) ',
    'a) ',
    '1、',
    '[ ] ',
    '[] ',
    '[x] ',
    '- [ ] ',
    '* [X] ',
    '1. [ ] ',
    '☐ ',
    '☑️ ',
    '✅ ',
  ])('drops the marker %j', (marker) => {
    expect(parseItemLines(`${marker}Milk\n${marker}Eggs`)).toEqual(['Milk', 'Eggs']);
  });

  it.each([
    '2 eggs',
    '1.5 kg flour',
    '2 - 3 apples',
    '3-in-1 oil',
    '-5 °C sleeping bag',
    '+1 guest',
    '*urgent* call',
    '2027. Budget',
    '10:30 dentist',
    'A. Smith',
    '[urgent] call',
    '#42 bus',
    'x-ray',
    '🥛 Milk',
    '.env file',
    'חלב',
  ])('keeps the start of %j', (title) => {
    expect(parseItemLines(`${title}\nEggs`)).toEqual([title, 'Eggs']);
  });

  it('drops the colour codes of text that was copied from a terminal', () => {
    expect(parseItemLines('\u001b[1;32m- Milk\u001b[0m')).toEqual(['Milk']);
  });

  it('keeps the number of a single line', () => {
    expect(parseItemLines('1. FC Köln tickets')).toEqual(['1. FC Köln tickets']);
  });

  it('drops only one bullet', () => {
    expect(parseItemLines('- 1. FC Köln\n- - minus')).toEqual(['1. FC Köln', '- minus']);
  });
});

describe('formatItemLines', () => {
  it('writes a checkbox, the title and the interval', () => {
    const items = [
      { title: 'Milk', recurrence: null },
      { title: 'Water plants', recurrence: { value: 3, unit: 'days' } },
    ];

    expect(formatItemLines(items)).toBe('☐ Milk\n☐ Water plants – every 3 days');
  });
});
