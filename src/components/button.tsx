import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, size, spacing } from '../theme/metrics';
import { useTheme, type ColorToken } from '../theme/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

type ButtonVariant = 'filled' | 'tonal' | 'neutral' | 'text';

interface ButtonColors {
  content: ColorToken;
  background?: ColorToken;
}

const ACCENT_COLORS: Record<ButtonVariant, ButtonColors> = {
  filled: { content: 'onPrimary', background: 'primary' },
  tonal: { content: 'primary', background: 'primaryContainer' },
  neutral: { content: 'onSurface', background: 'surfaceVariant' },
  text: { content: 'primary' },
};

const DESTRUCTIVE_COLORS: Record<ButtonVariant, ButtonColors> = {
  filled: { content: 'onError', background: 'error' },
  tonal: { content: 'error', background: 'errorContainer' },
  neutral: { content: 'error', background: 'surfaceVariant' },
  text: { content: 'error' },
};

interface ButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  isDestructive?: boolean;
  /** Shows a spinner in place of the icon, and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'filled',
  isDestructive = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { content, background } = (isDestructive ? DESTRUCTIVE_COLORS : ACCENT_COLORS)[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      {...props}
      style={[
        styles.button,
        background && { backgroundColor: colors[background], minHeight: size.button },
        isLoading && styles.loading,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={content} />}
      <Text
        variant={background ? 'button' : 'bodyStrong'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.controlGap,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.margin,
    paddingVertical: spacing.controlGap,
    borderRadius: radius.card,
  },
  loading: { opacity: 1 },
  label: { flexShrink: 1 },
});
