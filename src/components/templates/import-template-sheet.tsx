import { useCallback, useState } from 'react';

import { useStore } from '../../providers/runtime-context';
import { ErrorBanner } from '../banner';
import { ImportPreviewSheet } from './import-preview-sheet';
import { importWithUndo } from './import-with-undo';
import { TemplateImportCard } from './template-import-card';
import { TemplatePickerSheet } from './template-picker-sheet';

interface ImportTemplateSheetProps {
  listId: string;
  isVisible: boolean;
  onDismiss(): void;
}

export function ImportTemplateSheet({ isVisible, ...props }: ImportTemplateSheetProps) {
  return isVisible ? <ImportSteps {...props} /> : null;
}

function ImportSteps({ listId, onDismiss }: Omit<ImportTemplateSheetProps, 'isVisible'>) {
  const store = useStore();
  const [previewedId, setPreviewedId] = useState<string | null>(null);
  const [limitMessage, setLimitMessage] = useState<string | null>(null);

  const importWhole = useCallback(
    (templateId: string) => {
      if (importWithUndo(store, listId, templateId, { onOverLimit: setLimitMessage })) {
        onDismiss();
      }
    },
    [store, listId, onDismiss],
  );

  if (previewedId !== null) {
    return (
      <ImportPreviewSheet
        listId={listId}
        templateId={previewedId}
        onBack={() => setPreviewedId(null)}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <TemplatePickerSheet
      title="Import template"
      subtitle="Tap one to add all of its items."
      footer={limitMessage !== null && <ErrorBanner message={limitMessage} />}
      renderItem={({ item }) => (
        <TemplateImportCard templateId={item} onImport={importWhole} onPreview={setPreviewedId} />
      )}
      onDismiss={onDismiss}
    />
  );
}
