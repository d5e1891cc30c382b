import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';

import { getEnabledReminders, type ListReminder } from '../../db/reminders';
import { formatTimeOfDay } from '../../domain/format-date';
import { formatWeekdays } from '../../domain/reminder';
import { useList } from '../../providers/use-list';
import { useQuery } from '../../providers/use-query';
import { AccentProvider } from '../../theme/theme-provider';
import { Card, Divider } from '../card';
import { Row } from '../row';
import { SectionHeader } from '../section-header';
import { Tile } from '../tile';
import { ReminderCapacityBanner } from './reminder-capacity-banner';
import { ReminderStatusBanner } from './reminder-status-banner';

/** Lists the enabled reminders of all lists. */
export function ReminderSettingsSection() {
  const reminders = useQuery('reminders', getEnabledReminders);
  return (
    <>
      <SectionHeader title="Reminders" />
      {reminders.length > 0 && <ReminderStatusBanner />}
      <Card>
        {reminders.length === 0 && (
          <Row icon="bell-outline" title="No reminders" subtitle="Set one from a list’s menu" />
        )}
        {reminders.map((reminder, index) => (
          <Fragment key={reminder.listId}>
            {index > 0 && <Divider />}
            <ReminderRow reminder={reminder} />
          </Fragment>
        ))}
      </Card>
      {reminders.length > 0 && <ReminderCapacityBanner />}
    </>
  );
}

function ReminderRow({ reminder: { listId, weekdays, time } }: { reminder: ListReminder }) {
  const navigation = useNavigation();
  const list = useList(listId);
  if (!list) {
    return null;
  }
  return (
    <AccentProvider color={list.color}>
      <Row
        leading={<Tile name={list.name} size={36} />}
        title={list.name}
        subtitle={`${formatWeekdays(weekdays)} at ${formatTimeOfDay(time)}`}
        hasChevron
        onPress={() => navigation.navigate('Reminders', { listId })}
      />
    </AccentProvider>
  );
}
