import { useRuntime } from '../../providers/runtime-context';
import { useReminderStatus } from '../../providers/use-reminders';
import { Banner } from '../banner';

/** Renders nothing while all notifications fit the system's capacity. */
export function ReminderCapacityBanner() {
  const { capacity } = useRuntime().services.notifier;
  const { omittedCount } = useReminderStatus();
  if (omittedCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="neutral"
      icon="information-outline"
      title={`${capacity} of ${capacity + omittedCount} reminders are set`}
      message="That’s all this phone can hold. Every list gets its next one. Open Tickback every few days to set the rest."
    />
  );
}
