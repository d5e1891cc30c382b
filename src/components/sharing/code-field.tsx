import * as Clipboard from 'expo-clipboard';
import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { parseCodeInput, type CodeInput, type CodeRejection } from '../../domain/code-input';
import { spacing } from '../../theme/metrics';
import { ChipButton } from '../chip';
import { Text } from '../text';
import { useAnnouncement } from '../use-announcement';
import { CodeCells } from './code-cells';

const REJECTION_HINTS: Record<CodeRejection, string> = {
  ambiguousCharacter: 'Codes never contain O, I, 0 or 1,\nbecause they look alike.',
  unsupportedCharacter: 'Codes use only the letters A to Z and the digits 2 to 9.',
  noCode: 'There is no code in what you pasted.',
};

// Both keyboards have Latin letters and digits, and neither composes words.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password';

interface CodeFieldProps extends Pick<TextInputProps, 'autoFocus' | 'autoComplete'> {
  label: string;
  code: string;
  codeLength: number;
  hasError: boolean;
  onChange(code: string): void;
  onSubmit(): void;
}

/**
 * One nearly transparent input covers the cells, so keyboards, paste and screen readers need no
 * special handling.
 */
export function CodeField({
  label,
  code,
  codeLength,
  hasError,
  onChange,
  onSubmit,
  ...inputProps
}: CodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [rejection, setRejection] = useState<CodeRejection | null>(null);
  const hint = rejection === null ? undefined : REJECTION_HINTS[rejection];
  useAnnouncement(hint);

  function applyInput(input: CodeInput) {
    setRejection(input.rejection);
    onChange(input.code);
  }

  async function pasteCode() {
    // A browser or a device policy can refuse the read, which is the same as an empty clipboard.
    const text = await Clipboard.getStringAsync().catch(() => '');
    const input = parseCodeInput(text, codeLength);
    applyInput(input.code === '' ? { code, rejection: 'noCode' } : input);
  }

  return (
    <View style={styles.field}>
      <View>
        <CodeCells
          code={code}
          cellCount={codeLength}
          tone={hasError ? 'error' : 'neutral'}
          activeIndex={isFocused ? Math.min(code.length, codeLength - 1) : undefined}
        />
        <TextInput
          aria-label={label}
          aria-invalid={hasError}
          accessibilityHint={`${codeLength} letters and digits`}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          keyboardType={KEYBOARD_TYPE}
          returnKeyType="go"
          {...inputProps}
          value={code}
          onChangeText={(text) => applyInput(parseCodeInput(text, codeLength, code))}
          onSubmitEditing={() => onSubmit()}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      {hint !== undefined && (
        <Text role="alert" variant="secondary" color="error" isCentered>
          {hint}
        </Text>
      )}
      <ChipButton
        label="Paste"
        icon="content-paste"
        tone="accent"
        onPress={() => void pasteCode()}
        style={styles.pasteButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.cardGap, marginBottom: -spacing.cardGap },
  // iOS ignores touches below an opacity of 0.01, and `caretHidden` removes Android's paste menu.
  // The tiny font keeps the text at the left edge, so that a tap puts the caret after it.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
    fontSize: 1,
    textAlign: 'left',
  },
  pasteButton: { alignSelf: 'center' },
});
