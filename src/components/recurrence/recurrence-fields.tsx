import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { MAX_RECURRENCE_VALUE } from '../../domain/limits';
import { parseRecurrenceValue } from '../../domain/recurrence';
import { recurrenceDraftSchema, type RecurrenceDraft } from '../../domain/recurrence-draft';
import { radius, size, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { fontFamily } from '../../theme/typography';
import { Card, Divider } from '../card';
import { IconButton } from '../icon-button';
import { SegmentedControl } from '../segmented-control';
import { SwitchRow } from '../switch-row';
import { Text } from '../text';
import { useAnnouncement } from '../use-announcement';

const UNIT_OPTIONS = [
  { value: 'hours', label: 'Hours' },
  { value: 'days', label: 'Days' },
  { value: 'weeks', label: 'Weeks' },
] as const;

interface RecurrenceFieldsProps {
  value: RecurrenceDraft;
  onChange(value: RecurrenceDraft): void;
}

/** The Repeat card. It shows the error of `recurrenceDraftSchema` by itself. */
export function RecurrenceFields({ value, onChange }: RecurrenceFieldsProps) {
  const errorMessage = recurrenceDraftSchema.safeParse(value).error?.issues[0]?.message;
  useAnnouncement(errorMessage);
  return (
    <Card>
      <SwitchRow
        title="Repeat"
        subtitle="Comes back after you tick it"
        icon="repeat"
        isOn={value.isEnabled}
        onChange={(isEnabled) => onChange({ ...value, isEnabled })}
      />
      {value.isEnabled && (
        <>
          <Divider />
          <View style={styles.interval}>
            <IntervalStepper
              text={value.valueText}
              onChangeText={(valueText) => onChange({ ...value, valueText })}
            />
            {errorMessage !== undefined && (
              <Text role="alert" variant="secondary" color="error">
                {errorMessage}
              </Text>
            )}
            <SegmentedControl
              label="Unit"
              options={UNIT_OPTIONS}
              value={value.unit}
              onChange={(unit) => onChange({ ...value, unit })}
            />
          </View>
        </>
      )}
    </Card>
  );
}

interface IntervalStepperProps {
  text: string;
  onChangeText(text: string): void;
}

function IntervalStepper({ text, onChangeText }: IntervalStepperProps) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const value = parseRecurrenceValue(text);
  const idleBorderColor = isFocused ? colors.primary : colors.outlineVariant;
  const stepBy = (step: number) => onChangeText(String(value === null ? 1 : value + step));
  return (
    <View style={styles.stepper}>
      <Text aria-hidden variant="row" style={styles.stepperLabel}>
        Every
      </Text>
      <View style={styles.stepperControls}>
        <IconButton
          icon="minus"
          label="Decrease interval"
          color="onSurface"
          background="surfaceVariant"
          isDisabled={value === 1}
          onPress={() => stepBy(-1)}
        />
        <TextInput
          aria-label="Interval"
          aria-invalid={value === null}
          value={text}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          maxFontSizeMultiplier={1.3}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          cursorColor={colors.primary}
          selectionColor={colors.textSelection}
          style={[
            styles.input,
            {
              color: colors.onSurface,
              borderColor: value === null ? colors.error : idleBorderColor,
            },
          ]}
        />
        <IconButton
          icon="plus"
          label="Increase interval"
          color="onSurface"
          background="surfaceVariant"
          isDisabled={value === MAX_RECURRENCE_VALUE}
          onPress={() => stepBy(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  interval: { gap: spacing.formGap, paddingHorizontal: spacing.margin, paddingVertical: 14 },
  stepper: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.controlGap,
  },
  stepperLabel: { flexGrow: 1 },
  stepperControls: { flexDirection: 'row', alignItems: 'center', gap: spacing.controlGap },
  input: {
    width: 64,
    height: size.touchTarget,
    padding: 0,
    borderWidth: size.border,
    borderRadius: radius.small,
    fontFamily: fontFamily.semiBold,
    fontSize: 21,
    textAlign: 'center',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
