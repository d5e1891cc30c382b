import {
  getButton,
  getTextbox,
  getVisibleText,
  joinList,
  openList,
  SAMPLE_SEED,
  shareList,
  test,
} from '../support';

test.beforeEach(async ({ device, page }) => {
  await device.seed(SAMPLE_SEED);
  await openList(page, 'Around the house');
});

test('a done recurring item', async ({ page, capture }) => {
  await getButton(page, 'Done · 3').click();
  await getButton(page, 'Edit Water plants').click();
  await capture(page, 'item-editor-recurring', { hasLargeText: true });
  await getTextbox(page, 'Interval').fill('2');
  await capture(page, 'item-editor-overdue');
});

test('an active item, and the list picker', async ({ page, capture }) => {
  await getButton(page, 'Edit Book the boiler service').click();
  await capture(page, 'item-editor');
  await getButton(page, 'List, Around the house').click();
  await capture(page, 'item-editor-move');
  await page.getByRole('radio', { name: 'Plants' }).click();
  await getButton(page, 'Save').click();
  await capture(page, 'item-editor-moved', { toastText: 'Moved' });
});

test('invalid fields, and the discard dialog', async ({ page, capture }) => {
  await getButton(page, 'Edit Take out the recycling').click();
  await getTextbox(page, 'Title').fill('');
  await getTextbox(page, 'Interval').fill('0');
  await capture(page, 'item-editor-errors');
  await getButton(page, 'Close').click();
  await capture(page, 'item-editor-discard');
});

test('deleted by another member', async ({ page, openDevice, capture }) => {
  const member = await openDevice();
  await joinList(member.page, await shareList(page));
  await getButton(page, 'Edit Return library books').click();
  await getButton(member.page, 'Edit Return library books').click();
  await getButton(member.page, 'Delete item').click();
  await getVisibleText(page, 'Someone deleted this item').waitFor();
  await capture(page, 'item-editor-deleted');
});
