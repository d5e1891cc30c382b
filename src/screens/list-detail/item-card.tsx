import { Pressable, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { CheckMark } from '../../components/check-mark';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import { LONG_PRESS_DELAY_MS } from '../../components/use-drag-reorder';
import type { Item } from '../../domain/item';
import { radius, size } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import type { RowActions } from './use-row-actions';

const DONE_ITEM_ACTIONS = [
  { name: 'edit', label: 'Edit' },
  { name: 'delete', label: 'Delete' },
];

const ACTIVE_ITEM_ACTIONS = [
  ...DONE_ITEM_ACTIONS,
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface ItemCardProps {
  item: Item;
  /** "Every week" or "Back in 3 h". */
  recurrenceText: string | null;
  actions: RowActions;
  /** The release of a swipe is also reported as a press, which is then ignored. */
  isSwiped: boolean;
  onDragStart(): void;
}

export function ItemCard({ item, recurrenceText, actions, isSwiped, onDragStart }: ItemCardProps) {
  const { colors } = useTheme();
  const isDone = item.doneAt !== null;
  const backgroundColor = isDone ? colors.background : colors.surface;

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    switch (nativeEvent.actionName) {
      case 'edit':
        return actions.editItem(item);
      case 'delete':
        return actions.deleteItem(item);
      case 'moveUp':
        return actions.moveItemBy(item, -1);
      case 'moveDown':
        return actions.moveItemBy(item, 1);
    }
  }

  return (
    <View>
      <Pressable
        role="checkbox"
        aria-label={item.title}
        aria-checked={isDone}
        accessibilityHint={[recurrenceText, item.note].filter(Boolean).join('. ')}
        accessibilityActions={isDone ? DONE_ITEM_ACTIONS : ACTIVE_ITEM_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={isSwiped ? undefined : () => actions.toggleItem(item)}
        onLongPress={isDone || isSwiped ? undefined : onDragStart}
        delayLongPress={LONG_PRESS_DELAY_MS}
        style={({ pressed }) => [
          styles.card,
          { borderColor: colors.outlineVariant },
          { backgroundColor: pressed && !isSwiped ? colors.surfaceVariant : backgroundColor },
        ]}
      >
        <CheckMark isChecked={isDone} />
        <View style={styles.text}>
          <Text
            variant="row"
            color={isDone ? 'onSurfaceVariant' : 'onSurface'}
            style={isDone && styles.doneTitle}
          >
            {item.title}
          </Text>
          {!isDone && item.note !== '' && (
            <Text variant="secondary" color="onSurfaceVariant" numberOfLines={2}>
              {item.note}
            </Text>
          )}
          {recurrenceText !== null && (
            <View style={styles.recurrence}>
              <Icon name="repeat" size={14} color="primary" />
              <Text variant="secondaryMedium" color="primary" style={styles.recurrenceText}>
                {recurrenceText}
              </Text>
            </View>
          )}
        </View>
      </Pressable>
      <IconButton
        icon="pencil-outline"
        iconSize={20}
        label={`Edit ${item.title}`}
        onPress={isSwiped ? undefined : () => actions.editItem(item)}
        style={styles.editButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: size.row,
    paddingStart: 14,
    paddingEnd: size.touchTarget + 4,
    paddingVertical: 9,
    borderWidth: size.border,
    borderRadius: radius.card,
  },
  text: { flex: 1, gap: 1 },
  doneTitle: { textDecorationLine: 'line-through' },
  recurrence: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  recurrenceText: { flexShrink: 1 },
  editButton: { position: 'absolute', end: 3, height: '100%' },
});
