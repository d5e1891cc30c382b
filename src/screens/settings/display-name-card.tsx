import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { DiscardDialog } from '../../components/discard-dialog';
import { Icon } from '../../components/icon';
import { Row } from '../../components/row';
import { Sheet } from '../../components/sheet';
import { FormTextField } from '../../components/text-field';
import { Tile } from '../../components/tile';
import { tryWrite } from '../../components/try-write';
import { setDisplayName } from '../../db/profile';
import { displayNameSchema } from '../../domain/field-schemas';
import { MAX_DISPLAY_NAME_LENGTH } from '../../domain/limits';
import { useStore } from '../../providers/runtime-context';
import { spacing } from '../../theme/metrics';

const EXPLANATION = 'Shown to people you share with';

const formSchema = z.object({ name: displayNameSchema });

export function DisplayNameCard({ displayName }: { displayName: string }) {
  const [isEditing, setIsEditing] = useState(false);
  const title = displayName || 'Add your name';
  return (
    <>
      <Card>
        <Row
          aria-label={`Display name, ${title}`}
          leading={<Tile name={displayName} icon="account" size={52} isRound />}
          title={title}
          subtitle={EXPLANATION}
          trailing={<Icon name="pencil-outline" size={20} />}
          onPress={() => setIsEditing(true)}
          style={styles.row}
        />
      </Card>
      {isEditing && (
        <DisplayNameSheet displayName={displayName} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

function DisplayNameSheet({ displayName, onClose }: { displayName: string; onClose(): void }) {
  const store = useStore();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: { name: displayName },
  });

  const submit = handleSubmit(({ name }) =>
    isDirty ? tryWrite(() => setDisplayName(store, name), onClose) : onClose(),
  );

  return (
    <>
      <Sheet
        isVisible
        title="Your name"
        subtitle={EXPLANATION}
        footer={<Button label="Save" onPress={() => void submit()} />}
        onDismiss={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      >
        <FormTextField
          control={control}
          name="name"
          label="Display name"
          lengthLimit={MAX_DISPLAY_NAME_LENGTH}
          autoCapitalize="words"
          autoComplete="given-name"
          autoFocus
          returnKeyType="done"
          onSubmitEditing={() => void submit()}
        />
      </Sheet>
      <DiscardDialog
        isVisible={isConfirmingDiscard}
        title="Discard this name?"
        message="It hasn’t been saved yet."
        onDiscard={onClose}
        onDismiss={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.margin },
});
