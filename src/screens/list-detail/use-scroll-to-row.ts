import { useCallback, useEffect, useRef, useState } from 'react';
import type { FlatList } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The time in which rows near the target are measured, and the scroll position is corrected. */
const SETTLE_DURATION_MS = 600;
/** A longer jump is not animated, because the list would render the rows that it passes. */
const MAX_ANIMATED_INDEX = 30;

/** Scrolls to a row as soon as it is among `rowIds`. */
export function useScrollToRow(rowIds: string[]) {
  const listRef = useRef<FlatList<string>>(null);
  const [target, setTarget] = useState<{ rowId: string } | null>(null);
  const correctionTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const isMotionReduced = useReducedMotion();
  const index = target ? rowIds.indexOf(target.rowId) : -1;

  const scrollToTarget = useCallback(() => {
    if (target && index !== -1) {
      const animated = !isMotionReduced && index <= MAX_ANIMATED_INDEX;
      // After an interrupted render the list can lack this row, and `scrollToIndex` would throw.
      listRef.current?.scrollToItem({ item: target.rowId, viewPosition: 0.8, animated });
    }
  }, [target, index, isMotionReduced]);

  useEffect(() => {
    scrollToTarget();
    return () => clearTimeout(correctionTimer.current);
  }, [scrollToTarget]);

  // The content can report its new size before the rows report theirs, which the offset needs.
  const correctScroll = useCallback(() => {
    clearTimeout(correctionTimer.current);
    correctionTimer.current = setTimeout(scrollToTarget);
  }, [scrollToTarget]);

  useEffect(() => {
    const timer = index === -1 ? undefined : setTimeout(() => setTarget(null), SETTLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [target, index]);

  return { listRef, scrollToRow: (rowId: string) => setTarget({ rowId }), correctScroll };
}
