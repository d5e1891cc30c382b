import { matchTemplateItems } from './template-matches';

const MILK_LINE = { id: 'milk', title: 'Milk', recurrence: null };

const activeItem = (title) => ({ title, doneAt: null, reactivateAt: null });
const doneItem = (title, reactivateAt = null) => ({ title, doneAt: 1, reactivateAt });

describe('matchTemplateItems', () => {
  it.each([
    ['has no status for a title that is not in the list', [activeItem('Oat milk')], undefined],
    ['marks an active item as open, in any case', [activeItem('MILK')], 'open'],
    ['marks a done item as done', [doneItem('Milk')], 'done'],
    ['marks an item that awaits reactivation as open', [doneItem('Milk', 2)], 'open'],
    ['prefers an active item to a done one', [activeItem('Milk'), doneItem('Milk')], 'open'],
  ])('%s', (_, listItems, expectedStatus) => {
    expect(matchTemplateItems([MILK_LINE], listItems).get('milk')).toBe(expectedStatus);
  });
});
