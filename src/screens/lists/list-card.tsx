import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { PressableCard } from '../../components/card';
import { Chip } from '../../components/chip';
import { ReminderChip } from '../../components/reminders/reminder-chip';
import { SyncIndicator } from '../../components/sync/sync-indicator';
import { Text } from '../../components/text';
import { Tile } from '../../components/tile';
import { getListSummary, type ListSummary } from '../../db/list-summary';
import { getListTopic } from '../../db/topics';
import { formatCount, formatDuration } from '../../domain/format';
import { useQuery } from '../../providers/use-query';
import { AccentProvider } from '../../theme/theme-provider';

export const ListCard = memo(function ListCard({ listId }: { listId: string }) {
  const navigation = useNavigation();
  const list = useQuery(getListTopic(listId), getListSummary, listId);
  if (list === undefined) {
    return null;
  }

  return (
    <AccentProvider color={list.color}>
      <PressableCard
        onPress={() => navigation.navigate('ListDetail', { listId })}
        style={styles.card}
      >
        <Tile name={list.name} />
        <View style={styles.content}>
          <View style={styles.heading}>
            <View style={styles.titles}>
              <Text variant="title" style={styles.name}>
                {list.name}
              </Text>
              <Text variant="secondary" color="onSurfaceVariant">
                {formatProgress(list)}
              </Text>
            </View>
            <View style={styles.indicator}>
              <SyncIndicator listId={listId} />
            </View>
          </View>
          <View style={styles.chips}>
            {list.memberCount > 1 && (
              <Chip tone="accent" icon="account-multiple" label={`Shared · ${list.memberCount}`} />
            )}
            <ReminderChip listId={listId} />
            {list.reactivationDelayMs !== null && (
              <Chip
                icon="repeat"
                label={`Next back in ${formatDuration(list.reactivationDelayMs)}`}
              />
            )}
          </View>
        </View>
      </PressableCard>
    </AccentProvider>
  );
});

function formatProgress({ activeItemCount, isAllDone }: ListSummary): string {
  if (activeItemCount > 0) {
    return formatCount(activeItemCount, 'open item');
  }
  return isAllDone ? 'All done' : 'No items yet';
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 14, padding: 14 },
  content: { flex: 1, gap: 6 },
  // The indicator moves below the titles when both do not fit on one line.
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  titles: { flexGrow: 1, maxWidth: '100%', alignItems: 'flex-start', gap: 1, paddingTop: 1 },
  name: { maxWidth: '100%' },
  indicator: { maxWidth: '100%', paddingTop: 4 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
