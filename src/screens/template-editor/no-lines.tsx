import { ScrollView, StyleSheet } from 'react-native';

import { ErrorBanner } from '../../components/banner';
import { CompactEmptyState } from '../../components/compact-empty-state';
import { spacing } from '../../theme/metrics';

/** `hasError` is set once the user has tried to save the empty draft. */
export function NoLines({ hasError }: { hasError: boolean }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {hasError && <ErrorBanner message="Add at least one line to save." />}
      <CompactEmptyState
        icon="playlist-plus"
        title="No lines yet"
        message={'Type a line, or paste a whole list.\nAdd “every 3 days” to repeat it.'}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.margin },
});
