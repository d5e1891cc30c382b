import { buildInviteMessage, formatRemainingDays } from './invite';
import { DAY_MS, HOUR_MS } from './time';

describe('buildInviteMessage', () => {
  it('contains the list name, the code and the link', () => {
    expect(buildInviteMessage('Weekly shop', 'K7MQ4X', 'https://example.com')).toBe(
      'Join my list “Weekly shop” on Tickback. Enter the code K7MQ4X or open this link: https://example.com/invite/K7MQ4X',
    );
  });

  it('does not repeat a trailing slash of apiUrl', () => {
    expect(buildInviteMessage('Shop', 'K7MQ4X', 'https://example.com/api/')).toContain(
      'https://example.com/api/invite/K7MQ4X',
    );
  });
});

describe('formatRemainingDays', () => {
  it.each([
    [7 * DAY_MS + 5000, '7 days'],
    [7 * DAY_MS - 5000, '7 days'],
    [25 * HOUR_MS, '1 day'],
    [23 * HOUR_MS, null],
  ])('formats %d ms as %s', (remainingMs, expectedText) => {
    expect(formatRemainingDays(remainingMs, 0)).toBe(expectedText);
  });
});
