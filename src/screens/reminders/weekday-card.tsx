import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/card';
import { ChipButton } from '../../components/chip';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import {
  ALL_WEEKDAYS,
  findWeekdayPreset,
  getShortWeekdayName,
  getWeekdayName,
  toggleWeekday,
  WEEKDAY_PRESETS,
} from '../../domain/reminder';
import { radius, size, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

/** The chips wrap by group, so that a narrow screen or large text gives rows of four and three. */
const WEEKDAY_GROUPS = [ALL_WEEKDAYS.slice(0, 4), ALL_WEEKDAYS.slice(4)];

const CARD_PADDING = 8;
const CHIP_GAP = 4;
/** Separates the drawn chips where their touch targets adjoin. */
const CHIP_INSET = 1;

interface WeekdayCardProps {
  weekdays: number[];
  onChange(weekdays: number[]): void;
}

export function WeekdayCard({ weekdays, onChange }: WeekdayCardProps) {
  const columnGap = getChipGap(useWindowDimensions().width);
  const selectedPreset = findWeekdayPreset(weekdays);
  return (
    <Card style={styles.card}>
      <View role="group" aria-label="Days" style={[styles.row, styles.weekdayRow, { columnGap }]}>
        {WEEKDAY_GROUPS.map((group) => (
          <View key={group[0]} style={[styles.row, styles.weekdayRow, { columnGap }]}>
            {group.map((weekday) => (
              <WeekdayChip
                key={weekday}
                weekday={weekday}
                isChecked={weekdays.includes(weekday)}
                onPress={() => onChange(toggleWeekday(weekdays, weekday))}
              />
            ))}
          </View>
        ))}
      </View>
      <View role="radiogroup" aria-label="Presets" style={[styles.row, styles.presetRow]}>
        {WEEKDAY_PRESETS.map((preset) => (
          <ChipButton
            key={preset.label}
            role="radio"
            aria-checked={preset === selectedPreset}
            label={preset.label}
            tone={preset === selectedPreset ? 'accent' : 'neutral'}
            onPress={() => onChange(preset.weekdays)}
          />
        ))}
      </View>
    </Card>
  );
}

/** Narrows the gap if that keeps the week on one row. */
function getChipGap(windowWidth: number): number {
  const rowWidth = windowWidth - 2 * (spacing.margin + size.border + CARD_PADDING);
  const freeWidth = rowWidth - ALL_WEEKDAYS.length * size.touchTarget;
  const fittingGap = Math.floor(freeWidth / (ALL_WEEKDAYS.length - 1));
  return fittingGap < 0 ? CHIP_GAP : Math.min(fittingGap, CHIP_GAP);
}

interface WeekdayChipProps {
  weekday: number;
  isChecked: boolean;
  onPress(): void;
}

function WeekdayChip({ weekday, isChecked, onPress }: WeekdayChipProps) {
  const { colors } = useTheme();
  const backgroundColor = isChecked ? colors.primary : colors.surfaceVariant;
  return (
    <Touchable
      role="checkbox"
      aria-label={getWeekdayName(weekday)}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor }]}>
        <Text variant="secondaryMedium" color={isChecked ? 'onPrimary' : 'onSurface'}>
          {getShortWeekdayName(weekday)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.controlGap,
    paddingHorizontal: CARD_PADDING,
    paddingTop: spacing.margin,
    paddingBottom: 10,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  weekdayRow: { rowGap: CHIP_GAP, maxWidth: '100%' },
  // The negative margin keeps the three presets on one row at a width of 320.
  presetRow: { gap: spacing.rowGap, marginHorizontal: -CARD_PADDING / 2 },
  target: { padding: CHIP_INSET },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: size.touchTarget - 2 * CHIP_INSET,
    minHeight: size.touchTarget - 2 * CHIP_INSET,
    padding: 5,
    borderRadius: radius.pill,
  },
});
