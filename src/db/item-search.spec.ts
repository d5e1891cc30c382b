import { createStoreWithList, createTitles, seedList } from '../../test/list-factories';
import { HOUR_MS } from '../domain/time';
import { findTitleMatches } from './item-search';
import { updateItem } from './items';

async function getSuggestedTitles(lines, typedTitle) {
  const { store, listId } = await createStoreWithList(lines);
  return findTitleMatches(store, listId, typedTitle).suggestions.map(({ title }) => title);
}

describe('findTitleMatches', () => {
  it.each([
    ['Crème fraîche', 'CREME FRAI'],
    ['Jalapeno', 'jalapeño'],
    ['Süßkartoffeln', 'susskart'],
    ['Łosoś', 'losos'],
    ['Молоко', 'мол'],
    ['Ben’s cereal', "ben's"],
    ['Oat milk', 'mi'],
    ['Buttermilk', 'milk'],
  ])('suggests %j for %j', async (title, typedTitle) => {
    expect(await getSuggestedTitles({ done: [title] }, typedTitle)).toEqual([title]);
  });

  it.each(['mi', '%', '_'])('suggests nothing for %j', async (typedTitle) => {
    expect(await getSuggestedTitles({ done: ['Vitamins'] }, typedTitle)).toEqual([]);
  });

  it('suggests a repeated title once', async () => {
    expect(await getSuggestedTitles({ done: ['Milk', 'Milk'] }, 'mil')).toEqual(['Milk']);
  });

  it('does not suggest a title that is also active', async () => {
    expect(await getSuggestedTitles({ done: ['Milk'], active: ['milk'] }, 'mil')).toEqual([]);
  });

  it('suggests three titles, an equal one first', async () => {
    const titles = await getSuggestedTitles({ done: ['Item', ...createTitles(100)] }, 'item');

    expect(titles).toEqual(['Item', expect.any(String), expect.any(String)]);
  });

  it('ignores the items of other lists', async () => {
    const { store, listId } = await createStoreWithList();
    seedList(store, { active: ['Milk'], done: ['Milk powder'] });

    expect(findTitleMatches(store, listId, 'Milk')).toEqual({
      isAlreadyActive: false,
      suggestions: [],
    });
  });

  it('reports a reactivated item as active', async () => {
    const { store, clock, listId } = await createStoreWithList({ done: ['Water every hour'] });
    clock.advance(HOUR_MS);

    expect(findTitleMatches(store, listId, 'water')).toEqual({
      isAlreadyActive: true,
      suggestions: [],
    });
  });

  it('matches the new title of a renamed item', async () => {
    const { store, listId, activeIds } = await createStoreWithList({ active: ['Milk'] });
    updateItem(store, activeIds[0], { title: 'Café' });

    expect(findTitleMatches(store, listId, 'cafe').isAlreadyActive).toBe(true);
  });
});
