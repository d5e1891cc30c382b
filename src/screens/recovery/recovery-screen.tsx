import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Tile } from '../../components/tile';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

/** Replaces the app after a render error, or when the database does not open. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { colors } = useTheme();
  return (
    <SafeAreaView role="main" style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={<Tile icon="lifebuoy" size={88} />}
          title="Something went wrong"
          message="Nothing has been deleted. If this keeps happening, free up some storage on this phone and open Tickback again."
        >
          <Button label="Try again" icon="refresh" onPress={() => resetErrorBoundary()} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: spacing.margin },
});
