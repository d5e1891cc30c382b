import path from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from '../../dev/server-environment';
import { findAccessibilityViolations } from './accessibility';
import { startTouch } from './gestures';
import { emulateScreen, emulateTextScale, REGULAR_SCREEN, SMALL_SCREEN } from './screens';
import { waitUntilStable } from './stability';
import { hideSystemBars, showSystemBars } from './system-bars';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots-output');

const VARIANTS = {
  light: { screen: REGULAR_SCREEN, colorScheme: 'light', textScale: 1 },
  dark: { screen: REGULAR_SCREEN, colorScheme: 'dark', textScale: 1 },
  'small-dark': { screen: SMALL_SCREEN, colorScheme: 'dark', textScale: 1 },
  'small-light': { screen: SMALL_SCREEN, colorScheme: 'light', textScale: 1 },
  'large-text': { screen: REGULAR_SCREEN, colorScheme: 'light', textScale: 2 },
} as const;

type VariantName = keyof typeof VARIANTS;

const DEFAULT_VARIANT_NAMES: VariantName[] = ['light', 'dark', 'small-dark', 'small-light'];

/** Inside the toast's padding, where a press selects no text. */
const TOAST_PRESS_POSITION = { x: 12, y: 8 };
const TOAST_SWIPE_DISTANCE = 66;

export interface CaptureOptions {
  /** Adds the variant with 200% text. */
  hasLargeText?: boolean;
  /** The text of a toast, which is then kept on screen for all variants and dismissed afterwards. */
  toastText?: string | RegExp;
  /** Runs before each variant, for example to scroll an element into view. */
  prepare?: () => Promise<unknown>;
}

/**
 * Writes `screenshots-output/<name>.<variant>.png` for each variant, and checks both colour schemes
 * with axe. The environment variable `VARIANTS` (comma-separated) selects other variants.
 */
export async function captureScene(
  page: Page,
  name: string,
  { hasLargeText = false, toastText, prepare }: CaptureOptions = {},
): Promise<void> {
  const toast = toastText ? await holdToast(page, toastText) : null;
  for (const variantName of getVariantNames(hasLargeText)) {
    const { screen, colorScheme, textScale } = VARIANTS[variantName];
    await emulateScreen(page, screen);
    await page.emulateMedia({ colorScheme });
    await prepare?.();
    await emulateTextScale(page, textScale);
    await waitUntilStable(page);

    await showSystemBars(page, screen, colorScheme === 'dark' ? 'white' : 'black');
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${variantName}.png`) });
    await hideSystemBars(page);

    if (variantName === 'light' || variantName === 'dark') {
      const violations = await findAccessibilityViolations(page);
      expect.soft(violations, `Accessibility of ${name}.${variantName}`).toEqual([]);
    }
    await emulateTextScale(page, 1);
  }
  await emulateScreen(page, REGULAR_SCREEN);
  await page.emulateMedia({ colorScheme: 'light' });
  if (toast) {
    await dismissHeldToast(toast);
  }
}

/** Presses the toast without releasing it, which blocks its timeout. */
async function holdToast(page: Page, text: string | RegExp): Promise<Locator> {
  const toast = page.getByRole('alert').filter({ hasText: text });
  await toast.waitFor();
  await waitUntilStable(page);
  await toast.hover({ position: TOAST_PRESS_POSITION });
  await page.mouse.down();
  return toast;
}

/** Swipes the toast down. It fails if the toast disappeared during the capture. */
async function dismissHeldToast(toast: Locator): Promise<void> {
  await expect(toast).toBeVisible();
  await toast.page().mouse.up();
  const touch = await startTouch(toast);
  await touch.moveBy(0, TOAST_SWIPE_DISTANCE);
  await touch.release();
  await expect(toast).toBeHidden();
}

function getVariantNames(hasLargeText: boolean): VariantName[] {
  if (process.env.VARIANTS) {
    const selectedNames = process.env.VARIANTS.split(',');
    return (Object.keys(VARIANTS) as VariantName[]).filter((name) => selectedNames.includes(name));
  }
  return hasLargeText ? [...DEFAULT_VARIANT_NAMES, 'large-text'] : DEFAULT_VARIANT_NAMES;
}
