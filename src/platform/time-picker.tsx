import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../components/button';
import { Sheet } from '../components/sheet';
import { parseTimeOfDay, toTimeOfDay } from '../domain/reminder-time';
import { useTheme } from '../theme/theme';
import type { TimePickerProps } from './services';

/** The pickers work in UTC, where no time of day is skipped by a daylight-saving change. */
const TIME_ZONE = 'UTC';

export function TimePicker(props: TimePickerProps) {
  if (!props.isVisible) {
    return null;
  }
  return Platform.OS === 'android' ? <AndroidTimeDialog {...props} /> : <IosTimeSheet {...props} />;
}

function AndroidTimeDialog({ time, onChange, onDismiss }: TimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toDate(time),
      timeZoneName: TIME_ZONE,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_event, date) => {
        onChange(fromDate(date));
        onDismiss();
      },
      onDismiss,
      onError: onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);

  return null;
}

function IosTimeSheet({ time, onChange, onDismiss }: TimePickerProps) {
  const { scheme } = useTheme();
  return (
    <Sheet
      isVisible
      title="Time"
      footer={<Button label="Done" onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <DateTimePicker
        mode="time"
        display="spinner"
        value={toDate(time)}
        timeZoneName={TIME_ZONE}
        themeVariant={scheme}
        onValueChange={(_event, date) => onChange(fromDate(date))}
        style={styles.spinner}
      />
    </Sheet>
  );
}

function toDate(time: string): Date {
  const { hour, minute } = parseTimeOfDay(time);
  return new Date(Date.UTC(2000, 0, 1, hour, minute));
}

function fromDate(date: Date): string {
  return toTimeOfDay(date.getUTCHours(), date.getUTCMinutes());
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
