import type { Page } from '@playwright/test';

import {
  addItems,
  dragOnto,
  expect,
  expectAccessible,
  expectActiveTitles,
  getButton,
  getItem,
  joinList,
  openList,
  shareList,
  startLongPress,
  swipeLeft,
  test,
  waitUntilSynced,
} from './support';
import { getDevToolsSession } from './support/screens';

/** Auto-scroll needs a velocity, so these moves have timestamps that machine load cannot spread. */
async function moveTouchDown(page: Page, { fromY, toY }: { fromY: number; toY: number }) {
  const session = await getDevToolsSession(page);
  const startSeconds = Date.now() / 1000;
  for (let y = fromY; y <= toY; y += 5) {
    const timestamp = startSeconds + (y - fromY) / 500;
    const touchPoints = [{ x: 195, y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints, timestamp });
  }
}

test.describe('in a short list', () => {
  test.beforeEach(async ({ device, page }) => {
    const items = [
      'Milk',
      { title: 'Eggs', note: 'Large' },
      'Bread',
      'Tea',
      { title: 'Jam', doneHoursAgo: 1 },
    ];
    await device.seed({ lists: [{ name: 'Weekly shop', items }] });
    await openList(page, 'Weekly shop');
  });

  test('a drag reorders the items, and the order survives a relaunch', async ({ device, page }) => {
    await dragOnto(getItem(page, 'Milk'), getItem(page, 'Bread'));
    await expectActiveTitles(page, ['Eggs', 'Bread', 'Milk', 'Tea']);
    await dragOnto(getItem(page, 'Tea'), getItem(page, 'Eggs'));
    await expectActiveTitles(page, ['Tea', 'Eggs', 'Bread', 'Milk']);

    await device.launch();

    await openList(page, 'Weekly shop');
    await expectActiveTitles(page, ['Tea', 'Eggs', 'Bread', 'Milk']);
  });

  test('an item that is dropped in Done becomes the last active item', async ({ page }) => {
    await getButton(page, 'Done · 1').click();

    await dragOnto(getItem(page, 'Bread'), getItem(page, 'Jam'));

    await expectActiveTitles(page, ['Milk', 'Eggs', 'Tea', 'Bread']);
  });

  test('the last item returns to its position when it is dropped in Done', async ({ page }) => {
    await addItems(page, ['Rice']);
    await getButton(page, 'Done · 1').click();
    const expectedBox = await getItem(page, 'Rice').boundingBox();

    const touch = await startLongPress(getItem(page, 'Rice'));
    await touch.moveBy(0, 95);
    await touch.release();

    await expect.poll(() => getItem(page, 'Rice').boundingBox()).toEqual(expectedBox);
  });

  test('a long press without a move changes nothing', async ({ page }) => {
    await (await startLongPress(getItem(page, 'Eggs'))).release();

    await expectActiveTitles(page, ['Milk', 'Eggs', 'Bread', 'Tea']);
  });

  test('a pull during a drag moves no row, and the dropped order holds', async ({
    page,
    openDevice,
  }) => {
    const member = await openDevice();
    await joinList(member.page, await shareList(page));
    const touch = await startLongPress(getItem(page, 'Eggs'));
    await touch.moveBy(0, 65);
    const expectedBox = await getItem(page, 'Eggs').boundingBox();

    await getItem(member.page, 'Milk').click();
    await expect(getButton(page, 'Done · 2')).toBeVisible();
    expect(await getItem(page, 'Eggs').boundingBox()).toEqual(expectedBox);
    await touch.release();

    await expectActiveTitles(page, ['Bread', 'Eggs', 'Tea']);
    await waitUntilSynced(page);
    await expectActiveTitles(member.page, ['Bread', 'Eggs', 'Tea']);
  });

  test('a swipe offers Delete without completing the item', async ({ page }) => {
    await swipeLeft(getItem(page, 'Eggs'));

    await expect(getButton(page, 'Delete')).toBeVisible();
    await expect(getItem(page, 'Eggs')).not.toBeChecked();
    await expectAccessible(page);
  });

  test('Undo puts a deleted item back in its position', async ({ page }) => {
    await swipeLeft(getItem(page, 'Eggs'));
    await getButton(page, 'Delete').tap();
    await expectActiveTitles(page, ['Milk', 'Bread', 'Tea']);

    await getButton(page, 'Undo').tap();

    await expectActiveTitles(page, ['Milk', 'Eggs', 'Bread', 'Tea']);
  });

  test('swiping another row closes the first, which can be completed again', async ({ page }) => {
    await swipeLeft(getItem(page, 'Eggs'));
    await swipeLeft(getItem(page, 'Tea'));
    await expect(getButton(page, 'Delete')).toHaveCount(1);

    await getItem(page, 'Eggs').tap();

    await expectActiveTitles(page, ['Milk', 'Bread', 'Tea']);
  });

  test('a row can be completed after a swipe to the right', async ({ page }) => {
    await swipeLeft(getItem(page, 'Eggs'), -80);
    await expect(getItem(page, 'Eggs')).not.toBeChecked();

    await getItem(page, 'Eggs').tap();

    await expectActiveTitles(page, ['Milk', 'Bread', 'Tea']);
  });
});

test('dragging to the bottom edge scrolls the list', async ({ openDevice }) => {
  // The emulated clock would replace the timestamps of the touch events.
  const device = await openDevice({ hasRealClock: true });
  const { page } = device;
  const items = Array.from({ length: 40 }, (_, index) => `Box ${index + 1}`);
  await device.seed({ lists: [{ name: 'Moving house', items }] });
  await openList(page, 'Moving house');
  const touch = await startLongPress(getItem(page, 'Box 2'));

  await touch.moveBy(0, 500);
  await moveTouchDown(page, { fromY: 765, toY: 820 });
  await expect(getItem(page, 'Box 40')).toBeInViewport({ timeout: 30_000 });
  await expect(getItem(page, 'Box 2')).toBeInViewport();
  await touch.release();

  await expect(page.getByRole('checkbox').last()).toHaveAccessibleName('Box 2');
  await expect(getItem(page, 'Box 2')).toBeInViewport();
});
