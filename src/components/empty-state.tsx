import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { Text } from './text';

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message: string;
  /** The buttons below the message. */
  children?: ReactNode;
}

/** Centres itself in a scroll view whose content container has `flexGrow: 1`. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        {illustration}
      </View>
      <Text role="heading" aria-level={2} variant="headline" isCentered>
        {title}
      </Text>
      <Text color="onSurfaceVariant" isCentered style={styles.message}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: 310,
    paddingBottom: spacing.margin,
  },
  illustration: { alignItems: 'center', marginBottom: 24 },
  message: { marginTop: 6 },
  actions: { gap: spacing.controlGap, marginTop: 24 },
});
