import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Store } from '../../db/store';
import { getPendingCount } from '../../db/sync/outbox-queries';
import { getSyncState } from '../../db/sync/sync-state';
import { formatCount, formatTimeAgo } from '../../domain/format';
import { formatSyncLabel } from '../../domain/sync-summary';
import { useQuery } from '../../providers/use-query';
import { useSyncNow } from '../../providers/use-sync-now';
import { useSyncPhase } from '../../providers/use-sync-phase';
import { useIsConnected, useLastSyncError } from '../../providers/use-sync-status';
import { spacing } from '../../theme/metrics';
import { Card, Divider } from '../card';
import { ChipButton } from '../chip';
import { Row } from '../row';
import { SectionHeader } from '../section-header';
import { Text } from '../text';
import { SYNC_PHASE_ICONS } from './sync-icons';
import { describeSyncProblem } from './sync-messages';

/** In a narrower window, measured in points at 100% text size, the button gets its own line. */
const MIN_SINGLE_LINE_WIDTH = 340;

export function SyncSettingsSection() {
  const { width, fontScale } = useWindowDimensions();
  const pendingCount = useQuery('outbox', getPendingCount);
  const lastSyncText = useQuery('syncState', describeLastSync);
  const phase = useSyncPhase(pendingCount);
  const problem = describeSyncProblem(useIsConnected(), useLastSyncError());

  const title =
    phase === 'pending' && pendingCount > 0
      ? `${formatCount(pendingCount, 'change')} pending`
      : formatSyncLabel(phase, pendingCount);
  const button = phase === 'paused' ? <ReconnectButton /> : <SyncNowButton />;
  const isStacked = width / fontScale < MIN_SINGLE_LINE_WIDTH;

  return (
    <>
      <SectionHeader title="Sync" />
      <Card>
        <Row
          icon={SYNC_PHASE_ICONS[phase]}
          title={title}
          subtitle={lastSyncText}
          trailing={!isStacked && button}
        />
        {isStacked && <View style={styles.stackedButton}>{button}</View>}
        {problem !== null && (
          <>
            <Divider />
            <Text variant="secondary" color="onSurfaceVariant" style={styles.problem}>
              {problem}
            </Text>
          </>
        )}
      </Card>
    </>
  );
}

function SyncNowButton() {
  const { isSyncing, syncNow } = useSyncNow();
  const isConnected = useIsConnected();
  return (
    <ChipButton
      label={isSyncing ? 'Syncing…' : 'Sync now'}
      tone="accent"
      aria-busy={isSyncing}
      isDisabled={isSyncing || !isConnected}
      onPress={syncNow}
    />
  );
}

function ReconnectButton() {
  const navigation = useNavigation();
  return (
    <ChipButton label="Reconnect" tone="accent" onPress={() => navigation.navigate('Reconnect')} />
  );
}

function describeLastSync(store: Store): string {
  const { lastSyncedAt } = getSyncState(store);
  return lastSyncedAt === null
    ? 'Not synced yet'
    : `Last sync ${formatTimeAgo(lastSyncedAt, store.getTime())}`;
}

const styles = StyleSheet.create({
  stackedButton: {
    marginTop: -spacing.controlGap,
    paddingHorizontal: spacing.margin,
    paddingBottom: spacing.rowGap,
  },
  problem: { paddingHorizontal: spacing.margin, paddingVertical: spacing.formGap },
});
