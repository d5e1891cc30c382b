import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Pressable, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { countCodePoints } from '../domain/text';
import { MAX_FONT_SCALE, radius, size, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { typography } from '../theme/typography';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

/** The share of `lengthLimit` from which the counter shows. */
const COUNTER_THRESHOLD = 0.8;

interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  errorMessage?: string;
  /** In code points. It drives the counter only: longer text is kept, for validation to refuse. */
  lengthLimit?: number;
  ref?: Ref<TextInput | null>;
}

export function TextField({
  label,
  errorMessage,
  lengthLimit,
  ref,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  useAnnouncement(errorMessage);

  const hasError = errorMessage !== undefined;
  const highlight = hasError ? 'error' : 'primary';
  const isHighlighted = hasError || isFocused;

  return (
    <View style={styles.field}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={[
          styles.card,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
          isHighlighted && [styles.highlightedCard, { borderColor: colors[highlight] }],
        ]}
      >
        <View style={styles.labelRow}>
          <Text
            aria-hidden
            variant="secondary"
            color={isHighlighted ? highlight : 'onSurfaceVariant'}
            style={styles.label}
          >
            {label}
          </Text>
          {lengthLimit !== undefined && <LengthCounter text={props.value} limit={lengthLimit} />}
        </View>
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={hasError}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          selectionColor={colors.textSelection}
          selectionHandleColor={colors.primary}
          {...props}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[typography.input, styles.input, { color: colors.onSurface }, style]}
        />
      </Pressable>
      {hasError && (
        <Text role="alert" variant="secondary" color="error" style={styles.error}>
          {errorMessage}
        </Text>
      )}
    </View>
  );
}

function LengthCounter({ text, limit }: { text: string; limit: number }) {
  const length = countCodePoints(text);
  if (length < limit * COUNTER_THRESHOLD) {
    return null;
  }
  return (
    <Text variant="secondary" color={length > limit ? 'error' : 'onSurfaceVariant'}>
      {`${length}/${limit}`}
    </Text>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'errorMessage' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A text field bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  card: {
    paddingHorizontal: spacing.margin,
    paddingTop: 11,
    paddingBottom: 9,
    borderWidth: size.border,
    borderRadius: radius.card,
  },
  // The padding gives up the point that the border gains, so the text does not move.
  highlightedCard: {
    paddingHorizontal: spacing.margin - 1,
    paddingTop: 10,
    paddingBottom: 8,
    borderWidth: 2,
  },
  labelRow: { flexDirection: 'row', gap: spacing.controlGap },
  label: { flex: 1 },
  input: {
    paddingHorizontal: 0,
    paddingTop: 3,
    paddingBottom: 3,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  error: { paddingHorizontal: spacing.margin },
});
