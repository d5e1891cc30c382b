import { useEffect, useRef } from 'react';
import type { Text as NativeText } from 'react-native';

import { FOCUS_DELAY_MS, moveScreenReaderFocus } from './screen-reader-focus';
import { Text } from './text';

/** The heading of a sheet or dialog. It takes the screen reader's focus when it appears. */
export function OverlayTitle({ title, maxLineCount }: { title: string; maxLineCount?: number }) {
  const titleRef = useRef<NativeText>(null);

  useEffect(() => {
    const timer = setTimeout(() => moveScreenReaderFocus(titleRef.current), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Text
      ref={titleRef}
      accessible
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
