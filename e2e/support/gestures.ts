import { setTimeout as sleep } from 'node:timers/promises';

import type { Locator, Page } from '@playwright/test';

import { getDevToolsSession } from './screens';
import { waitUntilStable } from './stability';

const LONG_PRESS_MS = 900;
const MOVE_STEP_COUNT = 12;

export interface Touch {
  moveBy(deltaX: number, deltaY: number): Promise<void>;
  release(): Promise<void>;
}

/** Puts a finger on the centre of `target`. */
export async function startTouch(target: Locator): Promise<Touch> {
  const session = await getDevToolsSession(target.page());
  const point = await getCenter(target);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point] });

  return {
    async moveBy(deltaX, deltaY) {
      for (let step = 0; step < MOVE_STEP_COUNT; step++) {
        point.x += deltaX / MOVE_STEP_COUNT;
        point.y += deltaY / MOVE_STEP_COUNT;
        await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
        await waitForFrame(target.page());
      }
    },
    async release() {
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
      await waitUntilStable(target.page());
    },
  };
}

export async function startLongPress(target: Locator): Promise<Touch> {
  const touch = await startTouch(target);
  await sleep(LONG_PRESS_MS);
  await waitUntilStable(target.page());
  return touch;
}

/** Long-presses `source` and drops it on `destination`. */
export async function dragOnto(source: Locator, destination: Locator): Promise<void> {
  const distanceY = (await getCenter(destination)).y - (await getCenter(source)).y;
  const touch = await startLongPress(source);
  await touch.moveBy(0, distanceY);
  await touch.release();
}

export async function swipeLeft(target: Locator, distance = 120): Promise<void> {
  const touch = await startTouch(target);
  await touch.moveBy(-distance, 0);
  await touch.release();
}

async function getCenter(target: Locator): Promise<{ x: number; y: number }> {
  await target.scrollIntoViewIfNeeded();
  const box = await target.boundingBox();
  if (!box) {
    throw new Error(`${target} has no bounding box`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function waitForFrame(page: Page): Promise<void> {
  await page.evaluate(() => new Promise(requestAnimationFrame));
}
