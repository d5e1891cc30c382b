import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { durationMs, radius, size, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Icon } from './icon';
import { Text } from './text';
import type { ToastOptions } from './toast';
import { Touchable } from './touchable';

const TOAST_CONFIG: ToastConfig = {
  message: (params) => (params.isVisible ? <ToastMessage {...params} /> : null),
};

interface ToastHostProps {
  /** The height of the controls at the bottom of the screen, which a toast must not cover. */
  bottomInset: number;
}

export function ToastHost({ bottomInset }: ToastHostProps) {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // The library's own keyboard avoidance covers iOS only.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <View style={[styles.host, { bottom: Math.max(keyboardHeight, insets.bottom + bottomInset) }]}>
      <Toast
        config={TOAST_CONFIG}
        type="message"
        position="bottom"
        bottomOffset={spacing.formGap}
        avoidKeyboard={false}
        animationConfig={{ type: 'timing', duration: isMotionReduced ? 0 : durationMs.short }}
      />
    </View>
  );
}

function ToastMessage({ text1, props, hide }: ToastConfigParams<ToastOptions>) {
  const { colors } = useTheme();
  const { isError, onUndo } = props;
  return (
    <View role="alert" style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
      {isError && <Icon name="alert-circle-outline" size={20} color="inverseError" />}
      <Text color="inverseOnSurface" style={styles.message}>
        {text1}
      </Text>
      {onUndo && (
        <Touchable
          onPress={() => {
            hide();
            onUndo();
          }}
          style={styles.undo}
        >
          <Text variant="bodyStrong" color="inversePrimary">
            Undo
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    top: 0,
    left: spacing.margin,
    right: spacing.margin,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '100%',
    maxWidth: 560,
    minHeight: size.button,
    paddingHorizontal: 18,
    borderRadius: radius.card,
  },
  message: { flex: 1, paddingVertical: 12 },
  undo: {
    justifyContent: 'center',
    minHeight: size.button,
    marginEnd: -18,
    paddingStart: 10,
    paddingEnd: 18,
  },
});
