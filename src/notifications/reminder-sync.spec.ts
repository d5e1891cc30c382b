import { createSharedList } from '../../test/create-shared-list';
import { completeItem } from '../db/items';
import { deleteList, updateList } from '../db/lists';
import { getReminder, updateReminder } from '../db/reminders';

let owner;
let member;
let listId;
let itemIds;

beforeEach(async () => {
  ({ owner, member, listId, itemIds } = await createSharedList({ itemTitles: ['Milk', 'Eggs'] }));
  for (const device of [owner, member]) {
    updateReminder(device.store, listId, { isEnabled: true, weekdays: [3] });
    await device.runtime.reminders.reconcile();
    expect(device.notifier.scheduled).toHaveLength(1);
  }
});

async function getScheduledAfterRun(device) {
  await device.runtime.reminders.reconcile();
  return device.notifier.scheduled;
}

describe('a background sync', () => {
  it('updates the text after another member’s completion and rename', async () => {
    completeItem(owner.store, itemIds[0]);
    updateList(owner.store, listId, { name: 'Market' });
    await owner.sync();

    await member.runtime.runBackgroundSync();

    expect(member.notifier.scheduled).toMatchObject([{ text: 'Market: 1 open item' }]);
  });

  it('reconciles while offline', async () => {
    member.isConnected.set(false);
    member.notifier.scheduled = [];

    await member.runtime.runBackgroundSync();

    expect(member.notifier.getScheduledWeekdays()).toEqual([3]);
  });

  it('keeps each member’s own schedule', async () => {
    updateReminder(owner.store, listId, { time: '19:00' });
    await owner.sync();

    await member.runtime.runBackgroundSync();

    expect(getReminder(member.store, listId)).toEqual({
      isEnabled: true,
      weekdays: [3],
      time: '08:00',
    });
  });
});

describe('the notifications are cancelled', () => {
  it('when the reminder is disabled', async () => {
    updateReminder(owner.store, listId, { isEnabled: false });

    expect(await getScheduledAfterRun(owner)).toEqual([]);
  });

  it('when the user deletes the list offline', async () => {
    owner.isConnected.set(false);

    deleteList(owner.store, listId);

    expect(await getScheduledAfterRun(owner)).toEqual([]);
  });

  it('when the owner deletes the list and the member syncs', async () => {
    deleteList(owner.store, listId);
    await owner.sync();

    await member.runtime.runBackgroundSync();

    expect(member.notifier.scheduled).toEqual([]);
  });

  it('when the member leaves', async () => {
    await member.runtime.sharing.leaveList(listId);

    expect(await getScheduledAfterRun(member)).toEqual([]);
  });

  it('when the member is removed and syncs', async () => {
    await owner.runtime.sharing.removeMember(listId, member.tokenStore.tokens.userId);

    await member.runtime.runBackgroundSync();

    expect(member.notifier.scheduled).toEqual([]);
  });

  it('when the account is deleted', async () => {
    await member.runtime.account.deleteAccount();

    expect(await getScheduledAfterRun(member)).toEqual([]);
  });
});
