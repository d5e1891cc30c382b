import { getUniqueName, summarizeTemplate } from './template';
import { searchTemplates, toSearchEntry } from './template-search';

function buildTemplate(name, titles) {
  const items = titles.map((title) => ({ id: title, title, recurrence: null }));
  return { id: name, name, items, lastUsedAt: null };
}

describe('getUniqueName', () => {
  it.each([
    ['keeps a free name', 'Travel', ['Basics'], 'Travel'],
    ['numbers a name in use', 'Travel', ['Travel'], 'Travel (2)'],
    ['ignores case', 'Travel', ['TRAVEL'], 'Travel (2)'],
    ['skips numbers in use', 'Travel', ['Travel', 'Travel (2)'], 'Travel (3)'],
    ['continues the numbering of a copy', 'Travel (2)', ['Travel', 'Travel (2)'], 'Travel (3)'],
    ['keeps a year in brackets', 'Trip (2027)', ['Trip (2027)'], 'Trip (2027) (2)'],
  ])('%s', (_, name, existingNames, expectedName) => {
    expect(getUniqueName(name, existingNames)).toBe(expectedName);
  });

  it('shortens a name at the length limit by whole code points', () => {
    const name = '🧳'.repeat(60);

    expect(getUniqueName(name, [name])).toBe(`${'🧳'.repeat(56)} (2)`);
  });
});

describe('summarizeTemplate', () => {
  it('counts all items and the recurring ones', () => {
    const template = buildTemplate('Deep clean', ['Oven', 'Windows', 'Kettle']);
    template.items[0].recurrence = { value: 4, unit: 'weeks' };

    expect(summarizeTemplate(template)).toMatchObject({ itemCount: 3, recurringItemCount: 1 });
  });

  it('previews the first eight titles', () => {
    const summary = summarizeTemplate(buildTemplate('Letters', [...'abcdefghij']));

    expect(summary.previewTitles).toEqual([...'abcdefgh']);
  });
});

describe('searchTemplates', () => {
  const entries = [
    buildTemplate('Basics', ['Milk', 'Crème fraîche', 'Travel sweets']),
    buildTemplate('Travel', ['Passport', 'Chargers']),
  ].map(toSearchEntry);

  it.each([
    ['finds part of a name', 'bas', ['Basics']],
    ['finds an item title', 'passport', ['Travel']],
    ['ignores case, accents and surrounding space', '  CREME ', ['Basics']],
    ['requires every word', 'travel chargers', ['Travel']],
    ['puts name matches before item matches', 'travel', ['Travel', 'Basics']],
    ['treats wildcard characters as text', '%', []],
  ])('%s', (_, query, expectedIds) => {
    expect(searchTemplates(entries, query)).toEqual(expectedIds);
  });
});
