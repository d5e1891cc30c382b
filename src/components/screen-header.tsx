import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_BAR_FONT_SCALE, size } from '../theme/metrics';
import type { IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

const LEADING_BUTTONS = {
  back: { icon: 'chevron-left', label: 'Back', iconSize: 28 },
  close: { icon: 'close', label: 'Close', iconSize: 24 },
} as const;

interface HeaderAction {
  /** The button's text, or with `icon` its accessible name. */
  label: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress(): void;
}

export interface ScreenHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Both buttons go back. Tab screens have neither. */
  leading?: keyof typeof LEADING_BUTTONS;
  action?: HeaderAction;
}

export function ScreenHeader({ title, subtitle, leading, action }: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leading && (
          <IconButton
            {...LEADING_BUTTONS[leading]}
            color="onSurface"
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="header"
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text
            variant="secondary"
            color="onSurfaceVariant"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      <View style={[styles.side, styles.trailingSide]}>
        {action && <ActionButton {...action} isCompact={!leading} />}
      </View>
    </View>
  );
}

interface ActionButtonProps extends HeaderAction {
  /** A tab's action is a shortcut, and is smaller than a form's Save. */
  isCompact: boolean;
}

function ActionButton({ label, icon, isDisabled, isCompact, onPress }: ActionButtonProps) {
  if (icon) {
    return (
      <IconButton
        icon={icon}
        label={label}
        iconSize={24}
        color="onSurface"
        isDisabled={isDisabled}
        onPress={onPress}
      />
    );
  }
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.textAction}>
      <Text
        variant={isCompact ? 'detailStrong' : 'button'}
        color="primary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.textActionLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.header,
    paddingHorizontal: 4,
    paddingVertical: 6,
  },
  // Equal sides keep the title centred, whatever they hold.
  side: { flex: 1, minWidth: size.touchTarget },
  trailingSide: { alignItems: 'flex-end' },
  titles: { flexShrink: 1, alignItems: 'center', paddingHorizontal: 4 },
  title: { maxWidth: '100%' },
  textAction: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: size.touchTarget,
    paddingStart: 8,
    paddingEnd: 12,
  },
  textActionLabel: { textAlign: 'right' },
});
