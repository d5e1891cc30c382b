import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 10;
const MAX_FRAME_COUNT = 120;

/** Waits until fonts are loaded and animations are over. An endless animation ends the wait too. */
export async function waitUntilStable(page: Page): Promise<void> {
  await page.evaluate(
    async ({ stableFrameCount, maxFrameCount }) => {
      await document.fonts.ready;
      let unchangedFrameCount = 0;
      const observer = new MutationObserver(() => (unchangedFrameCount = 0));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });

      for (
        let index = 0;
        index < maxFrameCount && unchangedFrameCount < stableFrameCount;
        index++
      ) {
        await new Promise(requestAnimationFrame);
        const isAnimating = document
          .getAnimations()
          .some(({ playState }) => playState === 'running');
        unchangedFrameCount = isAnimating ? 0 : unchangedFrameCount + 1;
      }
      observer.disconnect();
    },
    { stableFrameCount: STABLE_FRAME_COUNT, maxFrameCount: MAX_FRAME_COUNT },
  );
}
