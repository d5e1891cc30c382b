import { formatCount, formatDuration, formatTimeAgo, getInitial, quoteText } from './format';
import { HOUR_MS, MINUTE_MS } from './time';

describe('formatCount', () => {
  it.each([
    [0, '0 items'],
    [1, '1 item'],
    [2, '2 items'],
  ])('formats %i as "%s"', (count, expected) => {
    expect(formatCount(count, 'item')).toBe(expected);
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '1 min'],
    [25 * MINUTE_MS, '25 min'],
    [HOUR_MS - 1, '1 h'],
    [2 * HOUR_MS - 5000, '2 h'],
    [24 * HOUR_MS - 1, '1 d'],
    [14 * 24 * HOUR_MS, '14 d'],
  ])('formats %i ms as "%s"', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });
});

describe('formatTimeAgo', () => {
  it.each([
    [-HOUR_MS, 'just now'],
    [59_000, 'just now'],
    [90_000, '1 min ago'],
    [3 * HOUR_MS, '3 h ago'],
  ])('formats an age of %i ms as "%s"', (ageMs, expected) => {
    expect(formatTimeAgo(0, ageMs)).toBe(expected);
  });
});

describe('getInitial', () => {
  it.each([
    ['a letter, in upper case', 'weekly shop', 'W'],
    ['a letter with its combining accent', 'e\u0301cole', 'E\u0301'],
    ['a Hebrew letter after a direction mark', '\u200fקניות', 'ק'],
    ['one of several emoji', '🛒🥕', '🛒'],
    ['an emoji with its skin tone', '👍🏽 Done', '👍🏽'],
    ['a joined emoji sequence', '👨‍👩‍👧‍👦 Family', '👨‍👩‍👧‍👦'],
    ['one of two flags', '🇵🇹🇪🇸', '🇵🇹'],
    ['a subdivision flag', '🏴󠁧󠁢󠁳󠁣󠁴󠁿 Trip', '🏴󠁧󠁢󠁳󠁣󠁴󠁿'],
    ['a keycap', '1️⃣ First', '1️⃣'],
    ['nothing for an empty name', '', ''],
  ])('returns %s', (_, name, expected) => {
    expect(getInitial(name)).toBe(expected);
  });
});

describe('quoteText', () => {
  it('keeps short text whole', () => {
    expect(quoteText('Milk')).toBe('“Milk”');
  });

  it('shortens long text without splitting a surrogate pair', () => {
    expect(quoteText('🥕🥕🥕', 2)).toBe('“🥕🥕…”');
  });
});
