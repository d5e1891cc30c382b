import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTemplateIdsByLastUse } from '../../db/template-summaries';
import { useStore } from '../../providers/runtime-context';
import { useQuery } from '../../providers/use-query';
import { spacing } from '../../theme/metrics';
import { Button } from '../button';
import { SectionHeader } from '../section-header';
import { ImportPreviewSheet } from './import-preview-sheet';
import { ImportTemplateSheet } from './import-template-sheet';
import { importWithUndo } from './import-with-undo';
import { TemplateImportCard } from './template-import-card';

const SUGGESTION_COUNT = 3;

/** Offers the most recently used templates in an empty list. Renders nothing without templates. */
export function TemplateSuggestions({ listId }: { listId: string }) {
  const store = useStore();
  const templateIds = useQuery('templates', getTemplateIdsByLastUse);
  const [previewedId, setPreviewedId] = useState<string | null>(null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const closePreview = useCallback(() => setPreviewedId(null), []);

  if (templateIds.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionHeader title="Start from a template" />
      <View style={styles.cards}>
        {templateIds.slice(0, SUGGESTION_COUNT).map((templateId) => (
          <TemplateImportCard
            key={templateId}
            templateId={templateId}
            onImport={() => importWithUndo(store, listId, templateId)}
            onPreview={setPreviewedId}
          />
        ))}
        {templateIds.length > SUGGESTION_COUNT && (
          <Button
            label={`All ${templateIds.length} templates`}
            variant="text"
            onPress={() => setIsPickerVisible(true)}
          />
        )}
      </View>
      {previewedId !== null && (
        <ImportPreviewSheet
          listId={listId}
          templateId={previewedId}
          onBack={closePreview}
          onDismiss={closePreview}
        />
      )}
      <ImportTemplateSheet
        listId={listId}
        isVisible={isPickerVisible}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.formGap },
  cards: { gap: spacing.controlGap },
});
