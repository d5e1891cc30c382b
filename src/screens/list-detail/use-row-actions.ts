import { useNavigation } from '@react-navigation/native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useMemo, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import {
  completeWithUndo,
  deleteWithUndo,
  reopenWithUndo,
} from '../../components/capture/undoable-actions';
import { tryWrite } from '../../components/try-write';
import { moveItem } from '../../db/item-order';
import { getActiveItemIds } from '../../db/item-queries';
import type { Item } from '../../domain/item';
import { useStore } from '../../providers/runtime-context';
import { durationMs } from '../../theme/metrics';
import type { FreezeControls } from './use-frozen-value';

export interface RowActions {
  toggleItem(item: Item): void;
  editItem(item: Item): void;
  deleteItem(item: Item): void;
  moveItemBy(item: Item, offset: number): void;
  /** Closes the row that was swiped open before this one. */
  setOpenSwipeable(swipeable: SwipeableMethods | null): void;
}

/** The result keeps its identity, so that passing it to the rows does not render them again. */
export function useRowActions(listId: string, freezeControls: FreezeControls): RowActions {
  const store = useStore();
  const navigation = useNavigation();
  const openSwipeable = useRef<SwipeableMethods | null>(null);

  return useMemo(
    () => ({
      toggleItem(item) {
        // The write is immediate. Only the row's move waits, so that the filled checkbox is seen.
        freezeControls.freeze(durationMs.long);
        const isWritten =
          item.doneAt === null
            ? completeWithUndo(store, item)
            : reopenWithUndo(store, listId, [item]);
        if (isWritten) {
          void impactAsync(ImpactFeedbackStyle.Light);
        }
      },
      editItem: (item) => navigation.navigate('ItemEditor', { itemId: item.id, listId }),
      deleteItem: (item) => deleteWithUndo(store, listId, [item]),
      moveItemBy(item, offset) {
        const activeIds = getActiveItemIds(store, listId);
        const index = activeIds.indexOf(item.id) + offset;
        const isInRange = index >= 0 && index < activeIds.length;
        if (isInRange && tryWrite(() => moveItem(store, item.id, index))) {
          AccessibilityInfo.announceForAccessibility(
            `Position ${index + 1} of ${activeIds.length}`,
          );
        }
      },
      setOpenSwipeable(swipeable) {
        if (openSwipeable.current !== swipeable) {
          openSwipeable.current?.close();
        }
        openSwipeable.current = swipeable;
      },
    }),
    [store, navigation, listId, freezeControls],
  );
}
