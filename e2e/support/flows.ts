import { expect, type Locator, type Page } from '@playwright/test';

import { swipeLeft } from './gestures';

const INVITE_CODE_PATTERN = /\b[A-HJ-NP-Z2-9]{6}\b/;

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export function getItem(page: Page, title: string): Locator {
  return page.getByRole('checkbox', { name: title, exact: true });
}

/** Matches only on the current screen; the screens below it stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Goes from Lists to the new list. */
export async function createList(page: Page, name: string): Promise<void> {
  await getButton(page, 'New list').click();
  await getTextbox(page, 'List name').fill(name);
  await getButton(page, 'Save').click();
  await expect(getTextbox(page, 'Add an item')).toBeVisible();
}

/** Goes from Lists to the list. */
export async function openList(page: Page, name: string): Promise<void> {
  await getVisibleText(page, name).first().click();
  await expect(getTextbox(page, 'Add an item')).toBeVisible();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function goBack(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
}

export async function addItems(page: Page, titles: string[]): Promise<void> {
  const quickAddField = getTextbox(page, 'Add an item');
  for (const title of titles) {
    await quickAddField.fill(title);
    await quickAddField.press('Enter');
    await expect(quickAddField).toHaveValue('');
  }
}

export async function editItem(page: Page, title: string, fieldName: string, text: string) {
  await getButton(page, `Edit ${title}`).click();
  await getTextbox(page, fieldName).fill(text);
  await getButton(page, 'Save').click();
}

export async function deleteItem(page: Page, title: string) {
  await swipeLeft(getItem(page, title));
  await getVisibleText(page, 'Delete').first().click();
}

/** Expects exactly these active items in the open list, in this order. */
export async function expectActiveTitles(page: Page, expectedTitles: string[]): Promise<void> {
  const activeItems = page.getByRole('checkbox', { checked: false });
  await expect
    .poll(() => activeItems.evaluateAll((items) => items.map((item) => item.ariaLabel)))
    .toEqual(expectedTitles);
}

export async function selectListMenuAction(page: Page, actionName: string): Promise<void> {
  await getButton(page, 'List menu').click();
  await getButton(page, actionName).click();
}

/** Creates an invite code for the open list, and returns to the list. */
export async function shareList(page: Page): Promise<string> {
  await selectListMenuAction(page, 'Share');
  await getButton(page, 'Copy code').click();
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(readClipboard).toMatch(INVITE_CODE_PATTERN);
  const code = await readClipboard();
  await goBack(page);
  return code;
}

/** Goes from Lists to Join with code, and submits `code`. */
export async function submitInviteCode(page: Page, code: string): Promise<void> {
  await getButton(page, 'Join with code').first().click();
  await getTextbox(page, 'Invite code').fill(code);
  await getButton(page, 'Join').click();
}

/** Goes from Lists to the joined list. */
export async function joinList(page: Page, code: string): Promise<void> {
  await submitInviteCode(page, code);
  await expect(getTextbox(page, 'Add an item')).toBeVisible();
}

/** Waits until the device has an account and the server has answered all of its changes. */
export async function waitUntilSynced(page: Page): Promise<void> {
  await expect.poll(() => page.evaluate(() => window.isSynced())).toBe(true);
}
