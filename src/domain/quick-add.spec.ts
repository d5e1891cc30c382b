import { parseQuickAdd } from './quick-add';

describe('parseQuickAdd', () => {
  it.each([
    ['Water plants every 3 days', 3, 'days'],
    ['Water plants every hour', 1, 'hours'],
    ['Water plants every day', 1, 'days'],
    ['Water plants every week', 1, 'weeks'],
    ['Water plants every 999 hours', 999, 'hours'],
    ['Water plants EVERY 2 Weeks ', 2, 'weeks'],
    ['Water plants every 2 day', 2, 'days'],
    ['Water plants, every 2 days', 2, 'days'],
    ['Water plants - every 2 days', 2, 'days'],
    ['Water  plants\u00a0every\u00a02\u00a0days', 2, 'days'],
    ['Water plants every ２ days', 2, 'days'],
  ])('reads the interval of %j', (text, value, unit) => {
    expect(parseQuickAdd(text)).toEqual({ title: 'Water plants', recurrence: { value, unit } });
  });

  it.each([
    'Water plants every 0 days',
    'Water plants every 1000 days',
    'Water plants every 1.5 days',
    'Water plants every -2 days',
    'Water plants every 1e2 days',
    'Water plants every few days',
    'Water plants every month',
    'Water plants every weekday',
    'Water plants every day at noon',
    'Buy everyday shoes',
    'every day',
    '“Quoted title”',
  ])('keeps %j as the title', (text) => {
    expect(parseQuickAdd(text)).toEqual({ title: text, recurrence: null });
  });

  it('reads only the last of two intervals', () => {
    expect(parseQuickAdd('Read Every Day every week').title).toBe('Read Every Day');
  });

  it('keeps an interval in quotation marks as plain text', () => {
    expect(parseQuickAdd('"Walk every day"')).toEqual({
      title: 'Walk every day',
      recurrence: null,
    });
  });
});
