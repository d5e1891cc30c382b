import type { Page } from '@playwright/test';

import type { Screen } from './screens';

const ELEMENT_ID = 'system-bars';

const STATUS_ICONS = `
  <svg width="50" height="13" viewBox="0 0 50 13" fill="currentColor">
    <rect y="8" width="3" height="4" rx="1"/><rect x="4.7" y="6" width="3" height="6" rx="1"/>
    <rect x="9.4" y="3.5" width="3" height="8.5" rx="1"/><rect x="14.1" y="1" width="3" height="11" rx="1"/>
    <rect x="25.5" y="1" width="21" height="11" rx="3.2" fill="none" stroke="currentColor" opacity=".5"/>
    <rect x="27.2" y="2.7" width="17.6" height="7.6" rx="1.8"/><rect x="47.6" y="4.5" width="1.5" height="4" rx=".7" opacity=".5"/>
  </svg>`;

/** Draws a status bar and a home indicator, so that a screenshot shows what they would cover. */
export async function showSystemBars(page: Page, { insets }: Screen, color: string): Promise<void> {
  const homeIndicator = `<div style="position: absolute; bottom: 8px; left: calc(50% - 67px);
    width: 134px; height: 5px; border-radius: 3px; background: currentColor"></div>`;
  const html = `
    <div id="${ELEMENT_ID}" style="position: fixed; inset: 0; z-index: 99999; color: ${color}">
      <div style="display: flex; align-items: center; justify-content: space-between;
        height: ${insets.top}px; padding: 0 28px; font: 15px Inter_600SemiBold, sans-serif">
        9:41 ${STATUS_ICONS}
      </div>
      ${insets.bottom > 0 ? homeIndicator : ''}
    </div>`;
  await page.evaluate((html) => document.body.insertAdjacentHTML('beforeend', html), html);
}

export async function hideSystemBars(page: Page): Promise<void> {
  await page.evaluate((elementId) => document.getElementById(elementId)?.remove(), ELEMENT_ID);
}
