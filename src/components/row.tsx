import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { opacity, size, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Control } from './control';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import type { TouchableProps } from './touchable';

export interface RowProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Shown before the text, in place of an icon. */
  leading?: ReactNode;
  /** Shown after the text. It may be a control only when the row has no `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** A row of a card or a sheet. With `onPress` it is a button. */
export function Row({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  hasChevron = false,
  isDestructive = false,
  isDisabled = false,
  style,
  ...props
}: RowProps) {
  const { colors } = useTheme();
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'onSurfaceVariant'} />}
      {leading}
      <View style={styles.text}>
        <Text variant="row" color={isDestructive ? 'error' : 'onSurface'} style={styles.line}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="onSurfaceVariant" style={styles.line}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" />}
    </>
  );

  if (!props.onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Control
      aria-label={subtitle === undefined ? title : `${title}, ${subtitle}`}
      disabled={isDisabled}
      {...props}
      style={({ pressed }) => [
        styles.row,
        style,
        pressed && { backgroundColor: colors.surfaceVariant },
        isDisabled && { opacity: opacity.disabled },
      ]}
    >
      {content}
    </Control>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: size.row,
    paddingHorizontal: spacing.margin,
    paddingVertical: 11,
  },
  // `alignItems` keeps a right-to-left title above its subtitle, not at the opposite edge.
  text: { flex: 1, alignItems: 'flex-start', gap: 1 },
  line: { maxWidth: '100%' },
});
