import { createTestStore } from '../../test/create-test-store';
import { FakeClock } from '../../test/fakes/fake-clock';
import { createTitles, getTitles, seedList } from '../../test/list-factories';
import { seedTemplate } from '../../test/template-factories';
import { MINUTE_MS } from '../domain/time';
import { getActiveItemCount, getItems } from './item-queries';
import { addItems, completeItem, deleteItems } from './items';
import { getList } from './lists';
import { getTemplateIdsByLastUse, getTemplateIdsByName } from './template-summaries';
import { createListFromTemplate, deleteTemplate, getTemplate, importTemplate } from './templates';

let clock;
let store;

beforeEach(async () => {
  clock = new FakeClock();
  store = await createTestStore(clock);
});

describe('importing a template', () => {
  it('appends after the last position, also when that item is done', () => {
    const { listId } = seedList(store, { name: 'Trip', active: ['Tickets', 'Hat'] });
    completeItem(store, getItems(store, listId)[1].id);

    importTemplate(store, listId, seedTemplate(store, 'Travel', ['Passport', 'Chargers']));

    expect(getTitles(store, listId)).toEqual(['Tickets', 'Hat', 'Passport', 'Chargers']);
  });

  it('adds active items with their recurrence', () => {
    const recurrence = { value: 4, unit: 'weeks' };
    const { listId } = seedList(store, { name: 'House' });

    importTemplate(store, listId, seedTemplate(store, 'Clean', [{ title: 'Oven', recurrence }]));

    expect(getItems(store, listId)).toMatchObject([{ title: 'Oven', recurrence, doneAt: null }]);
  });

  it('allows duplicate titles', () => {
    const { listId } = seedList(store, { name: 'Trip', active: ['Passport'] });

    importTemplate(store, listId, seedTemplate(store, 'Travel', ['Passport']));

    expect(getTitles(store, listId)).toEqual(['Passport', 'Passport']);
  });

  it('notifies readers once for 300 items', () => {
    const { listId } = seedList(store, { name: 'Trip' });
    const template = seedTemplate(store, 'Long', createTitles(300));
    const listener = jest.fn();
    store.subscribe(listener);

    importTemplate(store, listId, template);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('fills a list to exactly 500 active items', () => {
    const { listId } = seedList(store, { name: 'Trip', active: createTitles(200) });

    importTemplate(store, listId, seedTemplate(store, 'Long', createTitles(300)));

    expect(getActiveItemCount(store, listId)).toBe(500);
  });

  it('adds nothing past 500 active items, and says how many fit', () => {
    const { listId } = seedList(store, { name: 'Trip', active: createTitles(201) });
    const template = seedTemplate(store, 'Long', createTitles(300));

    expect(() => importTemplate(store, listId, template)).toThrow('299 of these 300 fit');
    expect(getActiveItemCount(store, listId)).toBe(201);
  });

  it('does not count a refused import as a use', () => {
    const { listId } = seedList(store, { name: 'Trip', active: createTitles(500) });
    const template = seedTemplate(store, 'Travel');

    expect(() => importTemplate(store, listId, template)).toThrow('500');
    expect(getTemplate(store, template.id).lastUsedAt).toBeNull();
  });

  it('is undone without touching the other items', () => {
    const { listId } = seedList(store, { name: 'Trip', active: ['Passport'] });
    const itemIds = importTemplate(store, listId, seedTemplate(store, 'Travel', ['Passport']));
    addItems(store, listId, [{ title: 'Hat', recurrence: null }]);

    deleteItems(store, itemIds);

    expect(getTitles(store, listId)).toEqual(['Passport', 'Hat']);
  });
});

describe('creating a list from a template', () => {
  it("creates the list with the template's items", () => {
    const template = seedTemplate(store, 'Travel', ['Passport', 'Chargers']);

    const listId = createListFromTemplate(store, { name: 'Lisbon', color: 'teal' }, template.id);

    expect(getList(store, listId)).toMatchObject({ name: 'Lisbon', color: 'teal' });
    expect(getTitles(store, listId)).toEqual(['Passport', 'Chargers']);
  });

  it('creates an empty list when the template was deleted meanwhile', () => {
    const template = seedTemplate(store, 'Travel');
    deleteTemplate(store, template.id);

    const listId = createListFromTemplate(store, { name: 'Lisbon', color: null }, template.id);

    expect(getTitles(store, listId)).toEqual([]);
  });
});

describe('template order', () => {
  const getName = (templateId) => getTemplate(store, templateId).name;

  it('sorts by name without regard to case', () => {
    ['Travel', 'basics', 'Deep clean'].forEach((name) => seedTemplate(store, name));

    expect(getTemplateIdsByName(store).map(getName)).toEqual(['basics', 'Deep clean', 'Travel']);
  });

  it('sorts accented letters and numbers as people read them', () => {
    ['Week 10', 'Zoo', 'Week 2', 'Été'].forEach((name) => seedTemplate(store, name));

    expect(getTemplateIdsByName(store).map(getName)).toEqual(['Été', 'Week 2', 'Week 10', 'Zoo']);
  });

  it('puts the most recently used first and the unused last', () => {
    const { listId } = seedList(store, { name: 'Trip' });
    const [, clean, travel] = ['Basics', 'Clean', 'Travel'].map((name) =>
      seedTemplate(store, name),
    );
    importTemplate(store, listId, clean);
    clock.advance(MINUTE_MS);
    importTemplate(store, listId, travel);

    expect(getTemplateIdsByLastUse(store).map(getName)).toEqual(['Travel', 'Clean', 'Basics']);
  });
});
