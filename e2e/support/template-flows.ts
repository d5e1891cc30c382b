import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, openTab } from './flows';

export function buildTitles(titleCount: number): string[] {
  return Array.from({ length: titleCount }, (_, index) => `Line ${index + 1}`);
}

/** Matches a button whose name starts with `prefix` and continues after a comma. */
export function getSummaryButton(scope: Page | Locator, prefix: string): Locator {
  return scope.getByRole('button', { name: new RegExp(`^${prefix},`) });
}

export async function openTemplateSheet(page: Page, name: string): Promise<void> {
  await openTab(page, 'Templates');
  await getSummaryButton(page, name).click();
}

export async function openTemplateEditor(page: Page, name: string): Promise<void> {
  await openTemplateSheet(page, name);
  await getButton(page, 'Edit').click();
  await expect(page.getByRole('heading', { name: 'Edit template' })).toBeVisible();
}

/** Expects exactly these lines in the template editor, in this order. */
export async function expectLineTitles(page: Page, expectedTitles: string[]): Promise<void> {
  const removeButtons = page.getByRole('button', { name: /^Remove / });
  await expect
    .poll(() => removeButtons.evaluateAll((buttons) => buttons.map((button) => button.ariaLabel)))
    .toEqual(expectedTitles.map((title) => `Remove ${title}`));
}
