import { StyleSheet, View } from 'react-native';

import { getMemberCount } from '../../db/lists';
import { getListPendingCount } from '../../db/sync/outbox-queries';
import { getListTopic, getOutboxTopic } from '../../db/topics';
import { formatCount } from '../../domain/format';
import { formatSyncLabel } from '../../domain/sync-summary';
import { useQuery } from '../../providers/use-query';
import { useSyncPhase } from '../../providers/use-sync-phase';
import { MAX_BAR_FONT_SCALE } from '../../theme/metrics';
import { Icon } from '../icon';
import { Text } from '../text';
import { SYNC_PHASE_ICONS } from './sync-icons';

interface SyncIndicatorProps {
  listId: string;
  /** `header` is one line, and adds a shared list's member count while sync is working. */
  variant?: 'card' | 'header';
}

export function SyncIndicator({ listId, variant = 'card' }: SyncIndicatorProps) {
  const pendingCount = useQuery(getOutboxTopic(listId), getListPendingCount, listId);
  const memberCount = useQuery(getListTopic(listId), getMemberCount, listId);
  const phase = useSyncPhase(pendingCount);

  const isHeader = variant === 'header';
  const hasMemberCount = isHeader && memberCount > 1 && (phase === 'synced' || phase === 'pending');
  const label = formatSyncLabel(phase, pendingCount);

  return (
    <View style={styles.indicator}>
      <Icon name={SYNC_PHASE_ICONS[phase]} size={15} />
      <Text
        variant={isHeader ? 'secondary' : 'caption'}
        color="onSurfaceVariant"
        numberOfLines={isHeader ? 1 : undefined}
        maxFontSizeMultiplier={isHeader ? MAX_BAR_FONT_SCALE : undefined}
        style={styles.label}
      >
        {hasMemberCount ? `${label} · ${formatCount(memberCount, 'member')}` : label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
