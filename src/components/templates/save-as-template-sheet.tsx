import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getItemCount } from '../../db/item-queries';
import { findTemplateByName, saveListAsTemplate } from '../../db/templates';
import { getListTopic } from '../../db/topics';
import { templateNameSchema } from '../../domain/field-schemas';
import { formatCount, quoteText } from '../../domain/format';
import { MAX_TEMPLATE_ITEM_COUNT, MAX_TEMPLATE_NAME_LENGTH } from '../../domain/limits';
import type { List } from '../../domain/list';
import type { TemplateHeader } from '../../domain/template';
import { useStore } from '../../providers/runtime-context';
import { useList } from '../../providers/use-list';
import { useQuery } from '../../providers/use-query';
import { Banner, ErrorBanner } from '../banner';
import { Button } from '../button';
import { DiscardDialog } from '../discard-dialog';
import { Sheet } from '../sheet';
import { FormTextField } from '../text-field';
import { showToast } from '../toast';
import { tryWrite } from '../try-write';
import { NameConflictSheet } from './name-conflict-sheet';

const TITLE = 'Save as template';

const formSchema = z.object({ name: templateNameSchema });

interface SaveAsTemplateSheetProps {
  listId: string;
  isVisible: boolean;
  onDismiss(): void;
}

export function SaveAsTemplateSheet({ isVisible, ...props }: SaveAsTemplateSheetProps) {
  return isVisible ? <SaveSteps {...props} /> : null;
}

function SaveSteps({ listId, onDismiss }: Omit<SaveAsTemplateSheetProps, 'isVisible'>) {
  const list = useList(listId);
  const itemCount = useQuery(getListTopic(listId), getItemCount, listId);

  if (!list) {
    return null;
  }
  if (itemCount > 0 && itemCount <= MAX_TEMPLATE_ITEM_COUNT) {
    return <NameSheet list={list} itemCount={itemCount} onDismiss={onDismiss} />;
  }
  return (
    <Sheet isVisible title={TITLE} onDismiss={onDismiss}>
      {itemCount === 0 ? (
        <Banner
          icon="playlist-plus"
          title="This list is empty"
          message="Add some items first, then save them as a template."
        />
      ) : (
        <ErrorBanner
          title={`This list has ${itemCount} items`}
          message={`A template holds ${MAX_TEMPLATE_ITEM_COUNT}, and done items count too. Delete at least ${itemCount - MAX_TEMPLATE_ITEM_COUNT}, then try again.`}
        />
      )}
      <Button label="OK" onPress={onDismiss} />
    </Sheet>
  );
}

interface NameSheetProps {
  list: List;
  itemCount: number;
  onDismiss(): void;
}

function NameSheet({ list, itemCount, onDismiss }: NameSheetProps) {
  const store = useStore();
  const [conflict, setConflict] = useState<{ name: string; existing: TemplateHeader } | null>(null);
  const [isDiscardDialogVisible, setIsDiscardDialogVisible] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: { name: list.name },
  });

  function saveAsNew(name: string) {
    tryWrite(
      () => saveListAsTemplate(store, list.id, name),
      () => {
        onDismiss();
        showToast(`Saved template ${quoteText(name)}`);
      },
    );
  }

  const submit = handleSubmit(({ name }) => {
    const existing = findTemplateByName(store, name);
    if (existing) {
      setConflict({ name, existing });
    } else {
      saveAsNew(name);
    }
  });

  if (conflict) {
    return (
      <NameConflictSheet
        {...conflict}
        listId={list.id}
        onSaveAsNew={saveAsNew}
        onBack={() => setConflict(null)}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <>
      <Sheet
        isVisible
        title={TITLE}
        subtitle={`Copies ${formatCount(itemCount, 'item')}, ticked or not. Only you can see it.`}
        footer={<Button label="Save" onPress={() => void submit()} />}
        onDismiss={isDirty ? () => setIsDiscardDialogVisible(true) : onDismiss}
      >
        <FormTextField
          control={control}
          name="name"
          label="Template name"
          lengthLimit={MAX_TEMPLATE_NAME_LENGTH}
          selectTextOnFocus
          returnKeyType="done"
          onSubmitEditing={() => void submit()}
        />
      </Sheet>
      <DiscardDialog
        isVisible={isDiscardDialogVisible}
        title="Discard this template?"
        message="It hasn’t been saved yet."
        onDiscard={onDismiss}
        onDismiss={() => setIsDiscardDialogVisible(false)}
      />
    </>
  );
}
