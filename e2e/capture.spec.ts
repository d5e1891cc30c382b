import type { Page } from '@playwright/test';

import { HOUR_MS, MINUTE_MS } from '../src/domain/time';
import {
  addItems,
  createList,
  expect,
  expectAccessible,
  expectActiveTitles,
  getButton,
  getItem,
  getTextbox,
  getVisibleText,
  goBack,
  openList,
  selectListMenuAction,
  test,
} from './support';

async function pasteText(page: Page, text: string) {
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  await getTextbox(page, 'Add an item').press('ControlOrMeta+v');
}

test.describe('in a new list', () => {
  test.beforeEach(({ page }) => createList(page, 'Weekly shop'));

  test('acceptance 4: a recurring item returns after its interval', async ({ device, page }) => {
    await addItems(page, ['Water plants']);
    await getButton(page, 'Edit Water plants').click();
    await page.getByRole('switch', { name: 'Repeat' }).click();
    await getTextbox(page, 'Interval').fill('2');
    await page.getByRole('radio', { name: 'Hours' }).click();
    await expectAccessible(page);
    await getButton(page, 'Save').click();
    await getItem(page, 'Water plants').click();
    await getButton(page, 'Done · 1').click();
    await expect(getVisibleText(page, 'Back in 2 h')).toBeVisible();

    await device.moveToBackground();
    await device.advanceClock(2 * HOUR_MS);
    await device.moveToForeground();

    await expectActiveTitles(page, ['Water plants']);
  });

  test('the countdown runs and the item returns while the list stays open', async ({
    device,
    page,
  }) => {
    await addItems(page, ['Stir the dough every hour']);
    await getItem(page, 'Stir the dough').click();

    await device.advanceClock(35 * MINUTE_MS);
    await expect(getVisibleText(page, 'Next back in 25 min')).toBeVisible();
    await device.advanceClock(25 * MINUTE_MS);

    await expectActiveTitles(page, ['Stir the dough']);
  });

  test('ten items typed without a pause keep their order and the focus', async ({ page }) => {
    const titles = Array.from({ length: 10 }, (_, index) => `Item ${index + 1}`);
    await expect(getTextbox(page, 'Add an item')).toBeFocused();

    await page.keyboard.type(`${titles.join('\n')}\n`);

    await expectActiveTitles(page, titles);
    await expect(getTextbox(page, 'Add an item')).toBeFocused();
    await expectAccessible(page);
  });

  test('confirming an input-method candidate adds nothing until the next Return', async ({
    page,
  }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Input.imeSetComposition', {
      text: 'ぎゅうにゅう',
      selectionStart: 6,
      selectionEnd: 6,
    });
    await session.send('Input.dispatchKeyEvent', {
      type: 'rawKeyDown',
      key: 'Enter',
      windowsVirtualKeyCode: 229,
    });
    await session.send('Input.insertText', { text: '牛乳' });
    await expect(getTextbox(page, 'Add an item')).toHaveValue('牛乳');
    await expectActiveTitles(page, []);

    await page.keyboard.press('Enter');

    await expectActiveTitles(page, ['牛乳']);
  });

  test('pasted lines are added, and undone, as one action', async ({ page }) => {
    await addItems(page, ['Tea']);

    await pasteText(page, '- [ ] Milk\r\n\r\n2. 6 eggs\r\n• Bread');
    await expectActiveTitles(page, ['Tea', 'Milk', '6 eggs', 'Bread']);
    await expectAccessible(page);
    await getButton(page, 'Undo').click();

    await expectActiveTitles(page, ['Tea']);
  });

  test('a list that was sent as text can be pasted into another', async ({ device, page }) => {
    await addItems(page, ['Milk', 'Water plants every 3 days']);
    await selectListMenuAction(page, 'Send as text');
    const [sentText] = await device.getSharedTexts();
    await goBack(page);
    await createList(page, 'Copy');

    await pasteText(page, sentText);

    await expectActiveTitles(page, ['Milk', 'Water plants']);
    await expect(getVisibleText(page, 'Every 3 days')).toBeVisible();
  });

  test('a Hebrew title reads right to left', async ({ page }) => {
    await addItems(page, ['לקנות חלב!']);

    await expect(getVisibleText(page, 'לקנות חלב!')).toHaveCSS('direction', 'rtl');
  });

  test('a title of 200 characters wraps and is fully visible', async ({ page }) => {
    const title = `${'word '.repeat(20)}${'x'.repeat(100)}`;

    await addItems(page, [title]);

    const text = getVisibleText(page, title);
    await expect(text).toBeInViewport({ ratio: 1 });
    expect(await text.evaluate((node) => node.scrollWidth - node.clientWidth)).toBe(0);
    expect(await text.evaluate((node) => node.scrollHeight - node.clientHeight)).toBe(0);
  });

  test('a completion survives a relaunch during its animation', async ({ device, page }) => {
    await addItems(page, ['Milk', 'Eggs']);

    await getItem(page, 'Milk').click();
    await device.launch();

    await openList(page, 'Weekly shop');
    await expectActiveTitles(page, ['Eggs']);
  });
});

test('every done item is reached by scrolling, and few are rendered', async ({ device, page }) => {
  const items = Array.from({ length: 250 }, (_, index) => ({
    title: `Box ${index + 1}`,
    doneHoursAgo: index + 1,
  }));
  await device.seed({ lists: [{ name: 'Moving house', items }] });
  await openList(page, 'Moving house');
  await getButton(page, 'Done · 250').click();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(getItem(page, 'Box 250')).toBeInViewport({ timeout: 500 });
  }).toPass();

  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
});

test('a new row scrolls into view in a long list, which stays virtualized', async ({
  device,
  page,
}) => {
  const items = Array.from({ length: 499 }, (_, index) => ({
    title: `Box ${index + 1}`,
    note: 'Fragile. '.repeat(index % 12),
  }));
  await device.seed({ lists: [{ name: 'Moving house', items }] });
  await openList(page, 'Moving house');

  await addItems(page, ['Bicycle']);

  await expect(getItem(page, 'Bicycle')).toBeInViewport({ ratio: 1 });
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);
});

test('a new row scrolls into view below rows that are far taller than the estimate', async ({
  device,
  page,
}) => {
  const items = Array.from({ length: 60 }, (_, index) => `Box ${index} ${'fragile '.repeat(23)}!`);
  await device.seed({ lists: [{ name: 'Moving house', items }] });
  await openList(page, 'Moving house');

  await addItems(page, ['Bicycle']);

  await expect(getItem(page, 'Bicycle')).toBeInViewport({ ratio: 1 });
});
