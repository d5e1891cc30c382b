import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from '../../dev/server-environment';
import { findAccessibilityViolations } from './accessibility';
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

export interface CaptureOptions {
  /** Adds the variant with 200% text. */
  hasLargeText?: boolean;
  /** Runs before each variant, to bring back a state that does not last, such as a toast. */
  prepare?: () => Promise<unknown>;
}

/**
 * Writes `screenshots-output/<name>.<variant>.png` for each variant, and checks both colour schemes
 * with axe. The environment variable `VARIANTS` (comma-separated) selects other variants.
 */
export async function captureScene(
  page: Page,
  name: string,
  { hasLargeText = false, prepare }: CaptureOptions = {},
): Promise<void> {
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
}

function getVariantNames(hasLargeText: boolean): VariantName[] {
  if (process.env.VARIANTS) {
    const selectedNames = process.env.VARIANTS.split(',');
    return (Object.keys(VARIANTS) as VariantName[]).filter((name) => selectedNames.includes(name));
  }
  return hasLargeText ? [...DEFAULT_VARIANT_NAMES, 'large-text'] : DEFAULT_VARIANT_NAMES;
}
