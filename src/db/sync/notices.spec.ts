import { createSharedList } from '../../../test/create-shared-list';
import { createSecondDevice, createTestDevice } from '../../../test/create-test-device';
import { getTitles } from '../../../test/list-factories';
import { holdResponse, PULL } from '../../../test/network-helpers';
import { addItems, completeItem, deleteItem, updateItem } from '../items';
import { deleteList, getLists } from '../lists';
import { getProfile } from '../profile';
import { createTemplate, deleteTemplate, getTemplates, updateTemplate } from '../templates';
import { restoreLostText } from './lost-text';
import { getListRemovals, getLostTexts } from './notices';

async function createListWithDeletedItem() {
  const shared = await createSharedList({ itemTitles: ['Milk'] });
  deleteItem(shared.owner.store, shared.itemIds[0]);
  await shared.owner.sync();
  return { ...shared, itemId: shared.itemIds[0] };
}

describe('removed list', () => {
  it('drops the edits of a removed member, and names the list once', async () => {
    const { owner, member, listId } = await createSharedList();
    await owner.runtime.sharing.removeMember(listId, getProfile(member.store).userId);
    addItems(member.store, listId, [{ title: 'Milk', recurrence: null }]);

    await member.sync();
    await member.sync();
    await owner.sync();

    expect(getLists(member.store)).toEqual([]);
    expect(getListRemovals(member.store)).toMatchObject([
      { listName: 'Weekly shop', reason: 'accessEnded' },
    ]);
    expect(getTitles(owner.store, listId)).toEqual([]);
  });

  it('keeps the notice of a background sync until the next launch', async () => {
    const { owner, member, listId } = await createSharedList();
    deleteList(owner.store, listId);
    await owner.sync();

    await member.runtime.runBackgroundSync();
    await member.relaunch();

    expect(getListRemovals(member.store)).toHaveLength(1);
  });

  it('tells the owner only on their other device', async () => {
    const { owner, listId } = await createSharedList();
    const secondDevice = await createSecondDevice(owner);
    deleteList(owner.store, listId);

    await owner.sync();
    await secondDevice.sync();

    expect(getListRemovals(owner.store)).toEqual([]);
    expect(getListRemovals(secondDevice.store)).toMatchObject([{ reason: 'deletedElsewhere' }]);
  });
});

describe('lost text', () => {
  it('reports several edits of a deleted item once, with all the text', async () => {
    const { member, itemId } = await createListWithDeletedItem();
    updateItem(member.store, itemId, { title: 'Oat milk' });
    updateItem(member.store, itemId, { note: 'Two pints' });

    await member.sync();

    expect(getLostTexts(member.store)).toMatchObject([
      { wasDeleted: true, item: { title: 'Oat milk', note: 'Two pints' } },
    ]);
  });

  it('reports an edit when the tombstone arrives before the conflict', async () => {
    const { member, itemId } = await createListWithDeletedItem();

    await holdResponse(member, PULL).runDuringCycle(() =>
      updateItem(member.store, itemId, { note: 'Two pints' }),
    );
    await member.sync();

    expect(getLostTexts(member.store)).toMatchObject([{ item: { note: 'Two pints' } }]);
  });

  it('does not report the completion of a deleted item', async () => {
    const { member, itemId } = await createListWithDeletedItem();
    completeItem(member.store, itemId);

    await member.sync();

    expect(getLostTexts(member.store)).toEqual([]);
  });

  it('does not report an edit of an item that the user then deleted too', async () => {
    const { member, itemId } = await createListWithDeletedItem();
    updateItem(member.store, itemId, { title: 'Oat milk' });
    deleteItem(member.store, itemId);

    await member.sync();

    expect(getLostTexts(member.store)).toEqual([]);
  });

  it('restores an item for every member', async () => {
    const { owner, member, listId, itemId } = await createListWithDeletedItem();
    updateItem(member.store, itemId, { title: 'Oat milk' });
    await member.sync();

    restoreLostText(member.store, getLostTexts(member.store));
    await member.sync();
    await owner.sync();

    expect(getTitles(owner.store, listId)).toEqual(['Oat milk']);
    expect(getLostTexts(member.store)).toEqual([]);
  });

  it('restores a template that was deleted on another device', async () => {
    const device = await createTestDevice();
    const templateId = createTemplate(device.store, { name: 'Travel', items: [] });
    await device.sync();
    const secondDevice = await createSecondDevice(device);
    deleteTemplate(secondDevice.store, templateId);
    await secondDevice.sync();
    updateTemplate(device.store, templateId, { name: 'Camping' });
    await device.sync();

    restoreLostText(device.store, getLostTexts(device.store));

    expect(getTemplates(device.store)).toMatchObject([{ name: 'Camping' }]);
  });

  it('drops the notice of an item when its list is removed', async () => {
    const { owner, member, listId, itemId } = await createListWithDeletedItem();
    updateItem(member.store, itemId, { title: 'Oat milk' });
    await member.sync();
    deleteList(owner.store, listId);
    await owner.sync();

    await member.sync();

    expect(getLostTexts(member.store)).toEqual([]);
  });
});
