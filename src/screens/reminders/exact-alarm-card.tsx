import { Card } from '../../components/card';
import { Row } from '../../components/row';
import { showErrorToast } from '../../components/toast';
import { useRuntime } from '../../providers/runtime-context';

/** Leads to Android's exact-alarm setting, whose state expo-notifications cannot report. */
export function ExactAlarmCard() {
  const { services, reminders } = useRuntime();
  const { openExactAlarmSettings } = services.notifier;
  if (!openExactAlarmSettings) {
    return null;
  }

  const openSettings = () =>
    openExactAlarmSettings().then(
      () => reminders.reconcile(),
      () =>
        showErrorToast('Couldn’t open it. Look for Alarms & reminders in your phone’s settings.'),
    );

  return (
    <Card>
      <Row
        icon="alarm"
        title="Get reminders on time"
        subtitle="Allow Alarms & reminders, or Android may deliver them up to an hour late"
        hasChevron
        onPress={openSettings}
      />
    </Card>
  );
}
