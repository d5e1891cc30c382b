import { useRuntime } from '../../providers/runtime-context';
import { useIsPermissionMissing, useReminderStatus } from '../../providers/use-reminders';
import { Banner } from '../banner';

/** Explains why enabled reminders are not all scheduled. Renders nothing when they are. */
export function ReminderStatusBanner() {
  const { reminders, services } = useRuntime();
  const { permission, lastError, omittedCount } = useReminderStatus();
  const isPermissionMissing = useIsPermissionMissing();

  // The system's settings offer no switch for an app that has never prompted.
  if (isPermissionMissing && permission === 'undetermined') {
    return (
      <Banner
        tone="error"
        icon="bell-off-outline"
        title="Notifications are off"
        message="Reminders can’t arrive until you allow notifications."
        action={{ label: 'Allow notifications', onPress: () => reminders.requestPermission() }}
      />
    );
  }
  if (isPermissionMissing) {
    return (
      <Banner
        tone="error"
        icon="bell-off-outline"
        title="Notifications are off"
        message="Allow notifications for Tickback in your phone’s settings to get reminders."
        action={{ label: 'Open settings', onPress: () => services.openSystemSettings() }}
      />
    );
  }
  if (lastError !== null) {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        title="Couldn’t update your reminders"
        message="Your choices are saved, and Tickback will keep trying."
        action={{ label: 'Try again', onPress: () => reminders.reconcile() }}
      />
    );
  }
  if (omittedCount > 0) {
    const { capacity } = services.notifier;
    return (
      <Banner
        icon="information-outline"
        title={`The next ${capacity} of ${capacity + omittedCount} reminders are set`}
        message="That’s all this phone can hold. Every list gets its next one, and the rest are added when you open Tickback."
      />
    );
  }
  return null;
}
