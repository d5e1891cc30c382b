import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PressableCard } from '../../components/card';
import { Text } from '../../components/text';
import type { Store } from '../../db/store';
import { formatDay, formatTimeOfDay } from '../../domain/format-date';
import type { ReminderSchedule } from '../../domain/reminder';
import { getEarliestFiringTime } from '../../domain/reminder-time';
import { useRuntime } from '../../providers/runtime-context';
import { useQuery } from '../../providers/use-query';
import { useIsPermissionMissing, useReminderStatus } from '../../providers/use-reminders';
import { spacing } from '../../theme/metrics';

/** The time is large already, and beyond this scale "10:00 AM" is wider than a small screen. */
const MAX_TIME_FONT_SCALE = 1.1;

interface TimeCardProps {
  schedule: ReminderSchedule;
  onChange(time: string): void;
}

export function TimeCard({ schedule, onChange }: TimeCardProps) {
  const { TimePicker } = useRuntime().services;
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const nextFiringLabel = useQuery('reminders', formatNextFiring, schedule);
  const problemLabel = useProblemLabel();
  const timeLabel = formatTimeOfDay(schedule.time);
  const statusLabel = problemLabel ?? nextFiringLabel;

  return (
    <>
      <PressableCard
        aria-label={`Time, ${timeLabel}, ${statusLabel}`}
        onPress={() => setIsPickerVisible(true)}
        style={styles.card}
      >
        <Text variant="secondary" color="onSurfaceVariant" isCentered>
          Time
        </Text>
        <Text variant="display" isCentered maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
          {timeLabel}
        </Text>
        <Text
          variant="detailMedium"
          color={problemLabel === null ? 'primary' : 'onSurfaceVariant'}
          isCentered
        >
          {statusLabel}
        </Text>
      </PressableCard>
      <TimePicker
        isVisible={isPickerVisible}
        time={schedule.time}
        onChange={onChange}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </>
  );
}

/** Returns null unless the next firing is in doubt. */
function useProblemLabel(): string | null {
  const isPermissionMissing = useIsPermissionMissing();
  const { lastError } = useReminderStatus();
  if (isPermissionMissing) {
    return 'Paused while notifications are off';
  }
  return lastError === null ? null : 'Not confirmed yet';
}

function formatNextFiring(store: Store, schedule: ReminderSchedule): string {
  const now = store.getTime();
  const day = formatDay(getEarliestFiringTime(schedule, now), now);
  return `Next: ${day} at ${formatTimeOfDay(schedule.time)}`;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.controlGap, paddingVertical: 22 },
});
