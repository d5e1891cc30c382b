import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { deleteWithUndo } from '../../components/capture/undoable-actions';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import {
  getDoneItemCount,
  getDoneItems,
  getNextReactivationTime,
  hasClearableItems,
} from '../../db/item-queries';
import type { Store } from '../../db/store';
import { getListTopic } from '../../db/topics';
import { formatDuration } from '../../domain/format';
import { useStore } from '../../providers/runtime-context';
import { useQuery } from '../../providers/use-query';
import { size, spacing } from '../../theme/metrics';

interface DoneHeaderProps {
  listId: string;
  isExpanded: boolean;
  onToggle(): void;
}

export const DoneHeader = memo(function DoneHeader({
  listId,
  isExpanded,
  onToggle,
}: DoneHeaderProps) {
  const doneCount = useQuery(getListTopic(listId), getDoneItemCount, listId);
  const label = `Done · ${doneCount}`;
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={label}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={[styles.target, styles.toggle]}
      >
        <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} size={20} />
        <Text variant="detailStrong" color="onSurfaceVariant">
          {label}
        </Text>
      </Touchable>
      {isExpanded ? <ClearDoneButton listId={listId} /> : <NextReactivation listId={listId} />}
    </View>
  );
});

function ClearDoneButton({ listId }: { listId: string }) {
  const store = useStore();
  const canClear = useQuery(getListTopic(listId), hasClearableItems, listId);

  function clearDoneItems() {
    const items = getDoneItems(store, listId).filter((item) => item.recurrence === null);
    deleteWithUndo(store, listId, items);
  }

  return (
    canClear && (
      <Touchable onPress={clearDoneItems} style={styles.target}>
        <Text variant="detailMedium" color="primary">
          Clear done
        </Text>
      </Touchable>
    )
  );
}

function NextReactivation({ listId }: { listId: string }) {
  const countdown = useQuery(getListTopic(listId), getNextCountdown, listId);
  return (
    countdown !== null && (
      <View style={styles.target}>
        <Icon name="repeat" size={14} />
        <Text variant="secondary" color="onSurfaceVariant">
          {`Next back in ${countdown}`}
        </Text>
      </View>
    )
  );
}

function getNextCountdown(store: Store, listId: string): string | null {
  const reactivateAt = getNextReactivationTime(store, listId);
  return reactivateAt === null ? null : formatDuration(reactivateAt - store.getTime());
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.margin },
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: size.touchTarget,
    paddingHorizontal: 4,
  },
  toggle: { flexGrow: 1 },
});
