import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { reopenWithUndo } from '../../components/capture/undoable-actions';
import { MenuRow, Sheet } from '../../components/sheet';
import { ImportTemplateSheet } from '../../components/templates/import-template-sheet';
import { SaveAsTemplateSheet } from '../../components/templates/save-as-template-sheet';
import { showErrorToast } from '../../components/toast';
import {
  getActiveItemCount,
  getActiveItemIds,
  getActiveItems,
  getDoneItemCount,
  getDoneItems,
} from '../../db/item-queries';
import { getListTopic } from '../../db/topics';
import { formatItemLines } from '../../domain/item-text';
import type { List } from '../../domain/list';
import { useRuntime, useStore } from '../../providers/runtime-context';
import { useQuery } from '../../providers/use-query';

type TemplateSheet = 'save' | 'import';

interface ListMenuProps {
  list: List;
  isVisible: boolean;
  onDismiss(): void;
  /** Receives the first item of an import. */
  onItemAdded(itemId: string): void;
}

/** The list's menu, and the sheets that it opens. */
export function ListMenu({ list, isVisible, onDismiss, onItemAdded }: ListMenuProps) {
  const store = useStore();
  const idsBeforeImport = useRef(new Set<string>());
  const [templateSheet, setTemplateSheet] = useState<TemplateSheet | null>(null);

  function openTemplateSheet(sheet: TemplateSheet) {
    idsBeforeImport.current = new Set(getActiveItemIds(store, list.id));
    setTemplateSheet(sheet);
  }

  function closeImportSheet() {
    setTemplateSheet(null);
    const addedId = getActiveItemIds(store, list.id).find((id) => !idsBeforeImport.current.has(id));
    if (addedId !== undefined) {
      onItemAdded(addedId);
    }
  }

  return (
    <>
      <Sheet isVisible={isVisible} title={list.name} onDismiss={onDismiss}>
        <MenuRows list={list} onDismiss={onDismiss} onOpenTemplateSheet={openTemplateSheet} />
      </Sheet>
      <SaveAsTemplateSheet
        listId={list.id}
        isVisible={templateSheet === 'save'}
        onDismiss={() => setTemplateSheet(null)}
      />
      <ImportTemplateSheet
        listId={list.id}
        isVisible={templateSheet === 'import'}
        onDismiss={closeImportSheet}
      />
    </>
  );
}

interface MenuRowsProps extends Pick<ListMenuProps, 'list' | 'onDismiss'> {
  onOpenTemplateSheet(sheet: TemplateSheet): void;
}

function MenuRows({ list, onDismiss, onOpenTemplateSheet }: MenuRowsProps) {
  const { store, services } = useRuntime();
  const navigation = useNavigation();
  const listId = list.id;
  const activeCount = useQuery(getListTopic(listId), getActiveItemCount, listId);
  const doneCount = useQuery(getListTopic(listId), getDoneItemCount, listId);

  const dismissAndRun = (action: () => void) => () => {
    onDismiss();
    action();
  };

  function sendAsText() {
    services
      .shareText(formatItemLines(getActiveItems(store, listId)))
      .catch(() => showErrorToast('Couldn’t open sharing. Try again.'));
  }

  return (
    <>
      {list.isOwner && (
        <MenuRow
          icon="account-plus-outline"
          title="Share"
          onPress={dismissAndRun(() => navigation.navigate('Share', { listId }))}
        />
      )}
      <MenuRow
        icon="content-copy"
        title="Save as template"
        isDisabled={activeCount + doneCount === 0}
        onPress={dismissAndRun(() => onOpenTemplateSheet('save'))}
      />
      <MenuRow
        icon="tray-arrow-down"
        title="Import template"
        onPress={dismissAndRun(() => onOpenTemplateSheet('import'))}
      />
      <MenuRow
        icon="bell-outline"
        title="Reminders"
        onPress={dismissAndRun(() => navigation.navigate('Reminders', { listId }))}
      />
      <MenuRow
        icon="account-multiple-outline"
        title="Members"
        onPress={dismissAndRun(() => navigation.navigate('Members', { listId }))}
      />
      <MenuRow
        icon="pencil-outline"
        title="Edit list"
        onPress={dismissAndRun(() => navigation.navigate('ListEditor', { listId }))}
      />
      <MenuRow
        icon="send-outline"
        title="Send as text"
        isDisabled={activeCount === 0}
        onPress={dismissAndRun(sendAsText)}
      />
      <MenuRow
        icon="restore"
        title="Untick all"
        isDisabled={doneCount === 0}
        onPress={dismissAndRun(() => reopenWithUndo(store, listId, getDoneItems(store, listId)))}
      />
    </>
  );
}
