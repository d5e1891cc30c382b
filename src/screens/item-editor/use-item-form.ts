import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { deleteWithUndo } from '../../components/capture/undoable-actions';
import { showToast } from '../../components/toast';
import { tryWrite } from '../../components/try-write';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { saveItemEdit, type ItemEdit } from '../../db/item-edit';
import { getItem } from '../../db/item-queries';
import { moveItemToList } from '../../db/items';
import { getList } from '../../db/lists';
import { noteSchema, titleSchema } from '../../domain/field-schemas';
import { quoteText } from '../../domain/format';
import type { Item } from '../../domain/item';
import { recurrenceDraftSchema, toRecurrenceDraft } from '../../domain/recurrence-draft';
import { useStore } from '../../providers/runtime-context';

const itemFormSchema = z.object({
  title: titleSchema,
  note: noteSchema,
  recurrence: recurrenceDraftSchema,
  listId: z.string(),
  index: z.number().nullable(),
});

export function useItemForm(original: Item) {
  const store = useStore();
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(itemFormSchema),
    mode: 'onChange',
    defaultValues: {
      title: original.title,
      note: original.note,
      recurrence: toRecurrenceDraft(original.recurrence),
      listId: original.listId,
      index: null,
    },
  });
  const { discardDialog, allowLeaving } = useDiscardGuard(formState.isDirty);

  function closeEditor() {
    setIsClosing(true);
    allowLeaving();
    navigation.goBack();
  }

  function saveEdit(edit: ItemEdit) {
    // A second press, during the closing animation, would add a moved item again.
    if (!navigation.isFocused()) {
      return;
    }
    // The chosen list can have been deleted while the editor was open.
    const targetList = edit.listId === original.listId ? undefined : getList(store, edit.listId);
    const listId = targetList?.id ?? original.listId;
    tryWrite(
      () => saveItemEdit(store, original, { ...edit, listId }),
      (itemId) => {
        if (targetList && itemId !== undefined) {
          const moveBack = () => moveItemToList(store, itemId, original.listId, original.position);
          showToast(`Moved ${quoteText(edit.title)} to ${quoteText(targetList.name)}`, {
            onUndo: () => tryWrite(moveBack),
          });
        }
        closeEditor();
      },
    );
  }

  function deleteItem() {
    const item = getItem(store, original.id);
    if (item && deleteWithUndo(store, item.listId, [item])) {
      closeEditor();
    }
  }

  return { control, discardDialog, isClosing, save: handleSubmit(saveEdit), deleteItem };
}
