import { Card } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import { ListIllustration } from '../../components/list-illustration';
import { ReminderCapacityBanner } from '../../components/reminders/reminder-capacity-banner';
import { ReminderStatusBanner } from '../../components/reminders/reminder-status-banner';
import { ScrollScreen } from '../../components/screen';
import { SectionHeader } from '../../components/section-header';
import { SwitchRow } from '../../components/switch-row';
import { tryWrite } from '../../components/try-write';
import { enableReminder, updateReminder } from '../../db/reminders';
import type { Reminder } from '../../domain/reminder';
import type { ScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../providers/runtime-context';
import { useList } from '../../providers/use-list';
import { useReminder } from '../../providers/use-reminders';
import { AccentProvider } from '../../theme/theme-provider';
import { ExactAlarmCard } from './exact-alarm-card';
import { NotificationPreview } from './notification-preview';
import { TimeCard } from './time-card';
import { WeekdayCard } from './weekday-card';

export function RemindersScreen({ route }: ScreenProps<'Reminders'>) {
  const { listId } = route.params;
  const { store, services, reminders } = useRuntime();
  const list = useList(listId);
  const reminder = useReminder(listId);

  function turnReminderOn() {
    tryWrite(
      () => enableReminder(store, listId, services.notifier.capacity),
      () => reminders.requestPermission(),
    );
  }

  function saveReminder(fields: Partial<Reminder>) {
    tryWrite(
      () => updateReminder(store, listId, fields),
      () => reminders.reconcile(),
    );
  }

  if (!list) {
    return null;
  }
  return (
    <AccentProvider color={list.color}>
      <ScrollScreen title="Reminders" subtitle={list.name} leading="back">
        <Card>
          <SwitchRow
            icon="bell-outline"
            title="Remind me"
            subtitle="Only on this phone"
            isOn={reminder.isEnabled}
            onChange={(isOn) => (isOn ? turnReminderOn() : saveReminder({ isEnabled: false }))}
          />
        </Card>
        {reminder.isEnabled ? (
          <>
            <ReminderStatusBanner />
            <WeekdayCard
              weekdays={reminder.weekdays}
              onChange={(weekdays) => saveReminder({ weekdays })}
            />
            <TimeCard schedule={reminder} onChange={(time) => saveReminder({ time })} />
            <ReminderCapacityBanner />
            <SectionHeader title="Preview" />
            <NotificationPreview list={list} time={reminder.time} />
            <ExactAlarmCard />
          </>
        ) : (
          <EmptyState
            illustration={<ListIllustration icon="bell-ring-outline" />}
            title="Keep this list in mind"
            message="Get a notification of what’s still open, on the days and at the time you choose."
          />
        )}
      </ScrollScreen>
    </AccentProvider>
  );
}
