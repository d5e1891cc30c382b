import { Image, StyleSheet, View } from 'react-native';

import { Text } from '../../components/text';
import { getActiveItemCount } from '../../db/item-queries';
import { getReminder } from '../../db/reminders';
import type { Store } from '../../db/store';
import { getListTopic } from '../../db/topics';
import { formatCount } from '../../domain/format';
import { formatTimeOfDay } from '../../domain/format-date';
import type { List } from '../../domain/list';
import { formatReminderText } from '../../domain/reminder';
import { getEarliestFiringTime } from '../../domain/reminder-time';
import { useQuery } from '../../providers/use-query';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

const APP_ICON = require('../../../assets/icon.png');

/** The list's next notification, as the system will show it. */
export function NotificationPreview({ list, time }: { list: List; time: string }) {
  const { colors } = useTheme();
  const { itemCount, reactivatedCount } = useQuery(
    getListTopic(list.id),
    getCountsAtNextFiring,
    list.id,
  );
  return (
    <>
      <View accessible style={[styles.notification, { backgroundColor: colors.surfaceVariant }]}>
        <Image aria-hidden source={APP_ICON} style={styles.icon} />
        <View style={styles.content}>
          <View style={styles.header}>
            <Text variant="detailStrong">Tickback</Text>
            <Text variant="secondary" color="onSurfaceVariant">
              {formatTimeOfDay(time)}
            </Text>
          </View>
          <Text variant="detail">{formatReminderText(list.name, itemCount)}</Text>
        </View>
      </View>
      {reactivatedCount > 0 && (
        <Text variant="secondary" color="onSurfaceVariant" style={styles.footnote}>
          Includes {formatCount(reactivatedCount, 'repeating item')} that will be back by then.
        </Text>
      )}
    </>
  );
}

function getCountsAtNextFiring(store: Store, listId: string) {
  const firingTime = getEarliestFiringTime(getReminder(store, listId), store.getTime());
  const itemCount = getActiveItemCount(store, listId, firingTime);
  return { itemCount, reactivatedCount: itemCount - getActiveItemCount(store, listId) };
}

const styles = StyleSheet.create({
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.margin,
    paddingVertical: 12,
    borderRadius: radius.card,
  },
  icon: { width: 38, height: 38, borderRadius: radius.small },
  footnote: { marginTop: -4, paddingHorizontal: 4 },
  content: { flex: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.controlGap,
  },
});
