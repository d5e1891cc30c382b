import { StyleSheet } from 'react-native';

import { radius, size } from '../theme/metrics';
import { useTheme, type ColorToken } from '../theme/theme';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  iconSize?: number;
  color?: ColorToken;
  /** Fills the circle behind the icon. */
  background?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  iconSize,
  color,
  background,
  isDisabled,
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      {...props}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
