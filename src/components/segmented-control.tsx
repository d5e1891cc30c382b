import { StyleSheet, View } from 'react-native';

import { radius, size } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        // Android loses the radius of a view that gains its background after it has mounted.
        const backgroundColor = isSelected ? colors.primary : colors.surfaceVariant;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, { backgroundColor }]}>
              <Text
                variant={isSelected ? 'detailStrong' : 'detailMedium'}
                color={isSelected ? 'onPrimary' : 'onSurface'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', padding: 1, borderRadius: radius.card - 2 },
  target: { flexGrow: 1, minHeight: size.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 72,
    paddingHorizontal: 8,
    borderRadius: radius.small - 1,
  },
});
