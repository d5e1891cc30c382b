import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { durationMs, radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Overlay } from './overlay';
import { OverlayTitle } from './overlay-title';
import { Row, type RowProps } from './row';
import { Text } from './text';

const ENTERING = SlideInDown.duration(durationMs.long).easing(Easing.bezier(0.2, 0, 0, 1));
const EXITING = SlideOutDown.duration(durationMs.long);

/** A drag dismisses the sheet beyond this distance (points) or velocity (points per second). */
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

/** The backdrop that stays visible, and tappable, above the tallest sheet. */
const TOP_GAP = 44;

interface SheetProps {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  /** Set when `children` is a FlatList, which then replaces the sheet's scroll view. */
  hasOwnScrollView?: boolean;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  onDismiss(): void;
  children?: ReactNode;
}

/** A bottom sheet as tall as its content, which is mounted only while the sheet is visible. */
export function Sheet({ isVisible, ...props }: SheetProps) {
  if (!isVisible) {
    return null;
  }
  return (
    <Overlay label={props.title} onDismiss={props.onDismiss}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({
  title,
  subtitle,
  hasOwnScrollView = false,
  footer,
  onDismiss,
  children,
}: Omit<SheetProps, 'isVisible'>) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { dragGesture, dragStyle } = useDragToDismiss(onDismiss);
  const paddingBottom = spacing.formGap + (isKeyboardVisible ? 0 : insets.bottom);

  return (
    // The container slides, not the panel: its origin stays put when the keyboard opens meanwhile.
    <Animated.View
      entering={ENTERING}
      exiting={EXITING}
      style={[styles.container, { paddingTop: insets.top + TOP_GAP }]}
      pointerEvents="box-none"
    >
      <Animated.View
        style={[styles.panel, { backgroundColor: colors.surface, paddingBottom }, dragStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={[styles.handle, { backgroundColor: colors.outlineVariant }]} />
            <OverlayTitle title={title} maxLineCount={3} />
            {subtitle !== undefined && (
              <Text variant="detail" color="onSurfaceVariant" numberOfLines={3}>
                {subtitle}
              </Text>
            )}
          </View>
        </GestureDetector>
        {hasOwnScrollView ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
      </Animated.View>
    </Animated.View>
  );
}

function useDragToDismiss(onDismiss: () => void) {
  const offset = useSharedValue(0);
  const dragGesture = Gesture.Pan()
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onDismiss);
      }
      // Also after a dismissal, which the owner may refuse in order to keep unsaved text.
      offset.set(withTiming(0, { duration: durationMs.long }));
    });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { dragGesture, dragStyle };
}

/** A row that spans the width of a sheet's scroll view, without a gap to its neighbours. */
export function MenuRow(props: RowProps) {
  return <Row {...props} style={styles.menuRow} />;
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 640,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: { gap: 1, paddingHorizontal: spacing.margin, paddingBottom: 14 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    marginBottom: 14,
    borderRadius: radius.pill,
  },
  content: { gap: spacing.controlGap, paddingHorizontal: spacing.margin, paddingBottom: 4 },
  footer: { paddingTop: spacing.controlGap },
  menuRow: { marginHorizontal: -spacing.margin, marginVertical: -spacing.controlGap / 2 },
});
