import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getProfile, setDisplayName } from '../../db/profile';
import { displayNameSchema } from '../../domain/field-schemas';
import { MAX_DISPLAY_NAME_LENGTH } from '../../domain/limits';
import { normalizeLine } from '../../domain/text';
import { useStore } from '../../providers/runtime-context';
import { spacing } from '../../theme/metrics';
import { Text } from '../text';
import { TextField } from '../text-field';
import { tryWrite } from '../try-write';

/** The state of a name field that is offered when the screen opens without a display name. */
export function useOptionalName() {
  const store = useStore();
  const [isOffered] = useState(() => getProfile(store).displayName === '');
  const [text, setText] = useState('');
  const { data: name, error } = displayNameSchema.safeParse(text);
  const errorMessage = normalizeLine(text) === '' ? undefined : error?.issues[0]?.message;

  /** Saves a valid name, and ignores an empty or invalid one. */
  function saveName() {
    if (name !== undefined && name !== getProfile(store).displayName) {
      tryWrite(() => setDisplayName(store, name));
    }
  }

  return { isOffered, text, errorMessage, setText, saveName };
}

export function OptionalNameField({ state }: { state: ReturnType<typeof useOptionalName> }) {
  if (!state.isOffered) {
    return null;
  }
  return (
    <View style={styles.field}>
      <TextField
        label="Display name"
        placeholder="Optional"
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="done"
        lengthLimit={MAX_DISPLAY_NAME_LENGTH}
        value={state.text}
        errorMessage={state.errorMessage}
        onChangeText={state.setText}
        onBlur={state.saveName}
      />
      {state.errorMessage === undefined && (
        <Text variant="secondary" color="onSurfaceVariant" style={styles.hint}>
          Shown to people you share with
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.rowGap },
  hint: { paddingHorizontal: spacing.margin },
});
