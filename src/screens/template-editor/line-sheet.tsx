import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/button';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { RecurrenceFields } from '../../components/recurrence/recurrence-fields';
import { Sheet } from '../../components/sheet';
import { FormTextField } from '../../components/text-field';
import { titleSchema } from '../../domain/field-schemas';
import { MAX_TITLE_LENGTH } from '../../domain/limits';
import { recurrenceDraftSchema, toRecurrenceDraft } from '../../domain/recurrence-draft';
import type { TemplateItem } from '../../domain/template';
import { spacing } from '../../theme/metrics';

const formSchema = z.object({ title: titleSchema, recurrence: recurrenceDraftSchema });

interface LineSheetProps {
  item: TemplateItem;
  index: number;
  itemCount: number;
  onChange(item: TemplateItem): void;
  onMove(item: TemplateItem, offset: -1 | 1): void;
  onDismiss(): void;
}

/** Edits one line of the draft. Dismissing it keeps valid edits, as Done does. */
export function LineSheet({ item, index, itemCount, onChange, onMove, onDismiss }: LineSheetProps) {
  const [isDiscardDialogVisible, setIsDiscardDialogVisible] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: { title: item.title, recurrence: toRecurrenceDraft(item.recurrence) },
  });

  function applyEdits(fields: z.output<typeof formSchema>) {
    onChange({ id: item.id, ...fields });
    onDismiss();
  }

  return (
    <>
      <Sheet
        isVisible
        title="Edit line"
        subtitle={`Line ${index + 1} of ${itemCount}`}
        footer={<Button label="Done" onPress={() => void handleSubmit(applyEdits)()} />}
        onDismiss={() => void handleSubmit(applyEdits, () => setIsDiscardDialogVisible(true))()}
      >
        <FormTextField
          control={control}
          name="title"
          label="Title"
          lengthLimit={MAX_TITLE_LENGTH}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
        />
        <Controller
          control={control}
          name="recurrence"
          render={({ field }) => <RecurrenceFields value={field.value} onChange={field.onChange} />}
        />
        {itemCount > 1 && (
          <View style={styles.moveButtons}>
            <Button
              label="Move up"
              icon="arrow-up"
              variant="text"
              isDisabled={index === 0}
              onPress={() => onMove(item, -1)}
              style={styles.moveButton}
            />
            <Button
              label="Move down"
              icon="arrow-down"
              variant="text"
              isDisabled={index === itemCount - 1}
              onPress={() => onMove(item, 1)}
              style={styles.moveButton}
            />
          </View>
        )}
      </Sheet>
      <ConfirmDialog
        isVisible={isDiscardDialogVisible}
        title="Discard changes?"
        message="The line can’t be saved like this."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={onDismiss}
        onDismiss={() => setIsDiscardDialogVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  moveButtons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.controlGap },
  moveButton: { flexGrow: 1, paddingHorizontal: spacing.controlGap },
});
