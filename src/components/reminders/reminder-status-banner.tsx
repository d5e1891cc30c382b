import { useRuntime } from '../../providers/runtime-context';
import { useIsPermissionMissing, useReminderStatus } from '../../providers/use-reminders';
import { Banner, ErrorBanner } from '../banner';

/** Reports a missing permission or a failed update, with its remedy. Otherwise renders nothing. */
export function ReminderStatusBanner() {
  const { reminders, services } = useRuntime();
  const { permission, lastError } = useReminderStatus();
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
      <ErrorBanner
        title="Couldn’t update your reminders"
        message="Your choices are saved, and Tickback will keep trying."
        action={{ label: 'Try again', onPress: () => reminders.reconcile() }}
      />
    );
  }
  return null;
}
