import { useCallback, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { useDragReorder, type Drag } from '../../components/use-drag-reorder';
import type { TemplateItem } from '../../domain/template';
import type { DraftActions } from './use-draft-items';

/** In points. A vertical threshold leaves the horizontal back gesture to the navigator. */
const ACTIVATION_DISTANCE = 10;

/** In viewport heights. A dragged row must stay mounted while the list auto-scrolls. */
const WINDOW_SIZE = { idle: 3, dragging: 101 };

/** Returns the drag props of the reorderable list. */
export function useLineDrag(draft: DraftActions) {
  const [panGesture] = useState(() =>
    Gesture.Pan().activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE]),
  );
  const { drag, keyVersion, dragHandlers } = useDragReorder({
    // Counting the start as an edit stops a pull from replacing the rows under the finger.
    onStart: draft.beginEditing,
    onFinish: useCallback(({ from, to }: Drag) => draft.moveItem(from, to), [draft]),
  });
  return {
    ...dragHandlers,
    panGesture,
    keyExtractor: useCallback((item: TemplateItem) => `${item.id}:${keyVersion}`, [keyVersion]),
    windowSize: drag ? WINDOW_SIZE.dragging : WINDOW_SIZE.idle,
  };
}
