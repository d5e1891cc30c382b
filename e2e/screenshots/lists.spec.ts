import {
  expect,
  getButton,
  getTextbox,
  goBack,
  joinList,
  openList,
  SAMPLE_SEED,
  selectListMenuAction,
  shareList,
  test,
  waitUntilSynced,
} from '../support';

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

test('lists', async ({ device, page, openDevice, capture }) => {
  await device.seed(SAMPLE_SEED);
  await openList(page, 'Weekly shop');
  await joinList((await openDevice()).page, await shareList(page));
  await selectListMenuAction(page, 'Reminders');
  await page.getByRole('switch', { name: 'Remind me' }).click();
  await goBack(page);
  await goBack(page);
  await expect(page.getByText('Shared · 2')).toBeVisible();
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
  await capture(page, 'list-new-failed', { prepare: () => getButton(page, 'Save').click() });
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
  await capture(page, 'lists-deleted');
});

test('recovery', async ({ device, page, pageErrors, capture }) => {
  await device.setDatabaseUnavailable(true);
  await device.launch();
  await capture(page, 'recovery');
  expect(pageErrors.splice(0)).toEqual([expect.stringMatching(/database/i)]);
});
