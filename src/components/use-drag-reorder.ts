import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback, useEffect, useRef, useState } from 'react';
import { scheduleOnRN } from 'react-native-worklets';

export const LONG_PRESS_DELAY_MS = 350;

/** Well beyond the list's drop animation. */
const DROP_TIMEOUT_MS = 600;

/** By default the list fades the dragged row, which then looks disabled. It is still enlarged. */
const CELL_ANIMATIONS = { opacity: 1 };

export interface Drag {
  from: number;
  to: number;
}

interface DragHandlers {
  onStart?(): void;
  /** Called when the finger lifts, while the row still animates to its index. */
  onDrop?(drag: Drag): void;
  /** Called once per drag, when the list's data may change again. */
  onFinish(drag: Drag): void;
}

/**
 * Returns the drag in progress and the drag handlers of a ReorderableList. Include `keyVersion` in
 * each row's key: when a row is released exactly on its target, the list omits `onReorder` and
 * leaves its cells translated, and new keys reset them.
 */
export function useDragReorder({ onStart, onDrop, onFinish }: DragHandlers) {
  const [drag, setDrag] = useState<Drag | null>(null);
  const [keyVersion, setKeyVersion] = useState(0);
  const isFinished = useRef(true);
  const dropTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(dropTimer.current), []);

  const startDrag = useCallback(
    ({ index }: { index: number }) => {
      isFinished.current = false;
      onStart?.();
      setDrag({ from: index, to: index });
      void impactAsync(ImpactFeedbackStyle.Medium);
    },
    [onStart],
  );

  const updateDrag = useCallback(({ index }: { index: number }) => {
    setDrag((current) => current && { from: current.from, to: index });
  }, []);

  const finishDrag = useCallback(
    (finishedDrag: Drag) => {
      clearTimeout(dropTimer.current);
      if (!isFinished.current) {
        isFinished.current = true;
        onFinish(finishedDrag);
        setDrag(null);
      }
    },
    [onFinish],
  );

  const dropRow = useCallback(
    (droppedDrag: Drag) => {
      if (droppedDrag.from === droppedDrag.to) {
        return finishDrag(droppedDrag);
      }
      onDrop?.(droppedDrag);
      dropTimer.current = setTimeout(() => {
        setKeyVersion((version) => version + 1);
        finishDrag(droppedDrag);
      }, DROP_TIMEOUT_MS);
    },
    [onDrop, finishDrag],
  );

  const dragHandlers = {
    onDragStart: useWorkletHandler(startDrag),
    onIndexChange: useWorkletHandler(updateDrag),
    onDragEnd: useWorkletHandler(dropRow),
    onReorder: finishDrag,
    cellAnimations: CELL_ANIMATIONS,
  };
  return { drag, keyVersion, dragHandlers };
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
