import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '../../components/banner';
import { Text } from '../../components/text';
import { spacing } from '../../theme/metrics';

/** `hasError` is set once the user has tried to save the empty draft. */
export function NoLines({ hasError }: { hasError: boolean }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {hasError && (
        <Banner tone="error" icon="alert-circle-outline" message="Add at least one line to save." />
      )}
      <Text variant="detail" color="onSurfaceVariant" isCentered style={styles.hint}>
        Type a line, or paste a whole list. End with “every 2 weeks” to make it repeat.
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin },
  hint: { alignSelf: 'center', maxWidth: 290, paddingVertical: spacing.margin },
});
