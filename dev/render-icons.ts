import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './chromium';
import { REPOSITORY_DIRECTORY } from './server-environment';

const ASSET_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'assets');
const BLUE_GRADIENT = 'linear-gradient(160deg, #3B7BF6, #174FC6)';
const DARK_GRADIENT = 'linear-gradient(160deg, #2A2E38, #111318)';

interface Icon {
  name: string;
  size: number;
  /** The mark's width as a fraction of `size`. */
  markScale: number;
  color: string;
  background?: string;
}

const ICONS: Icon[] = [
  { name: 'icon', size: 1024, markScale: 0.72, color: 'white', background: BLUE_GRADIENT },
  { name: 'icon-dark', size: 1024, markScale: 0.72, color: '#85B0FF', background: DARK_GRADIENT },
  // Android masks an adaptive icon; only the central circle of 61% is always visible.
  { name: 'adaptive-foreground', size: 1024, markScale: 0.48, color: 'white' },
  { name: 'notification-icon', size: 96, markScale: 0.96, color: 'white' },
  // Android crops a splash image to a circle.
  { name: 'splash-light', size: 1024, markScale: 0.8, color: '#1F5FE0' },
  { name: 'splash-dark', size: 1024, markScale: 0.8, color: '#85B0FF' },
];

/** Renders every PNG in assets/ from assets/mark.svg. */
async function renderIcons(): Promise<void> {
  const mark = readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();

  for (const { name, size, markScale, color, background = 'none' } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
      <body style="margin: 0; height: ${size}px; display: grid; place-items: center;
        color: ${color}; background: ${background}">
        <div style="display: grid; width: ${size * markScale}px">${mark}</div>
      </body>`);
    const outputPath = path.join(ASSET_DIRECTORY, `${name}.png`);
    await page.screenshot({ path: outputPath, omitBackground: background === 'none' });
  }
  await browser.close();
}

void renderIcons();
