import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import type { IconName } from './icon';
import { Text } from './text';
import { Tile } from './tile';

interface CompactEmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
}

/** An empty state that is short enough for a sheet, or for the space above the keyboard. */
export function CompactEmptyState({ icon, title, message }: CompactEmptyStateProps) {
  return (
    <View style={styles.container}>
      <Tile icon={icon} size={64} />
      <Text variant="title" isCentered style={styles.title}>
        {title}
      </Text>
      <Text variant="detail" color="onSurfaceVariant" isCentered>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 4, padding: spacing.margin },
  title: { marginTop: spacing.controlGap },
});
