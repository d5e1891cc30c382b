import {
  expect,
  getButton,
  getTextbox,
  openList,
  SAMPLE_SEED,
  selectListMenuAction,
  test,
  waitUntilSynced,
} from '../support';
import { enableReminder, returnToLists, selectWeekdays } from '../support/reminder-flows';
import { addMembers } from './add-members';

const UNUSUAL_NAMES_SEED = {
  lists: [
    { name: 'Everything we still have to buy before Grandma’s 90th party', color: 'pink' },
    { name: '👨‍👩‍👧‍👦🏖️', color: 'teal', items: ['Towels'] },
    { name: 'קניות לשבת', color: 'amber', items: ['חלה', 'יין'] },
    { name: 'Donaudampfschifffahrtsgesellschaftskapitän', color: 'red' },
    ...SAMPLE_SEED.lists,
  ],
};

test('first launch', async ({ page, capture }) => {
  await capture(page, 'lists-empty', { hasLargeText: true });
});

test('lists', async ({ device, page, server, capture }) => {
  await device.seed(SAMPLE_SEED);
  await addMembers(page, server.url, 'Weekly shop', 1);
  await addMembers(page, server.url, 'Around the house', 2);
  await enableReminder(page, 'Weekly shop');
  await selectWeekdays(page, ['Saturday']);
  await returnToLists(page);
  await expect(page.getByText('Shared · 3')).toBeVisible();
  await waitUntilSynced(page);
  await capture(page, 'lists', { hasLargeText: true });
});

test('lists offline, with unusual names', async ({ device, page, capture }) => {
  await device.goOffline();
  await device.seed(UNUSUAL_NAMES_SEED);
  await capture(page, 'lists-offline');
});

test('new list', async ({ device, page, capture }) => {
  await device.seed(SAMPLE_SEED);
  await getButton(page, 'New list').click();
  await capture(page, 'list-new', { hasLargeText: true });

  await getTextbox(page, 'List name').fill(
    'Everything we still have to buy before Grandma’s ninetieth birthday',
  );
  await capture(page, 'list-new-too-long');

  await getButton(page, 'Close').click();
  await capture(page, 'list-new-discard');
});

test('new list with full storage', async ({ device, page, pageErrors, capture }) => {
  await waitUntilSynced(page);
  await getButton(page, 'New list').click();
  await getTextbox(page, 'List name').fill('Camping');
  await device.setStorageFull(true);
  await getButton(page, 'Save').click();
  await capture(page, 'list-new-failed', { toastText: 'Couldn’t save' });
  expect(pageErrors.splice(0)).toContainEqual(expect.stringContaining('A local write failed'));
});

test('edit and delete a list', async ({ device, page, capture }) => {
  await device.seed(SAMPLE_SEED);
  await openList(page, 'Lisbon packing');
  await selectListMenuAction(page, 'Edit list');
  await capture(page, 'list-edit');

  await getButton(page, 'Delete list').click();
  await capture(page, 'list-delete', { hasLargeText: true });

  await getButton(page, 'Delete').click();
  await capture(page, 'lists-deleted', { toastText: 'Deleted' });
});

test('recovery', async ({ device, page, pageErrors, capture }) => {
  await device.setDatabaseUnavailable(true);
  await device.launch();
  await capture(page, 'recovery');
  expect(pageErrors.splice(0)).toEqual([expect.stringMatching(/database/i)]);
});
