import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { SectionHeader } from '../../components/section-header';
import { Touchable } from '../../components/touchable';
import { LIST_COLORS, type ListColor } from '../../domain/list';
import { radius, size } from '../../theme/metrics';
import { getTheme, useTheme } from '../../theme/theme';

const COLOR_NAMES: Record<ListColor, string> = {
  blue: 'Blue',
  teal: 'Teal',
  green: 'Green',
  amber: 'Amber',
  orange: 'Orange',
  red: 'Red',
  pink: 'Pink',
  violet: 'Violet',
};

interface ColorPickerProps {
  value: ListColor;
  onChange(color: ListColor): void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps) {
  const { scheme, colors } = useTheme();
  return (
    <>
      <SectionHeader title={`Colour · ${COLOR_NAMES[value]}`} />
      <Card role="radiogroup" aria-label="Colour" style={styles.grid}>
        {LIST_COLORS.map((color) => {
          const isSelected = color === value;
          const { primary } = getTheme(scheme, color).colors;
          return (
            <Touchable
              key={color}
              role="radio"
              aria-label={COLOR_NAMES[color]}
              aria-checked={isSelected}
              onPress={() => onChange(color)}
              style={styles.cell}
            >
              <View style={[styles.ring, { borderColor: isSelected ? primary : colors.surface }]}>
                <View style={[styles.swatch, { backgroundColor: primary }]}>
                  {isSelected && <Icon name="check-bold" size={18} color="onPrimary" />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 8 },
  cell: { width: '25%', alignItems: 'center', paddingVertical: 4 },
  ring: {
    width: size.touchTarget + 2,
    height: size.touchTarget + 2,
    padding: 3,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
