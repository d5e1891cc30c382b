import { expect, type Locator, type Page } from '@playwright/test';

import { ALL_WEEKDAYS, getWeekdayName } from '../../src/domain/reminder';
import { getButton, goBack, openList, selectListMenuAction } from './flows';

export function getReminderSwitch(page: Page): Locator {
  return page.getByRole('switch', { name: 'Remind me' });
}

export function getTimeButton(page: Page): Locator {
  return page.getByRole('button', { name: /^Time,/ });
}

/** Goes from Lists to the list's Reminders screen, and turns the reminder on. */
export async function enableReminder(page: Page, listName: string): Promise<void> {
  await openList(page, listName);
  await selectListMenuAction(page, 'Reminders');
  await getReminderSwitch(page).click();
  await expect(getReminderSwitch(page)).toBeChecked();
}

/** Goes from the Reminders screen to Lists. */
export async function returnToLists(page: Page): Promise<void> {
  await goBack(page);
  await expect(getButton(page, 'List menu')).toBeVisible();
  await goBack(page);
}

export async function selectWeekdays(page: Page, weekdayNames: string[]): Promise<void> {
  await page.getByRole('radio', { name: 'Every day' }).click();
  for (const name of ALL_WEEKDAYS.map(getWeekdayName)) {
    await page.getByRole('checkbox', { name }).setChecked(weekdayNames.includes(name));
  }
}

export async function selectTime(page: Page, time: string): Promise<void> {
  await getTimeButton(page).click();
  await page.getByRole('textbox', { name: 'Time' }).fill(time);
  await getButton(page, 'Done').click();
}
