import { AccessibilityInfo, type HostInstance } from 'react-native';

import { durationMs } from '../theme/metrics';

/** A screen reader cannot focus a view that is still off screen, or covered by a closing sheet. */
export const FOCUS_DELAY_MS = durationMs.long + 50;

/** Moves the screen reader's focus to `view`, unless it has been unmounted. */
export function moveScreenReaderFocus(view: HostInstance | null): void {
  if (view !== null) {
    AccessibilityInfo.sendAccessibilityEvent?.(view, 'focus');
  }
}
