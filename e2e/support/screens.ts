import type { CDPSession, Page } from '@playwright/test';

export interface Screen {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

export const REGULAR_SCREEN: Screen = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};

export const SMALL_SCREEN: Screen = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};

const sessions = new WeakMap<Page, CDPSession>();

/** Returns the page's one DevTools session; an override lasts as long as its session. */
export async function getDevToolsSession(page: Page): Promise<CDPSession> {
  const session = sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  return session;
}

export async function emulateScreen(page: Page, { viewport, insets }: Screen): Promise<void> {
  await page.setViewportSize(viewport);
  const session = await getDevToolsSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/**
 * Multiplies the size of the text that is on screen now, as a phone's text size setting does.
 * Icons keep their size. A `scale` of 1 restores the page.
 */
export async function emulateTextScale(page: Page, scale: number): Promise<void> {
  await page.evaluate((scale) => {
    document.getElementById('text-scale')?.remove();
    if (scale === 1) {
      return;
    }
    const textElements = document.querySelectorAll<HTMLElement>(
      '[dir="auto"], [dir="auto"] span, input, textarea',
    );
    const rules = [...textElements].flatMap((element, index) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = String(index);
      const factor = /material/i.test(fontFamily) ? 1 : scale;
      const scaledLineHeight =
        lineHeight === 'normal' ? 'normal' : `calc(${lineHeight} * ${factor})`;
      return `[data-text-index="${index}"] {
        font-size: calc(${fontSize} * ${factor}) !important;
        line-height: ${scaledLineHeight} !important;
      }`;
    });
    document.head.insertAdjacentHTML(
      'beforeend',
      `<style id="text-scale">${rules.join('')}</style>`,
    );
  }, scale);
}
