import { StyleSheet, View } from 'react-native';

import { radius } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon } from './icon';

/** Draws a checkbox. The row around it carries the role and `aria-checked`. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const { colors } = useTheme();
  // Android loses the radius of a view that gains its background after it has mounted.
  const backgroundColor = isChecked ? colors.primary : colors.surface;
  return (
    <View style={[styles.circle, { borderColor: colors.primary, backgroundColor }]}>
      {isChecked && <Icon name="check-bold" size={15} color="onPrimary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
