import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

/** Keeps a field's error message, and a button below it, above the keyboard. */
const KEYBOARD_OFFSET = 96;

interface ScreenProps extends ScreenHeaderProps {
  children?: ReactNode;
}

/** The header and safe areas around content that scrolls by itself, such as a FlatList. */
export function Screen({ children, ...headerProps }: ScreenProps) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      role="main"
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      <ScreenHeader {...headerProps} />
      <View style={styles.screen}>{children}</View>
    </View>
  );
}

/** A screen whose children are stacked in a scroll view that avoids the keyboard. */
export function ScrollScreen({ children, ...headerProps }: ScreenProps) {
  const paddingBottom = useBottomPadding();
  return (
    <Screen {...headerProps}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

/** Returns the padding that keeps the end of scrolling content clear of the home indicator. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return spacing.margin + (isAboveTabBar ? 0 : bottom);
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.formGap, paddingHorizontal: spacing.margin },
});
