import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { IconButton } from './icon-button';
import { Row } from './row';

interface PositionRowProps {
  index: number;
  itemCount: number;
  onMove(offset: -1 | 1): void;
}

/** A row of a card that reorders an item without a drag. */
export function PositionRow({ index, itemCount, onMove }: PositionRowProps) {
  return (
    <Row
      icon="swap-vertical"
      title="Position"
      subtitle={`${index + 1} of ${itemCount}`}
      trailing={
        <View style={styles.buttons}>
          <IconButton
            icon="arrow-up"
            label="Move up"
            color="onSurface"
            background="surfaceVariant"
            isDisabled={index === 0}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="arrow-down"
            label="Move down"
            color="onSurface"
            background="surfaceVariant"
            isDisabled={index === itemCount - 1}
            onPress={() => onMove(1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.controlGap, marginVertical: -2 },
});
