import { useEffect, useRef } from 'react';
import { AccessibilityInfo, type Text as NativeText } from 'react-native';

import { Text } from './text';

/** The heading of a sheet or dialog. It takes the screen reader's focus when it appears. */
export function OverlayTitle({ title, maxLineCount }: { title: string; maxLineCount?: number }) {
  const titleRef = useRef<NativeText>(null);

  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then((isEnabled) => {
      if (isEnabled && titleRef.current) {
        AccessibilityInfo.sendAccessibilityEvent?.(titleRef.current, 'focus');
      }
    });
  }, []);

  return (
    <Text
      ref={titleRef}
      role="heading"
      aria-level={2}
      variant="subhead"
      numberOfLines={maxLineCount}
      maxFontSizeMultiplier={1.5}
    >
      {title}
    </Text>
  );
}
