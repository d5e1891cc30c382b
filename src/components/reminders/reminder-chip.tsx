import { formatWeekdays } from '../../domain/reminder';
import { useIsPermissionMissing, useReminder } from '../../providers/use-reminders';
import { Chip } from '../chip';

/** Renders nothing unless the list's reminder is enabled. */
export function ReminderChip({ listId }: { listId: string }) {
  const { isEnabled, weekdays } = useReminder(listId);
  return isEnabled ? <EnabledReminderChip weekdays={weekdays} /> : null;
}

function EnabledReminderChip({ weekdays }: { weekdays: number[] }) {
  return useIsPermissionMissing() ? (
    <Chip icon="bell-off-outline" label="Reminder blocked" tone="error" />
  ) : (
    <Chip icon="bell-outline" label={formatWeekdays(weekdays)} />
  );
}
