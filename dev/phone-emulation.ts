const LONG_PRESS_MS = 400;

const PHONE_STYLES = `
  input:focus, textarea:focus { outline: none; }
  textarea { field-sizing: content; resize: none; }
  * { -webkit-tap-highlight-color: transparent; scrollbar-width: none; }
`;

/** Removes the browser behaviour that a phone app does not have. */
export function emulatePhone(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = PHONE_STYLES;
  document.head.append(styleElement);

  preventScrollAfterLongPress();
}

/** Chromium cancels a drag when the finger moves, to scroll instead, unless that is prevented. */
function preventScrollAfterLongPress(): void {
  let touchStartTime = 0;
  let isLongPress: boolean | undefined;

  function handleTouchStart(event: TouchEvent) {
    touchStartTime = event.timeStamp;
    isLongPress = undefined;
  }

  function handleTouchMove(event: TouchEvent) {
    isLongPress ??= event.timeStamp - touchStartTime >= LONG_PRESS_MS;
    if (isLongPress && event.cancelable) {
      event.preventDefault();
    }
  }

  document.addEventListener('touchstart', handleTouchStart, { capture: true });
  document.addEventListener('touchmove', handleTouchMove, { capture: true, passive: false });
}
