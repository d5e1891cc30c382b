import { useCallback, useEffect, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { getMatchStatuses } from '../../db/template-matches';
import { getImportLimitMessage, getTemplate } from '../../db/templates';
import { getListTopic } from '../../db/topics';
import { formatCount } from '../../domain/format';
import type { Template } from '../../domain/template';
import { useStore } from '../../providers/runtime-context';
import { useQuery } from '../../providers/use-query';
import { spacing } from '../../theme/metrics';
import { ErrorBanner } from '../banner';
import { Button } from '../button';
import { Divider } from '../card';
import { Sheet } from '../sheet';
import { Text } from '../text';
import { ImportPreviewRow } from './import-preview-row';
import { importWithUndo } from './import-with-undo';

interface ImportPreviewSheetProps {
  listId: string;
  templateId: string;
  /** Returns to where the template was chosen. Also called when the template is deleted. */
  onBack(): void;
  onDismiss(): void;
}

/** Lets the user choose which items of a template to import. It is visible while it is mounted. */
export function ImportPreviewSheet({ templateId, ...props }: ImportPreviewSheetProps) {
  const template = useQuery('templates', getTemplate, templateId);
  const { onBack } = props;
  useEffect(() => {
    if (!template) {
      onBack();
    }
  }, [template, onBack]);
  return template ? <ItemSelectionSheet template={template} {...props} /> : null;
}

function ItemSelectionSheet({
  listId,
  template,
  onBack,
  onDismiss,
}: Omit<ImportPreviewSheetProps, 'templateId'> & { template: Template }) {
  const store = useStore();
  const { items } = template;
  const matchQuery = useMemo(() => ({ listId, templateItems: items }), [listId, items]);
  const matches = useQuery(getListTopic(listId), getMatchStatuses, matchQuery);
  const [excludedIds, setExcludedIds] = useState(
    () => new Set([...matches.keys()].filter((itemId) => matches.get(itemId) === 'open')),
  );

  const selectedCount = items.filter((item) => !excludedIds.has(item.id)).length;
  const isAllSelected = selectedCount === items.length;
  const limitQuery = useMemo(() => ({ listId, itemCount: selectedCount }), [listId, selectedCount]);
  const limitMessage = useQuery(getListTopic(listId), getImportLimitMessage, limitQuery);

  const toggleItem = useCallback((itemId: string) => {
    setExcludedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(itemId)) {
        nextIds.add(itemId);
      }
      return nextIds;
    });
  }, []);

  function toggleAll() {
    setExcludedIds(new Set(isAllSelected ? items.map((item) => item.id) : []));
  }

  function importSelection() {
    if (importWithUndo(store, listId, template.id, { excludedIds })) {
      onDismiss();
    }
  }

  const footer = (
    <>
      {limitMessage !== null && <ErrorBanner message={limitMessage} />}
      <View style={styles.actions}>
        <Button label="Back" variant="neutral" onPress={onBack} />
        <Button
          label={selectedCount === 0 ? 'Add items' : `Add ${formatCount(selectedCount, 'item')}`}
          isDisabled={selectedCount === 0 || limitMessage !== null}
          onPress={importSelection}
          style={styles.fill}
        />
      </View>
    </>
  );

  return (
    <Sheet isVisible title={template.name} hasOwnScrollView footer={footer} onDismiss={onDismiss}>
      <View style={styles.toolbar}>
        <Text variant="detail" color="onSurfaceVariant" style={styles.fill}>
          {`${selectedCount} of ${items.length} selected`}
        </Text>
        <Button
          label={isAllSelected ? 'Select none' : 'Select all'}
          variant="text"
          onPress={toggleAll}
        />
      </View>
      <Divider />
      <FlatList
        data={items}
        renderItem={({ item }) => (
          <ImportPreviewRow
            item={item}
            matchStatus={matches.get(item.id)}
            isSelected={!excludedIds.has(item.id)}
            onToggle={toggleItem}
          />
        )}
        initialNumToRender={14}
        windowSize={7}
      />
      <Divider />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -14,
    paddingStart: spacing.margin,
  },
  actions: { flexDirection: 'row', gap: spacing.controlGap },
  fill: { flex: 1 },
});
