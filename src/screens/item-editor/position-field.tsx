import { StyleSheet, View } from 'react-native';

import { Divider } from '../../components/card';
import { IconButton } from '../../components/icon-button';
import { Row } from '../../components/row';
import { getActiveItemIds } from '../../db/item-queries';
import { getListTopic } from '../../db/topics';
import type { Item } from '../../domain/item';
import { useQuery } from '../../providers/use-query';
import { spacing } from '../../theme/metrics';

interface PositionFieldProps {
  item: Item;
  /** The chosen index among the active items, or null while it is unchanged. */
  index: number | null;
  onChange(index: number | null): void;
}

/** Reorders an active item without a drag. */
export function PositionField({ item, index, onChange }: PositionFieldProps) {
  const activeIds = useQuery(getListTopic(item.listId), getActiveItemIds, item.listId);
  const savedIndex = activeIds.indexOf(item.id);
  if (savedIndex === -1 || activeIds.length === 1) {
    return null;
  }
  const lastIndex = activeIds.length - 1;
  const shownIndex = Math.min(index ?? savedIndex, lastIndex);
  const moveTo = (newIndex: number) => onChange(newIndex === savedIndex ? null : newIndex);
  return (
    <>
      <Divider />
      <Row
        icon="swap-vertical"
        title="Position"
        subtitle={`${shownIndex + 1} of ${activeIds.length}`}
        trailing={
          <View style={styles.buttons}>
            <IconButton
              icon="arrow-up"
              label="Move up"
              color="onSurface"
              background="surfaceVariant"
              isDisabled={shownIndex === 0}
              onPress={() => moveTo(shownIndex - 1)}
            />
            <IconButton
              icon="arrow-down"
              label="Move down"
              color="onSurface"
              background="surfaceVariant"
              isDisabled={shownIndex === lastIndex}
              onPress={() => moveTo(shownIndex + 1)}
            />
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.controlGap, marginVertical: -2 },
});
