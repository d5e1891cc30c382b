import { STORAGE_KEYS } from '../../dev/storage-keys';
import {
  expect,
  getButton,
  getVisibleText,
  openList,
  openTab,
  SAMPLE_SEED,
  selectListMenuAction,
  test,
} from '../support';
import {
  enableReminder,
  getTimeButton,
  returnToLists,
  selectTime,
  selectWeekdays,
} from '../support/reminder-flows';

test('reminder off, on and edited', async ({ device, page, capture }) => {
  await device.seed(SAMPLE_SEED);
  await openList(page, 'Weekly shop');
  await selectListMenuAction(page, 'Reminders');
  await capture(page, 'reminders-off', { hasLargeText: true });

  await page.getByRole('switch').click();
  await capture(page, 'reminders-every-day');

  await selectWeekdays(page, ['Monday', 'Wednesday']);
  await capture(page, 'reminders-on', { hasLargeText: true });

  await getTimeButton(page).click();
  await capture(page, 'reminders-time-picker');
  await getButton(page, 'Done').click();

  await selectWeekdays(page, ['Monday']);
  await page.getByRole('checkbox', { name: 'Monday' }).click();
  await capture(page, 'reminders-last-day', { toastText: 'Keep at least one day' });
});

test('reminder without permission', async ({ device, page, capture }) => {
  await device.seed(SAMPLE_SEED);
  await device.setNotificationPermission('denied');
  await enableReminder(page, 'Around the house');
  await page.getByRole('radio', { name: 'Weekends' }).click();
  await capture(page, 'reminders-denied', { hasLargeText: true });

  await returnToLists(page);
  await capture(page, 'reminders-denied-card');

  await openTab(page, 'Settings');
  const prepare = () => getButton(page, 'Open settings').scrollIntoViewIfNeeded();
  await capture(page, 'reminders-denied-settings', { prepare });
});

test('reminder after a dismissed permission prompt', async ({ device, page, capture }) => {
  await device.seed(SAMPLE_SEED);
  await device.setNotificationPermission('undetermined');
  await enableReminder(page, 'Weekly shop');
  await expect(getButton(page, 'Allow notifications')).toBeVisible();
  await capture(page, 'reminders-undetermined', { hasLargeText: true });
});

test('reminder that the system refuses', async ({ device, page, capture }) => {
  await device.seed(SAMPLE_SEED);
  // Invalid JSON makes the preview's notifier reject.
  await device.setStorageItem(STORAGE_KEYS.notifications, 'invalid');
  await enableReminder(page, 'Plants');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture(page, 'reminders-failed');
});

test('reminders beyond the capacity', async ({ device, page, capture }) => {
  const names = 'Shop Garden Pets Bills School Car Gym Meals Laundry Medicines'.split(' ');
  await device.seed({ lists: names.map((name) => ({ name, color: 'teal', items: ['Check'] })) });
  for (const name of names.slice(0, -1)) {
    await enableReminder(page, name);
    await returnToLists(page);
  }
  await enableReminder(page, 'Medicines');
  const prepare = () => getVisibleText(page, '64 of 70 reminders are set').scrollIntoViewIfNeeded();
  await capture(page, 'reminders-over-capacity', { prepare });
});

test('reminder on Android with a 12-hour clock and a long name', async ({
  openDevice,
  capture,
}) => {
  const name = 'Things to sort out before the grandparents arrive in March';
  const { page } = await openDevice({
    locale: 'en-US',
    seed: { lists: [{ name, color: 'pink', items: ['Make up the spare bed'] }] },
    storage: { [STORAGE_KEYS.exactAlarmSetting]: 'available' },
  });
  await enableReminder(page, name);
  await page.getByRole('radio', { name: 'Weekdays' }).click();
  await selectTime(page, '22:00');
  await capture(page, 'reminders-android');
});

test('reminders on the cards and in Settings', async ({ device, page, capture }) => {
  await device.seed(SAMPLE_SEED);
  await enableReminder(page, 'Weekly shop');
  await selectWeekdays(page, ['Saturday']);
  await returnToLists(page);
  await enableReminder(page, 'Plants');
  await selectWeekdays(page, ['Monday', 'Wednesday', 'Friday']);
  await selectTime(page, '18:30');
  await returnToLists(page);
  await capture(page, 'reminders-cards');

  await openTab(page, 'Settings');
  const prepare = () => page.getByRole('button', { name: /^Plants,/ }).scrollIntoViewIfNeeded();
  await capture(page, 'reminders-settings', { prepare, hasLargeText: true });
});
