import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/button';
import { MenuRow, Sheet } from '../../components/sheet';
import { importWithUndo } from '../../components/templates/import-with-undo';
import { showToast } from '../../components/toast';
import { tryWrite } from '../../components/try-write';
import {
  deleteTemplate,
  duplicateTemplate,
  getTemplate,
  restoreTemplate,
} from '../../db/templates';
import { quoteText } from '../../domain/format';
import { summarizeTemplate, type Template } from '../../domain/template';
import { formatTemplateSubtitle } from '../../domain/template-format';
import { useStore } from '../../providers/runtime-context';
import { useQuery } from '../../providers/use-query';
import { ListPickerSheet } from './list-picker-sheet';

interface TemplateActionSheetProps {
  templateId: string;
  onDismiss(): void;
}

/** It is visible while it is mounted and the template exists. */
export function TemplateActionSheet({ templateId, onDismiss }: TemplateActionSheetProps) {
  const store = useStore();
  const navigation = useNavigation();
  const template = useQuery('templates', getTemplate, templateId);
  const [isPickingList, setIsPickingList] = useState(false);
  const [limitMessage, setLimitMessage] = useState<string | null>(null);

  function importIntoList(listId: string) {
    if (importWithUndo(store, listId, templateId, { onOverLimit: setLimitMessage })) {
      onDismiss();
      navigation.navigate('ListDetail', { listId });
    }
  }

  function openNewList() {
    onDismiss();
    navigation.navigate('ListEditor', { templateId });
  }

  function openEditor() {
    onDismiss();
    navigation.navigate('TemplateEditor', { templateId });
  }

  function createDuplicate(original: Template) {
    onDismiss();
    tryWrite(
      () => duplicateTemplate(store, original),
      (name) => showToast(`Duplicated as ${quoteText(name)}`),
    );
  }

  function deleteWithUndo(deleted: Template) {
    onDismiss();
    tryWrite(
      () => deleteTemplate(store, deleted.id),
      () =>
        showToast(`Deleted ${quoteText(deleted.name)}`, {
          onUndo: () => tryWrite(() => restoreTemplate(store, deleted)),
        }),
    );
  }

  if (!template) {
    return null;
  }
  if (isPickingList) {
    return (
      <ListPickerSheet
        template={template}
        limitMessage={limitMessage}
        onPick={importIntoList}
        onCreateList={openNewList}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <Sheet
      isVisible
      title={template.name}
      subtitle={formatTemplateSubtitle(summarizeTemplate(template))}
      onDismiss={onDismiss}
    >
      <Button label="Import into…" icon="tray-arrow-down" onPress={() => setIsPickingList(true)} />
      <Button
        label="New list from template"
        icon="plus"
        variant="tonal"
        onPress={openNewList}
        style={styles.lastButton}
      />
      <MenuRow icon="pencil-outline" title="Edit" onPress={openEditor} />
      <MenuRow
        icon="content-duplicate"
        title="Duplicate"
        onPress={() => createDuplicate(template)}
      />
      <MenuRow icon="trash-can-outline" title="Delete" onPress={() => deleteWithUndo(template)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ lastButton: { marginBottom: 6 } });
