import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type {
  ReorderableListDragEndEvent,
  ReorderableListReorderEvent,
} from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { tryWrite } from '../../components/try-write';
import { moveItemBelow } from '../../db/item-order';
import { useStore } from '../../providers/runtime-context';
import type { FreezeControls } from './use-frozen-value';

export const LONG_PRESS_DELAY_MS = 350;

/**
 * Returns the drag props of the reorderable list. The rows are frozen during a drag, so that a
 * pull cannot move them under the finger.
 */
export function useRowDrag(listId: string, rowIds: string[], freezeControls: FreezeControls) {
  const store = useStore();
  const [isDragging, setIsDragging] = useState(false);
  // It activates just after a row's long press, which leaves earlier movement to scroll and swipe.
  const [panGesture] = useState(() =>
    Gesture.Pan().activateAfterLongPress(LONG_PRESS_DELAY_MS + 20),
  );

  const startDrag = useCallback(() => {
    freezeControls.freeze();
    setIsDragging(true);
    void impactAsync(ImpactFeedbackStyle.Medium);
  }, [freezeControls]);

  const endDrag = useCallback(() => {
    freezeControls.unfreeze();
    setIsDragging(false);
  }, [freezeControls]);

  const onDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(startDrag);
  }, [startDrag]);

  const onDragEnd = useCallback(
    ({ from, to }: ReorderableListDragEndEvent) => {
      'worklet';
      // Otherwise `onReorder` follows, after the drop animation.
      if (from === to) {
        scheduleOnRN(endDrag);
      }
    },
    [endDrag],
  );

  const onReorder = useCallback(
    ({ from, to }: ReorderableListReorderEvent) => {
      const itemId = rowIds[from];
      if (itemId !== undefined) {
        const precedingIds = rowIds.filter((id) => id !== itemId).slice(0, to);
        tryWrite(() => moveItemBelow(store, listId, itemId, precedingIds));
      }
      endDrag();
    },
    [store, listId, rowIds, endDrag],
  );

  return { isDragging, dragProps: { panGesture, onDragStart, onDragEnd, onReorder } };
}
