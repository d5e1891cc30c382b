import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { TemplateChoice } from '../../components/templates/template-choice';
import { tryWrite } from '../../components/try-write';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { createList, getLists } from '../../db/lists';
import { createListFromTemplate, getTemplate } from '../../db/templates';
import { getLeastUsedColor } from '../../domain/list-color';
import type { TemplateHeader } from '../../domain/template';
import { useStore } from '../../providers/runtime-context';
import { ListFormScreen } from './list-form-screen';
import { useListForm, type ListFormValues } from './use-list-form';

export function NewList({ initialTemplateId }: { initialTemplateId: string | undefined }) {
  const store = useStore();
  const navigation = useNavigation();
  const [template, setTemplate] = useState<TemplateHeader | null>(
    () => (initialTemplateId && getTemplate(store, initialTemplateId)) || null,
  );
  const [color] = useState(() => getLeastUsedColor(getLists(store)));
  const form = useListForm({ name: template?.name ?? '', color });
  const isNameTyped = !['', template?.name].includes(form.watch('name').trim());
  const { discardDialog, allowLeaving } = useDiscardGuard(isNameTyped);
  const isCreated = useRef(false);

  function chooseTemplate(chosenTemplate: TemplateHeader | null) {
    setTemplate(chosenTemplate);
    if (!isNameTyped) {
      form.setValue('name', chosenTemplate?.name ?? '');
      form.clearErrors('name');
    }
  }

  function saveList(fields: ListFormValues) {
    // Validation is asynchronous, so a double tap on Save submits twice.
    if (isCreated.current) {
      return;
    }
    isCreated.current = tryWrite(
      () =>
        template ? createListFromTemplate(store, fields, template.id) : createList(store, fields),
      (listId) => {
        allowLeaving();
        navigation.dispatch(StackActions.replace('ListDetail', { listId, isNew: !template }));
      },
    );
  }

  return (
    <ListFormScreen title="New list" form={form} hasAutoFocus onSave={saveList}>
      <TemplateChoice templateId={template?.id ?? null} onChange={chooseTemplate} />
      {discardDialog}
    </ListFormScreen>
  );
}
