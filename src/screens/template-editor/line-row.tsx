import { memo } from 'react';
import { Pressable, StyleSheet, type AccessibilityActionEvent } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Card } from '../../components/card';
import { Chip } from '../../components/chip';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { LONG_PRESS_DELAY_MS } from '../../components/use-drag-reorder';
import { formatInterval, formatRecurrence } from '../../domain/recurrence-text';
import type { TemplateItem } from '../../domain/template';
import { size, spacing } from '../../theme/metrics';
import type { LineActions } from './use-line-actions';

/** Without a delay, a quick tap could start a drag after the finger has lifted. */
const HANDLE_DELAY_MS = 80;

const ACCESSIBILITY_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface LineRowProps extends LineActions {
  item: TemplateItem;
  onEdit(itemId: string): void;
}

export const LineRow = memo(function LineRow({ item, onEdit, moveLine, removeLine }: LineRowProps) {
  const startDrag = useReorderableDrag();
  const { title, recurrence } = item;

  function runAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    moveLine(item, nativeEvent.actionName === 'moveUp' ? -1 : 1);
  }

  return (
    <Card style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        testID="drag-handle"
        delayLongPress={HANDLE_DELAY_MS}
        onLongPress={startDrag}
        style={styles.handle}
      >
        <Icon name="drag-horizontal-variant" size={20} />
      </Pressable>
      <Touchable
        aria-label={recurrence ? `Edit ${title}, ${formatRecurrence(recurrence)}` : `Edit ${title}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={runAccessibilityAction}
        onPress={() => onEdit(item.id)}
        delayLongPress={LONG_PRESS_DELAY_MS}
        onLongPress={startDrag}
        style={styles.content}
      >
        <Text variant="row" style={styles.title}>
          {title}
        </Text>
        {recurrence && <Chip icon="repeat" tone="accent" label={formatInterval(recurrence)} />}
      </Touchable>
      <IconButton
        icon="close"
        label={`Remove ${title}`}
        iconSize={20}
        onPress={() => removeLine(item)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.rowGap },
  handle: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', width: 48 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.controlGap,
    rowGap: 4,
    minHeight: size.row - 2 * size.border,
    paddingVertical: 10,
  },
  // With `flexShrink`, Yoga would give the title a basis of zero and never wrap the chip.
  title: { flexGrow: 1, maxWidth: '100%' },
});
