import { useCallback, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { tryWrite } from '../../components/try-write';
import { LONG_PRESS_DELAY_MS, useDragReorder, type Drag } from '../../components/use-drag-reorder';
import { moveItemBelow } from '../../db/item-order';
import { useStore } from '../../providers/runtime-context';
import type { FreezeControls } from './use-frozen-value';

/** After a row's long press, so that any earlier movement scrolls or swipes. */
const PAN_DELAY_MS = LONG_PRESS_DELAY_MS + 100;

/**
 * Returns the drag in progress and the drag props of the reorderable list. The rows are frozen
 * during a drag, so that a pull cannot move them under the finger.
 */
export function useRowDrag(listId: string, rowIds: string[], freezeControls: FreezeControls) {
  const store = useStore();
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS));

  const writeMove = useCallback(
    ({ from, to }: Drag) => {
      const itemId = rowIds[from];
      if (itemId !== undefined) {
        const precedingIds = rowIds.filter((id) => id !== itemId).slice(0, to);
        tryWrite(() => moveItemBelow(store, listId, itemId, precedingIds));
      }
    },
    [store, listId, rowIds],
  );

  const { drag, keyVersion, dragHandlers } = useDragReorder({
    onStart: freezeControls.freeze,
    onDrop: writeMove,
    onFinish: freezeControls.unfreeze,
  });
  const keyExtractor = useCallback((rowId: string) => `${rowId}:${keyVersion}`, [keyVersion]);
  return { drag, dragProps: { ...dragHandlers, panGesture, keyExtractor } };
}
