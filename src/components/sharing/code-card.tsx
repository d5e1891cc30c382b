import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { Card } from '../card';
import { Text } from '../text';

interface CodeCardProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** The card that introduces a code to read or to enter. */
export function CodeCard({ title, message, children }: CodeCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.introduction}>
        <Text role="heading" aria-level={2} variant="title" isCentered>
          {title}
        </Text>
        <Text variant="detail" color="onSurfaceVariant" isCentered>
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.margin, paddingHorizontal: spacing.margin, paddingVertical: 24 },
  introduction: { gap: 3, marginBottom: 4 },
});
