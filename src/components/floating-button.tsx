import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE, size, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** The height that the button covers at the bottom of a tab screen. */
export const FLOATING_BUTTON_INSET = size.floatingButton + spacing.margin;

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
}

export function FloatingButton({ icon, label, onPress }: FloatingButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors.primary, boxShadow: `0 6px 16px ${colors.primaryShadow}` },
      ]}
    >
      <Icon name={icon} size={24} color="onPrimary" />
      <Text variant="bodyStrong" color="onPrimary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: spacing.margin,
    bottom: spacing.margin,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.controlGap,
    height: size.floatingButton,
    paddingStart: spacing.margin,
    paddingEnd: 20,
    borderRadius: 16,
  },
});
