import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';

import { parseCapture } from '../../domain/capture';
import { MAX_TITLE_LENGTH } from '../../domain/limits';
import { parseQuickAdd } from '../../domain/quick-add';
import { formatRecurrence } from '../../domain/recurrence-text';
import { countCodePoints } from '../../domain/text';
import { MAX_FONT_SCALE, radius, size, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { typography } from '../../theme/typography';
import { ChipButton } from '../chip';
import { Icon } from '../icon';
import { IconButton } from '../icon-button';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { useAnnouncement } from '../use-announcement';
import { useCaptureText, type CaptureHandlers } from './use-capture-text';

const BORDER_WIDTH = 2;
const MAX_INPUT_HEIGHT = 100;

export interface CaptureFieldHandle {
  /** Submits the typed text, as Return does. Returns whether the field is empty afterwards. */
  submit(): boolean;
  focus(): void;
}

interface CaptureFieldProps extends CaptureHandlers {
  /** The accessible name and the placeholder. */
  label: string;
  autoFocus?: boolean;
  /** Renders chips below the field for the title that is being typed. */
  renderHints?(title: string, clear: () => void): ReactNode;
  ref?: Ref<CaptureFieldHandle>;
}

/** Turns a typed line, or pasted lines, into items. It keeps the focus after Return. */
export function CaptureField({
  label,
  autoFocus,
  renderHints,
  ref,
  ...handlers
}: CaptureFieldProps) {
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const capture = useCaptureText(handlers);
  useImperativeHandle(ref, () => ({
    submit: () => capture.submit(),
    focus: () => inputRef.current?.focus(),
  }));

  const { items, overlongLines } = parseCapture(capture.text, capture.isLiteral);
  const typedItem = items.length === 1 ? items[0] : undefined;
  const hasError = overlongLines.length > 0;
  const borderColor = hasError ? colors.error : isFocused ? colors.primary : colors.surfaceVariant;
  const backgroundColor = isFocused || hasError ? colors.surface : colors.surfaceVariant;

  return (
    <View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[styles.field, { borderColor, backgroundColor }]}
      >
        <Icon name="plus" color="primary" />
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={hasError}
          placeholder={label}
          value={capture.text}
          autoFocus={autoFocus}
          // A single-line input would lose the line breaks of pasted text.
          multiline
          submitBehavior="submit"
          enterKeyHint="done"
          onChangeText={capture.handleChangeText}
          onSubmitEditing={(event) => capture.handleSubmitText(event.nativeEvent.text)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          selectionColor={colors.textSelection}
          selectionHandleColor={colors.primary}
          style={[typography.input, styles.input, { color: colors.onSurface }]}
        />
        {(hasError || items.length > 1) && (
          <IconButton icon="close" label="Clear text" onPress={capture.clear} />
        )}
        {items.length > 0 && (
          <Touchable aria-label="Add" onPress={() => capture.submit()} style={styles.addTarget}>
            <View style={[styles.addButton, { backgroundColor: colors.primary }]}>
              <Icon name="arrow-up" size={20} color="onPrimary" />
            </View>
          </Touchable>
        )}
      </Pressable>
      {hasError && <LengthError lines={overlongLines} isLiteral={capture.isLiteral} />}
      {typedItem && (
        <View style={styles.hints}>
          {typedItem.recurrence && (
            <ChipButton
              label={formatRecurrence(typedItem.recurrence)}
              accessibilityHint="Keeps these words in the title instead"
              icon="repeat"
              trailingIcon="close"
              tone="accent"
              onPress={capture.keepIntervalAsText}
            />
          )}
          {renderHints?.(typedItem.title, capture.clear)}
        </View>
      )}
    </View>
  );
}

function LengthError({ lines, isLiteral }: { lines: string[]; isLiteral: boolean }) {
  const [line = ''] = lines;
  const length = countCodePoints(isLiteral ? line : parseQuickAdd(line).title);
  const message =
    lines.length === 1
      ? `Too long to add. Use ${MAX_TITLE_LENGTH} characters or fewer.`
      : `${lines.length} lines are too long to add. Use ${MAX_TITLE_LENGTH} characters or fewer.`;
  useAnnouncement(message);
  return (
    <View style={styles.error}>
      <Text role="alert" variant="secondary" color="error" style={styles.errorMessage}>
        {message}
      </Text>
      {lines.length === 1 && (
        <Text variant="secondary" color="error">{`${length}/${MAX_TITLE_LENGTH}`}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.button,
    paddingStart: 13,
    paddingEnd: 2,
    borderWidth: BORDER_WIDTH,
    borderRadius: radius.card,
  },
  input: {
    flex: 1,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: 12,
    // A margin, because padding would scroll with long text.
    marginVertical: 12,
    paddingTop: 0,
    paddingBottom: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  addTarget: { width: size.touchTarget, height: size.touchTarget, padding: 4 },
  addButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
  hints: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.rowGap,
    // A chip's touch target extends beyond its pill, into the gap below the field.
    marginTop: 4,
    marginBottom: -4,
  },
  error: { flexDirection: 'row', gap: spacing.controlGap, paddingHorizontal: 4, paddingTop: 6 },
  errorMessage: { flex: 1 },
});
