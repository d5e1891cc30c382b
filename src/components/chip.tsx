import { StyleSheet, View } from 'react-native';

import { radius, size } from '../theme/metrics';
import { useTheme, type ColorToken } from '../theme/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const TONES = {
  neutral: { content: 'onSurfaceVariant', background: 'surfaceVariant' },
  accent: { content: 'primary', background: 'primaryContainer' },
  selected: { content: 'onPrimary', background: 'primary' },
  error: { content: 'error', background: 'errorContainer' },
} satisfies Record<string, { content: ColorToken; background: ColorToken }>;

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
}

/** A small label that is not a control. */
export function Chip({ label, icon, tone = 'neutral' }: ChipProps) {
  const { colors } = useTheme();
  const { content, background } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={content} />}
      <Text variant="captionMedium" color={content} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

interface ChipButtonProps extends ChipProps, Omit<TouchableProps, 'children' | 'disabled'> {
  trailingIcon?: IconName;
  numberOfLines?: number;
  isDisabled?: boolean;
}

/** A pill of 32 points inside a touch target of 44. */
export function ChipButton({
  label,
  icon,
  trailingIcon,
  numberOfLines,
  tone = 'neutral',
  isDisabled,
  style,
  ...props
}: ChipButtonProps) {
  const { colors } = useTheme();
  const { content, background } = TONES[tone];
  return (
    <Touchable aria-label={label} disabled={isDisabled} {...props} style={[styles.target, style]}>
      <View style={[styles.chip, styles.largeChip, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={15} color={content} />}
        <Text
          variant="secondaryMedium"
          numberOfLines={numberOfLines}
          color={content}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={content} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: radius.pill,
  },
  largeChip: { paddingHorizontal: 12, paddingVertical: 7 },
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minWidth: size.touchTarget,
    minHeight: size.touchTarget,
  },
  label: { flexShrink: 1 },
});
