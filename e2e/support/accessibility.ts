import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { waitUntilStable } from './stability';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// These rules concern the keyboard and the HTML document, which the phone app does not have.
const BROWSER_ONLY_RULES = ['document-title', 'scrollable-region-focusable', 'aria-hidden-focus'];

/** Returns one line for each element that violates a WCAG AA rule. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // Legacy mode does not open a second page, which would take the focus.
    .setLegacyMode()
    .withTags(WCAG_AA_TAGS)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}

export async function expectAccessible(page: Page): Promise<void> {
  await waitUntilStable(page);
  expect(await findAccessibilityViolations(page)).toEqual([]);
}
