import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { ReorderableListReorderEvent } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import type { DraftActions } from './use-draft-items';

/** In points. A vertical threshold leaves the horizontal back gesture to the navigator. */
const ACTIVATION_DISTANCE = 4;

/** In viewport heights. A dragged row must stay mounted while the list auto-scrolls. */
const WINDOW_SIZE = { idle: 3, dragging: 101 };

/** Returns the drag props of the reorderable list. */
export function useLineDrag(draft: DraftActions) {
  const [isDragging, setIsDragging] = useState(false);
  const [panGesture] = useState(() =>
    Gesture.Pan().activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]),
  );

  const startDrag = useCallback(() => {
    setIsDragging(true);
    void impactAsync(ImpactFeedbackStyle.Medium);
  }, []);

  const onDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(startDrag);
  }, [startDrag]);

  // A drop on another index ends in `onReorder`, after its animation.
  const onDragEnd = useCallback(({ from, to }: ReorderableListReorderEvent) => {
    'worklet';
    if (from === to) {
      scheduleOnRN(setIsDragging, false);
    }
  }, []);

  function onReorder({ from, to }: ReorderableListReorderEvent) {
    draft.moveItem(from, to);
    setIsDragging(false);
  }

  const windowSize = isDragging ? WINDOW_SIZE.dragging : WINDOW_SIZE.idle;
  return { panGesture, windowSize, onDragStart, onDragEnd, onReorder };
}
