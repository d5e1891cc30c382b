import { formatReminderText, formatWeekdays, toggleWeekday } from './reminder';

describe('toggleWeekday', () => {
  it('adds a weekday in ascending order', () => {
    expect(toggleWeekday([1, 7], 3)).toEqual([1, 3, 7]);
  });

  it('removes a selected weekday', () => {
    expect(toggleWeekday([1, 3], 1)).toEqual([3]);
  });
});

describe('formatWeekdays', () => {
  it.each([
    [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
    [[1, 2, 3, 4, 5], 'Weekdays'],
    [[6, 7], 'Weekends'],
    [[7], 'Sun'],
    [[1, 2], 'Mon, Tue'],
    [[1, 3, 5], 'Mon, Wed, Fri'],
    [[2, 3, 4, 5, 6, 7], 'Tue–Sun'],
  ])('formats %j as "%s"', (weekdays, expectedLabel) => {
    expect(formatWeekdays(weekdays)).toBe(expectedLabel);
  });
});

describe('formatReminderText', () => {
  it.each([
    [0, 'Shop: 0 open items'],
    [1, 'Shop: 1 open item'],
    [7, 'Shop: 7 open items'],
  ])('formats a count of %d as "%s"', (itemCount, expectedText) => {
    expect(formatReminderText('Shop', itemCount)).toBe(expectedText);
  });
});
