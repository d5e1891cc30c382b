import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { tryWrite } from '../../components/try-write';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { updateList } from '../../db/lists';
import { getChangedFields } from '../../domain/changed-fields';
import type { List } from '../../domain/list';
import { useStore } from '../../providers/runtime-context';
import { DeleteListButton } from './delete-list-button';
import { ListFormScreen } from './list-form-screen';
import { useListForm, type ListFormValues } from './use-list-form';

export function EditList({ list }: { list: List }) {
  const store = useStore();
  const navigation = useNavigation();
  // Saving compares with the values at opening, so another member's edit of the other field stays.
  const [initialValues] = useState<ListFormValues>({
    name: list.name,
    color: list.color ?? 'blue',
  });
  const form = useListForm(initialValues);
  const { discardDialog, allowLeaving } = useDiscardGuard(form.formState.isDirty);

  function saveList(values: ListFormValues) {
    tryWrite(
      () => updateList(store, list.id, getChangedFields(initialValues, values)),
      () => {
        allowLeaving();
        navigation.dispatch(StackActions.popTo('ListDetail', { listId: list.id }));
      },
    );
  }

  return (
    <ListFormScreen title="Edit list" form={form} onSave={saveList}>
      {list.isOwner && <DeleteListButton list={list} />}
      {discardDialog}
    </ListFormScreen>
  );
}
