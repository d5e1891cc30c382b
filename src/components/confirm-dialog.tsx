import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationMs, radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { ErrorBanner } from './banner';
import { Button } from './button';
import { Overlay } from './overlay';
import { OverlayTitle } from './overlay-title';
import { Text } from './text';

const ENTERING = FadeIn.duration(durationMs.short);
const EXITING = FadeOut.duration(durationMs.short);

const PADDING = 24;

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  /** States the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Shows progress, and keeps the dialog open until the action has ended. */
  isLoading?: boolean;
  errorMessage?: string;
  /** Set when cancelling loses data: the backdrop and the back button then do not cancel. */
  isAnswerRequired?: boolean;
  onConfirm(): void;
  onDismiss(): void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading = false,
  errorMessage,
  isAnswerRequired = false,
  onConfirm,
  onDismiss,
}: ConfirmDialogProps) {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  if (!isVisible) {
    return null;
  }

  function dismissIfAllowed() {
    if (!isLoading && !isAnswerRequired) {
      onDismiss();
    }
  }

  // With large text, the error would otherwise appear below the visible part of the message.
  function scrollToError() {
    if (errorMessage !== undefined) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <Overlay label={title} onDismiss={dismissIfAllowed}>
      <View style={[styles.container, { marginTop: top, marginBottom: bottom }]}>
        <Animated.View
          entering={ENTERING}
          exiting={EXITING}
          style={[styles.dialog, { backgroundColor: colors.surface }]}
        >
          <ScrollView
            ref={scrollRef}
            alwaysBounceVertical={false}
            onContentSizeChange={scrollToError}
            contentContainerStyle={styles.content}
          >
            <OverlayTitle title={title} />
            <Text color="onSurfaceVariant">{message}</Text>
            {errorMessage !== undefined && (
              <View style={styles.error}>
                <ErrorBanner message={errorMessage} />
              </View>
            )}
          </ScrollView>
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              isDestructive={isDestructive}
              isLoading={isLoading}
              onPress={() => onConfirm()}
            />
            <Button
              label={cancelLabel}
              variant="neutral"
              isDisabled={isLoading}
              onPress={() => onDismiss()}
            />
          </View>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 20,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 340,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  content: { gap: spacing.controlGap, padding: PADDING, paddingBottom: 4 },
  error: { marginTop: spacing.controlGap },
  actions: { gap: spacing.controlGap, padding: PADDING, paddingTop: spacing.margin },
});
