import { STORAGE_KEYS } from '../dev/storage-keys';
import {
  expect,
  expectAccessible,
  expectActiveTitles,
  getButton,
  getItem,
  getVisibleText,
  goBack,
  openTab,
  selectListMenuAction,
  test,
} from './support';
import {
  enableReminder,
  getReminderSwitch,
  returnToLists,
  selectTime,
  selectWeekdays,
} from './support/reminder-flows';
import { emulateScreen, emulateTextScale, REGULAR_SCREEN, SMALL_SCREEN } from './support/screens';

const SEED = { lists: [{ name: 'Weekly shop', items: ['Milk', 'Eggs'] }] };

test.beforeEach(({ device }) => device.seed(SEED));

test('acceptance 9: Monday and Wednesday at 08:00 schedule two notifications', async ({
  device,
  page,
}) => {
  await enableReminder(page, 'Weekly shop');

  await selectWeekdays(page, ['Monday', 'Wednesday']);
  await selectTime(page, '08:00');

  await expect
    .poll(() => device.getNotifications())
    .toMatchObject([
      { weekday: 1, time: '08:00', text: 'Weekly shop: 2 open items' },
      { weekday: 3, time: '08:00', text: 'Weekly shop: 2 open items' },
    ]);
  await expectAccessible(page);
});

test('acceptance 9: a denied permission shows the banner and schedules nothing', async ({
  device,
  page,
}) => {
  await device.setNotificationPermission('denied');
  await enableReminder(page, 'Weekly shop');

  await selectWeekdays(page, ['Monday', 'Wednesday']);

  await expect(page.getByRole('alert')).toContainText('Notifications are off');
  expect(await device.getNotifications()).toEqual([]);
  await expectAccessible(page);
});

test('returning from the settings with permission schedules without another tap', async ({
  device,
  page,
}) => {
  await device.setNotificationPermission('denied');
  await enableReminder(page, 'Weekly shop');
  await getButton(page, 'Open settings').click();
  await device.moveToBackground();

  await device.setNotificationPermission('granted');
  await device.moveToForeground();

  await expect.poll(() => device.getNotifications()).toHaveLength(7);
  await expect(getVisibleText(page, 'Notifications are off')).toBeHidden();
});

test('an offline completion updates the count', async ({ device, page }) => {
  await device.goOffline();
  await enableReminder(page, 'Weekly shop');
  await selectWeekdays(page, ['Saturday']);
  await goBack(page);

  await getItem(page, 'Milk').click();

  await expect
    .poll(() => device.getNotifications())
    .toMatchObject([{ text: 'Weekly shop: 1 open item' }]);
});

test('deleting the list cancels its notifications', async ({ device, page }) => {
  await enableReminder(page, 'Weekly shop');
  await expect.poll(() => device.getNotifications()).toHaveLength(7);
  await goBack(page);

  await selectListMenuAction(page, 'Edit list');
  await getButton(page, 'Delete list').click();
  await page
    .getByRole('button', { name: /^Delete/ })
    .last()
    .click();

  await expect.poll(() => device.getNotifications()).toEqual([]);
});

test('the list card shows the reminder after a relaunch', async ({ device, page }) => {
  await enableReminder(page, 'Weekly shop');
  await selectWeekdays(page, ['Monday', 'Wednesday']);

  await device.launch();

  await expect(page.getByRole('button', { name: /Weekly shop/ })).toContainText('Mon, Wed');
});

test('Settings lists the reminder and opens it', async ({ page }) => {
  await enableReminder(page, 'Weekly shop');
  await page.getByRole('radio', { name: 'Weekends' }).click();
  await selectTime(page, '17:30');
  await returnToLists(page);

  await openTab(page, 'Settings');
  await getButton(page, 'Weekly shop, Weekends at 17:30').click();

  await expect(getReminderSwitch(page)).toBeChecked();
});

test('a notification tap opens its list on a cold start', async ({ device, page }) => {
  await enableReminder(page, 'Weekly shop');
  await expect.poll(() => device.getNotifications()).toHaveLength(7);
  const [{ listId }] = await device.getNotifications();

  await device.setStorageItem(STORAGE_KEYS.tappedListId, listId);
  await device.launch();

  await expectActiveTitles(page, ['Milk', 'Eggs']);
});

for (const screen of [REGULAR_SCREEN, SMALL_SCREEN]) {
  const { width } = screen.viewport;

  test(`weekday chips are at least 44 points at a width of ${width}`, async ({ page }) => {
    await emulateScreen(page, screen);
    await enableReminder(page, 'Weekly shop');

    const chipSizes = await page
      .getByRole('checkbox')
      .evaluateAll((chips) => chips.map((chip) => Math.min(chip.offsetWidth, chip.offsetHeight)));

    expect(chipSizes).toHaveLength(7);
    expect(Math.min(...chipSizes)).toBeGreaterThanOrEqual(44);
  });

  test(`weekday chips form two rows at 200% text and a width of ${width}`, async ({ page }) => {
    await emulateScreen(page, screen);
    await enableReminder(page, 'Weekly shop');

    await emulateTextScale(page, 2);

    const chipTops = await page
      .getByRole('checkbox')
      .evaluateAll((chips) => chips.map((chip) => chip.getBoundingClientRect().top));
    expect(new Set(chipTops).size).toBe(2);
  });

  test(`nothing is clipped at 200% text and a width of ${width}`, async ({ device, page }) => {
    await device.setNotificationPermission('denied');
    await emulateScreen(page, screen);
    await enableReminder(page, 'Weekly shop');
    await expect(getButton(page, 'Open settings')).toBeVisible();

    await emulateTextScale(page, 2);

    const texts = page.getByRole('main').locator('[dir="auto"]').filter({ visible: true });
    expect(await texts.evaluateAll(findClippedTexts)).toEqual([]);
  });
}

/** Runs in the page. Returns the texts that are truncated or extend beyond an ancestor's sides. */
function findClippedTexts(elements) {
  function isClipped(element) {
    const { left, right } = element.getBoundingClientRect();
    for (
      let parent = element.parentElement;
      parent.role !== 'main';
      parent = parent.parentElement
    ) {
      const bounds = parent.getBoundingClientRect();
      if (bounds.width > 0 && (left < bounds.left - 1 || right > bounds.right + 1)) {
        return true;
      }
    }
    return element.scrollWidth > element.clientWidth + 1;
  }
  return elements.filter(isClipped).map((element) => element.textContent);
}
