import { memo, useCallback, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { getItem } from '../../db/item-queries';
import type { Store } from '../../db/store';
import { getItemTopic } from '../../db/topics';
import { formatDuration } from '../../domain/format';
import type { Item } from '../../domain/item';
import { formatRecurrence } from '../../domain/recurrence-text';
import { useQuery } from '../../providers/use-query';
import { MAX_BAR_FONT_SCALE, radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { ItemCard } from './item-card';
import type { RowActions } from './use-row-actions';

const DELETE_BUTTON_WIDTH = 82;

interface DraggableItemRowProps {
  itemId: string;
  actions: RowActions;
}

/** The drag handler changes with the row's index, so it is read here, outside the memoized row. */
export const DraggableItemRow = memo(function DraggableItemRow(props: DraggableItemRowProps) {
  const drag = useReorderableDrag();
  const latestDrag = useRef(drag);
  useLayoutEffect(() => {
    latestDrag.current = drag;
  });
  const startDrag = useCallback(() => latestDrag.current(), []);
  return <ItemRow {...props} onDragStart={startDrag} />;
});

const ItemRow = memo(function ItemRow({
  itemId,
  actions,
  onDragStart,
}: DraggableItemRowProps & { onDragStart(): void }) {
  const row = useQuery(getItemTopic(itemId), getRowContent, itemId);
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  if (!row) {
    return null;
  }
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      // A closed row leaves a swipe to the right to the back gesture of iOS.
      dragOffsetFromLeftEdge={isSwiped ? undefined : Number.MAX_SAFE_INTEGER}
      renderRightActions={() => (
        <View style={styles.deleteSlot}>
          {isSwiped && <DeleteButton onPress={() => actions.deleteItem(row.item)} />}
        </View>
      )}
      onSwipeableOpenStartDrag={() => {
        actions.setOpenSwipeable(swipeable.current);
        setIsSwiped(true);
      }}
      onSwipeableClose={() => setIsSwiped(false)}
      childrenContainerStyle={styles.content}
    >
      <ItemCard {...row} actions={actions} isSwiped={isSwiped} onDragStart={onDragStart} />
    </Swipeable>
  );
});

/** The countdown is read as text, so that the row renders again only when that text changes. */
function getRowContent(store: Store, itemId: string) {
  const item = getItem(store, itemId);
  return item && { item, recurrenceText: getRecurrenceText(item, store.getTime()) };
}

function getRecurrenceText({ recurrence, reactivateAt }: Item, time: number): string | null {
  if (reactivateAt !== null) {
    return `Back in ${formatDuration(reactivateAt - time)}`;
  }
  return recurrence && formatRecurrence(recurrence);
}

function DeleteButton({ onPress }: { onPress(): void }) {
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress} style={[styles.deleteButton, { backgroundColor: colors.error }]}>
      <Icon name="trash-can-outline" size={20} color="onError" />
      <Text variant="captionMedium" color="onError" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        Delete
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin, paddingBottom: spacing.rowGap },
  // The row slides by this width. The button begins under the row's own margin.
  deleteSlot: { width: DELETE_BUTTON_WIDTH + spacing.rowGap },
  deleteButton: {
    position: 'absolute',
    top: 0,
    bottom: spacing.rowGap,
    end: spacing.margin,
    width: DELETE_BUTTON_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
