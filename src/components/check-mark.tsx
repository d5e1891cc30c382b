import { StyleSheet, View } from 'react-native';

import { radius } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon } from './icon';

/** Draws a checkbox. The row around it carries the role and `aria-checked`. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.circle,
        { borderColor: colors.primary },
        isChecked && { backgroundColor: colors.primary },
      ]}
    >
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
