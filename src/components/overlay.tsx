import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { durationMs } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { useIsTopOverlay } from './overlay-host';
import { hideToast } from './toast';

const BACKDROP_ENTERING = FadeIn.duration(durationMs.long);
const BACKDROP_EXITING = FadeOut.duration(durationMs.short);

interface OverlayProps {
  /** The accessible name. */
  label: string;
  onDismiss(): void;
  children: ReactNode;
}

/**
 * The modal layer under a sheet or dialog, shown while it is mounted. It is a portal and not a
 * native modal, because iOS cannot present one modal while another closes, and toasts must stay
 * on top.
 */
export function Overlay({ label, onDismiss, children }: OverlayProps) {
  const { colors } = useTheme();
  const navigation = useContext(NavigationContext);
  const isTop = useIsTopOverlay();
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    Keyboard.dismiss();
    hideToast();
  }, []);

  useEffect(() => navigation?.addListener('blur', () => dismiss()), [navigation]);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          aria-hidden={!isTop}
          onAccessibilityEscape={onDismiss}
          // A flattened view receives no escape gesture, and re-parents its children, which blurs
          // a text input, whenever `aria-hidden` changes.
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <Animated.View
              entering={BACKDROP_ENTERING}
              exiting={BACKDROP_EXITING}
              style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
            >
              <Pressable
                role="button"
                aria-label="Dismiss"
                onPress={onDismiss}
                style={styles.fill}
              />
            </Animated.View>
            {children}
          </KeyboardAvoidingView>
        </View>
      </NavigationContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
