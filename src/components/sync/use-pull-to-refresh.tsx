import { useMemo, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useRuntime } from '../../providers/runtime-context';
import { useSyncNow } from '../../providers/use-sync-now';
import { useTheme } from '../../theme/theme';
import { showToast } from '../toast';
import { describeSyncProblem } from './sync-messages';

/**
 * Returns the element for a list's `refreshControl` prop. Set `isEnabled` to false while a row is
 * dragged, because Android would take the downward movement for a pull.
 */
export function usePullToRefresh(isEnabled = true): ReactElement<RefreshControlProps> {
  const { sync, services } = useRuntime();
  const { colors } = useTheme();
  const { isSyncing, syncNow } = useSyncNow();

  return useMemo(() => {
    async function refresh() {
      await syncNow();
      const problem = describeSyncProblem(services.isConnected.get(), sync.getStatus().lastError);
      if (problem !== null) {
        showToast(problem);
      }
    }
    return (
      <RefreshControl
        enabled={isEnabled}
        refreshing={isSyncing}
        onRefresh={refresh}
        tintColor={colors.onSurfaceVariant}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    );
  }, [colors, isEnabled, isSyncing, services, sync, syncNow]);
}
