import {
  addItems,
  createList,
  expect,
  expectAccessible,
  expectActiveTitles,
  getButton,
  getTextbox,
  getVisibleText,
  goBack,
  joinList,
  openList,
  SAMPLE_SEED,
  selectListMenuAction,
  shareList,
  startTouch,
  test,
} from './support';

test('acceptance 1: a new user creates a list and adds three items without signing up', async ({
  page,
}) => {
  await expect(getVisibleText(page, 'No lists yet')).toBeVisible();

  await createList(page, 'Weekly shop');
  await addItems(page, ['Milk', 'Eggs', 'Bread']);

  await expectActiveTitles(page, ['Milk', 'Eggs', 'Bread']);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getVisibleText(page, /sign (up|in)/i)).toHaveCount(0);
});

test('going back from a new list shows its card on Lists', async ({ page }) => {
  await createList(page, 'Weekly shop');
  await addItems(page, ['Milk']);

  await goBack(page);

  await expect(page.getByRole('button', { name: /Weekly shop/ })).toContainText('1 open item');
});

test('Return in the name field saves the list', async ({ page }) => {
  await getButton(page, 'New list').click();
  await expect(getTextbox(page, 'List name')).toBeFocused();

  await page.keyboard.type('Weekly shop');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Weekly shop' })).toBeVisible();
});

test('a name of only emoji reaches a second device, whose tile shows a whole emoji', async ({
  openDevice,
}) => {
  const owner = await openDevice();
  const member = await openDevice();
  await createList(owner.page, '👨‍👩‍👧‍👦🛒');

  await joinList(member.page, await shareList(owner.page));
  await goBack(member.page);

  await expect(getVisibleText(member.page, '👨‍👩‍👧‍👦🛒')).toBeVisible();
  await expect(getVisibleText(member.page, '👨‍👩‍👧‍👦')).toBeVisible();
});

test('a deleted list stays deleted after a relaunch', async ({ device, page }) => {
  await createList(page, 'Weekly shop');
  await selectListMenuAction(page, 'Edit list');
  await getButton(page, 'Delete list').click();
  await getButton(page, 'Delete').click();
  await expect(getVisibleText(page, 'No lists yet')).toBeVisible();

  await device.launch();

  await expect(getVisibleText(page, 'No lists yet')).toBeVisible();
});

test('dragging a sheet down closes it', async ({ page }) => {
  await createList(page, 'Weekly shop');
  await getButton(page, 'List menu').click();
  await expectAccessible(page);

  const touch = await startTouch(page.getByRole('dialog').getByRole('heading'));
  await touch.moveBy(0, 150);
  await touch.release();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a tap on the backdrop closes a sheet', async ({ page }) => {
  await createList(page, 'Weekly shop');
  await getButton(page, 'List menu').click();

  await getButton(page, 'Dismiss').tap({ position: { x: 100, y: 100 } });

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a toast closes by itself', async ({ device, page }) => {
  await device.seed(SAMPLE_SEED);
  await openList(page, 'Weekly shop');
  await page.getByRole('checkbox', { name: 'Lemons' }).click();
  await expect(page.getByRole('alert')).toBeVisible();

  await device.advanceClock(7000);

  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('Lists is accessible, empty and filled', async ({ device, page }) => {
  await expectAccessible(page);

  await device.seed(SAMPLE_SEED);

  await expectAccessible(page);
});

test('New list is accessible while it shows an error', async ({ page }) => {
  await getButton(page, 'New list').click();

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('Give the list a name');
  await expectAccessible(page);
});

test('the lists are intact after the database failed to open', async ({
  device,
  page,
  pageErrors,
}) => {
  await createList(page, 'Weekly shop');
  await device.setDatabaseUnavailable(true);
  await device.launch();
  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
  await device.setDatabaseUnavailable(false);

  await getButton(page, 'Try again').click();

  await expect(getVisibleText(page, 'Weekly shop')).toBeVisible();
  expect(pageErrors.splice(0)).toEqual([expect.stringMatching(/database/i)]);
});
