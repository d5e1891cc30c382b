import { createSharedList } from '../../test/create-shared-list';
import { createSecondDevice, createTestDevice } from '../../test/create-test-device';
import { createTitles, getTitles, seedList } from '../../test/list-factories';
import { getTemplateTitles, seedTemplate } from '../../test/template-factories';
import { deleteItems } from './items';
import {
  createTemplateItems,
  deleteTemplate,
  getTemplate,
  getTemplates,
  importTemplate,
  restoreTemplate,
  saveListAsTemplate,
  updateTemplate,
} from './templates';

/** Returns two synced devices of one user, who has the template "Travel". */
async function createDevicePair() {
  const phone = await createTestDevice();
  const template = seedTemplate(phone.store, 'Travel', ['Passport', 'Chargers']);
  await phone.sync();
  const tablet = await createSecondDevice(phone);
  return { phone, tablet, template };
}

async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.sync();
  }
}

function replaceLines({ store }, templateId, titles) {
  const newItems = titles.map((title) => ({ title, recurrence: null }));
  updateTemplate(store, templateId, { items: createTemplateItems(store, newItems) });
}

describe('an import into a shared list', () => {
  it('reaches another member in order after 300 lines were imported offline', async () => {
    const { owner, member, listId } = await createSharedList({ itemTitles: ['Milk'] });
    member.isConnected.set(false);
    importTemplate(member.store, listId, seedTemplate(member.store, 'Long', createTitles(300)));
    await member.sync();
    member.isConnected.set(true);

    await syncInOrder(member, owner);

    expect(getTitles(owner.store, listId)).toEqual(['Milk', ...createTitles(300)]);
  });

  it('is undone for the other member too', async () => {
    const { owner, member, listId } = await createSharedList({ itemTitles: ['Milk'] });
    const itemIds = importTemplate(owner.store, listId, seedTemplate(owner.store, 'Travel'));
    await syncInOrder(owner, member);

    deleteItems(owner.store, itemIds);
    await syncInOrder(owner, member);

    expect(getTitles(member.store, listId)).toEqual(['Milk']);
  });
});

describe("a template's privacy", () => {
  it("keeps a member's template of a shared list from its owner", async () => {
    const { owner, member, listId } = await createSharedList({ itemTitles: ['Milk'] });
    saveListAsTemplate(member.store, listId, 'Basics');

    await syncInOrder(member, owner);

    expect(getTemplates(member.store)).toMatchObject([{ name: 'Basics' }]);
    expect(getTemplates(owner.store)).toEqual([]);
  });

  it("ignores another user's edit of it", async () => {
    const { owner, member } = await createSharedList();
    const template = seedTemplate(owner.store, 'Travel');
    await owner.sync();

    updateTemplate(member.store, template.id, { name: 'Renamed' });
    await syncInOrder(member, owner);

    expect(getTemplate(owner.store, template.id).name).toBe('Travel');
  });
});

describe('one template on two devices', () => {
  it('arrives on the second device', async () => {
    const { tablet, template } = await createDevicePair();

    expect(getTemplates(tablet.store)).toEqual([template]);
  });

  it('keeps a rename from one and new lines from the other', async () => {
    const { phone, tablet, template } = await createDevicePair();
    updateTemplate(phone.store, template.id, { name: 'Holiday' });
    replaceLines(tablet, template.id, ['Tent']);

    await syncInOrder(phone, tablet, phone);

    const expectedTemplates = [{ name: 'Holiday', items: [{ title: 'Tent' }] }];
    expect(getTemplates(phone.store)).toMatchObject(expectedTemplates);
    expect(getTemplates(tablet.store)).toMatchObject(expectedTemplates);
  });

  it('ends with the lines that reached the server last', async () => {
    const { phone, tablet, template } = await createDevicePair();
    replaceLines(tablet, template.id, ['Tent']);
    replaceLines(phone, template.id, ['Skis']);

    await syncInOrder(phone, tablet, phone);

    expect(getTemplateTitles(phone.store, template.id)).toEqual(['Tent']);
    expect(getTemplateTitles(tablet.store, template.id)).toEqual(['Tent']);
  });

  it('lets a deletion win over a later edit', async () => {
    const { phone, tablet, template } = await createDevicePair();
    deleteTemplate(phone.store, template.id);
    replaceLines(tablet, template.id, ['Tent']);

    await syncInOrder(phone, tablet, phone);

    expect(getTemplates(phone.store)).toEqual([]);
    expect(getTemplates(tablet.store)).toEqual([]);
  });

  it('restores a deleted template on both', async () => {
    const { phone, tablet, template } = await createDevicePair();
    deleteTemplate(phone.store, template.id);
    await syncInOrder(phone, tablet);

    const restoredId = restoreTemplate(phone.store, template);
    await syncInOrder(phone, tablet);

    expect(getTemplateTitles(tablet.store, restoredId)).toEqual(['Passport', 'Chargers']);
  });

  it("keeps this device's last use when the other device edits it", async () => {
    const { phone, tablet, template } = await createDevicePair();
    importTemplate(phone.store, seedList(phone.store, { name: 'Lisbon' }).listId, template);
    const { lastUsedAt } = getTemplate(phone.store, template.id);
    updateTemplate(tablet.store, template.id, { name: 'Holiday' });

    await syncInOrder(tablet, phone);

    expect(getTemplate(phone.store, template.id)).toMatchObject({ name: 'Holiday', lastUsedAt });
  });
});
