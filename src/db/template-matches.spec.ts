import { createStoreWithList, seedList } from '../../test/list-factories';
import { getMatchStatuses } from './template-matches';

const templateItems = [{ id: 'milk', title: 'Milk', recurrence: null }];

describe('getMatchStatuses', () => {
  it.each([
    ['has no status for a title that is not in the list', { active: ['Oat milk'] }, undefined],
    ['marks an active item as open, in any case', { active: ['MILK'] }, 'open'],
    ['marks a done item as done', { done: ['Milk'] }, 'done'],
    ['marks an item that awaits reactivation as open', { done: ['Milk every 2 days'] }, 'open'],
    ['prefers an active item to a done one', { active: ['Milk'], done: ['Milk'] }, 'open'],
  ])('%s', async (_, lines, expectedStatus) => {
    const { store, listId } = await createStoreWithList(lines);

    expect(getMatchStatuses(store, { listId, templateItems }).get('milk')).toBe(expectedStatus);
  });

  it('ignores the items of other lists', async () => {
    const { store, listId } = await createStoreWithList();
    seedList(store, { name: 'Other', active: ['Milk'] });

    expect(getMatchStatuses(store, { listId, templateItems }).size).toBe(0);
  });
});
