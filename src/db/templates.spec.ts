import { createTestStore } from '../../test/create-test-store';
import { createTitles, getTitles, seedList } from '../../test/list-factories';
import { getTemplateTitles, seedTemplate } from '../../test/template-factories';
import { getItems } from './item-queries';
import { addItems, completeItem, deleteItem, updateItem } from './items';
import { outbox } from './schema';
import {
  createListFromTemplate,
  deleteTemplate,
  duplicateTemplate,
  findTemplateByName,
  getTemplate,
  getTemplates,
  importTemplate,
  replaceTemplateFromList,
  restoreTemplate,
  saveListAsTemplate,
  updateTemplate,
} from './templates';

let store;

beforeEach(async () => {
  store = await createTestStore();
});

describe('saving a list as a template', () => {
  it('copies the title and recurrence, and nothing else', () => {
    const recurrence = { value: 2, unit: 'weeks' };
    const { listId } = seedList(store, { name: 'House' });
    addItems(store, listId, [{ title: 'Sheets', recurrence }]);
    updateItem(store, getItems(store, listId)[0].id, { note: 'The blue ones' });

    const templateId = saveListAsTemplate(store, listId, 'Chores');

    expect(getTemplate(store, templateId).items).toEqual([
      { id: expect.any(String), title: 'Sheets', recurrence },
    ]);
  });

  it('keeps active and done items in position order, and leaves out deleted ones', () => {
    const { listId } = seedList(store, {
      name: 'Trip',
      active: ['Passport', 'Hat', 'Chargers', 'Tickets'],
    });
    const [passport, hat, , tickets] = getItems(store, listId);
    completeItem(store, passport.id);
    deleteItem(store, hat.id);
    updateItem(store, tickets.id, { position: 0 });

    const templateId = saveListAsTemplate(store, listId, 'Travel');

    expect(getTemplateTitles(store, templateId)).toEqual(['Tickets', 'Passport', 'Chargers']);
  });

  it('accepts 300 items', () => {
    const { listId } = seedList(store, { name: 'Long', active: createTitles(300) });

    const templateId = saveListAsTemplate(store, listId, 'Long');

    expect(getTemplateTitles(store, templateId)).toEqual(createTitles(300));
  });

  it('refuses 301 items and states the count', () => {
    const { listId } = seedList(store, { name: 'Long', active: createTitles(301) });

    expect(() => saveListAsTemplate(store, listId, 'Long')).toThrow('would have 301');
    expect(getTemplates(store)).toEqual([]);
  });

  it('refuses the 201st template', () => {
    createTitles(200).forEach((name) => seedTemplate(store, name));
    const { listId } = seedList(store, { name: 'Trip', active: ['Passport'] });

    expect(() => saveListAsTemplate(store, listId, 'Travel')).toThrow('200 templates');
  });
});

describe('replacing a template', () => {
  it('finds the existing name in any case', () => {
    const template = seedTemplate(store, 'Travel');

    expect(findTemplateByName(store, 'travel')).toEqual(template);
  });

  it('replaces the items of the same template', () => {
    const template = seedTemplate(store, 'Travel', ['Passport']);
    const { listId } = seedList(store, { name: 'Trip', active: ['Tent', 'Stove'] });

    replaceTemplateFromList(store, template.id, listId);

    expect(getTemplateTitles(store, template.id)).toEqual(['Tent', 'Stove']);
  });

  it('keeps the old items when the list is over the limit', () => {
    const template = seedTemplate(store, 'Travel', ['Passport']);
    const { listId } = seedList(store, { name: 'Long', active: createTitles(301) });

    expect(() => replaceTemplateFromList(store, template.id, listId)).toThrow('would have 301');
    expect(getTemplateTitles(store, template.id)).toEqual(['Passport']);
  });
});

describe('editing a template', () => {
  it('queues the name and the items as separate changes', () => {
    const { id } = seedTemplate(store, 'Travel');
    const items = [{ id: store.createId(), title: 'Tent', recurrence: null }];

    updateTemplate(store, id, { name: 'Camping', items });

    const [, ...updates] = store.database.select().from(outbox).all();
    expect(updates.map((entry) => entry.change.payload)).toEqual([{ name: 'Camping' }, { items }]);
  });

  it('leaves a list made from it unchanged', () => {
    const { id } = seedTemplate(store, 'Travel', ['Passport']);
    const listId = createListFromTemplate(store, { name: 'Lisbon', color: null }, id);

    updateTemplate(store, id, { items: [] });

    expect(getTitles(store, listId)).toEqual(['Passport']);
  });
});

describe('duplicating a template', () => {
  it('copies the items under a numbered name', () => {
    const template = seedTemplate(store, 'Travel', ['Passport', 'Hat']);

    duplicateTemplate(store, template);

    const copy = findTemplateByName(store, 'Travel (2)');
    expect(getTemplateTitles(store, copy.id)).toEqual(['Passport', 'Hat']);
  });

  it('gives the copied items new ids', () => {
    const template = seedTemplate(store, 'Travel', ['Passport']);

    duplicateTemplate(store, template);

    expect(findTemplateByName(store, 'Travel (2)').items[0].id).not.toBe(template.items[0].id);
  });
});

describe('deleting a template', () => {
  it('leaves a list made from it unchanged', () => {
    const { id } = seedTemplate(store, 'Travel', ['Passport']);
    const listId = createListFromTemplate(store, { name: 'Lisbon', color: null }, id);

    deleteTemplate(store, id);

    expect(getTitles(store, listId)).toEqual(['Passport']);
  });

  it('is undone by a copy under a new id that keeps the last use', () => {
    const { id, items } = seedTemplate(store, 'Travel', ['Passport']);
    importTemplate(store, seedList(store, { name: 'Lisbon' }).listId, { id, items });
    const deleted = getTemplate(store, id);
    deleteTemplate(store, id);

    const restoredId = restoreTemplate(store, deleted);

    expect(restoredId).not.toBe(id);
    expect(getTemplates(store)).toMatchObject([
      { name: 'Travel', items: [{ title: 'Passport' }], lastUsedAt: store.getTime() },
    ]);
  });
});
