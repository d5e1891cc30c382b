import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { tryWrite } from '../../components/try-write';
import { moveItemBelow } from '../../db/item-order';
import { useStore } from '../../providers/runtime-context';
import type { FreezeControls } from './use-frozen-value';

export const LONG_PRESS_DELAY_MS = 350;
/** After a row's long press, so that any earlier movement scrolls or swipes. */
const PAN_DELAY_MS = LONG_PRESS_DELAY_MS + 100;
/** Well beyond the list's drop animation. */
const DROP_TIMEOUT_MS = 600;

interface Drag {
  from: number;
  to: number;
}

/**
 * Returns the drag in progress and the drag props of the reorderable list. The rows are frozen
 * during a drag, so that a pull cannot move them under the finger.
 */
export function useRowDrag(listId: string, rowIds: string[], freezeControls: FreezeControls) {
  const store = useStore();
  const [drag, setDrag] = useState<Drag | null>(null);
  const [keyVersion, setKeyVersion] = useState(0);
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(PAN_DELAY_MS));
  const dropTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(dropTimer.current), []);

  const startDrag = useCallback(
    ({ index }: { index: number }) => {
      freezeControls.freeze();
      setDrag({ from: index, to: index });
      void impactAsync(ImpactFeedbackStyle.Medium);
    },
    [freezeControls],
  );

  const updateDrag = useCallback(({ index }: { index: number }) => {
    setDrag((current) => current && { from: current.from, to: index });
  }, []);

  const finishDrag = useCallback(() => {
    clearTimeout(dropTimer.current);
    freezeControls.unfreeze();
    setDrag(null);
  }, [freezeControls]);

  const dropRow = useCallback(
    ({ from, to }: Drag) => {
      const itemId = rowIds[from];
      if (from === to || itemId === undefined) {
        return finishDrag();
      }
      const precedingIds = rowIds.filter((id) => id !== itemId).slice(0, to);
      tryWrite(() => moveItemBelow(store, listId, itemId, precedingIds));
      // When a row is released exactly on its target, the list omits `onReorder` and leaves its
      // cells translated. New keys reset them.
      dropTimer.current = setTimeout(() => {
        setKeyVersion((version) => version + 1);
        finishDrag();
      }, DROP_TIMEOUT_MS);
    },
    [store, listId, rowIds, finishDrag],
  );

  const dragProps = {
    panGesture,
    keyExtractor: useCallback((rowId: string) => `${rowId}:${keyVersion}`, [keyVersion]),
    onDragStart: useWorkletHandler(startDrag),
    onIndexChange: useWorkletHandler(updateDrag),
    onDragEnd: useWorkletHandler(dropRow),
    onReorder: finishDrag,
  };
  return { drag, dragProps };
}

/** The list calls its drag handlers on the UI thread. */
function useWorkletHandler<Event>(handleEvent: (event: Event) => void) {
  return useCallback(
    (event: Event) => {
      'worklet';
      scheduleOnRN(handleEvent, event);
    },
    [handleEvent],
  );
}
