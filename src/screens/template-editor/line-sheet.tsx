import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { DiscardDialog } from '../../components/discard-dialog';
import { PositionRow } from '../../components/position-row';
import { RecurrenceFields } from '../../components/recurrence/recurrence-fields';
import { Sheet } from '../../components/sheet';
import { FormTextField } from '../../components/text-field';
import { titleSchema } from '../../domain/field-schemas';
import { MAX_TITLE_LENGTH } from '../../domain/limits';
import { recurrenceDraftSchema, toRecurrenceDraft } from '../../domain/recurrence-draft';
import type { TemplateItem } from '../../domain/template';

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
          <Card>
            <PositionRow
              index={index}
              itemCount={itemCount}
              onMove={(offset) => onMove(item, offset)}
            />
          </Card>
        )}
      </Sheet>
      <DiscardDialog
        isVisible={isDiscardDialogVisible}
        message="The line can’t be saved like this."
        onDiscard={onDismiss}
        onDismiss={() => setIsDiscardDialogVisible(false)}
      />
    </>
  );
}
