import { formatTemplateCounts, formatTemplateSubtitle } from './template-format';

describe('formatTemplateCounts', () => {
  it.each([
    [1, 0, '1 item'],
    [18, 0, '18 items'],
    [9, 1, '9 items · 1 repeats'],
    [9, 4, '9 items · 4 repeat'],
  ])('formats %i items with %i recurring as "%s"', (itemCount, recurringItemCount, expected) => {
    expect(formatTemplateCounts({ itemCount, recurringItemCount })).toBe(expected);
  });
});

describe('formatTemplateSubtitle', () => {
  it.each([
    [[], '0 items'],
    [['Milk', 'Eggs', 'Rice'], '3 items · Milk, Eggs, Rice'],
    [['Milk', 'Eggs', 'Rice', 'Tea'], '4 items · Milk, Eggs, Rice…'],
  ])('formats %j as "%s"', (previewTitles, expected) => {
    const summary = { itemCount: previewTitles.length, previewTitles };

    expect(formatTemplateSubtitle(summary)).toBe(expected);
  });
});
