import { StyleSheet } from 'react-native';

import {
  getTemplate,
  getUniqueTemplateName,
  replaceTemplateFromList,
  updateTemplate,
} from '../../db/templates';
import { quoteText } from '../../domain/format';
import type { TemplateHeader } from '../../domain/template';
import { useStore } from '../../providers/runtime-context';
import { useQuery } from '../../providers/use-query';
import { useTemplateSummary } from '../../providers/use-templates';
import { Button } from '../button';
import { Card } from '../card';
import { Sheet } from '../sheet';
import { Text } from '../text';
import { showToast } from '../toast';
import { tryWrite } from '../try-write';
import { TemplateOverview } from './template-overview';

interface NameConflictSheetProps {
  listId: string;
  /** The name that the user entered. */
  name: string;
  existing: TemplateHeader;
  onSaveAsNew(name: string): void;
  onBack(): void;
  onDismiss(): void;
}

/** Offers to replace the template that already has the name, or to keep both. */
export function NameConflictSheet({
  listId,
  name,
  existing,
  onSaveAsNew,
  onBack,
  onDismiss,
}: NameConflictSheetProps) {
  const store = useStore();
  const summary = useTemplateSummary(existing.id);
  const uniqueName = useQuery('templates', getUniqueTemplateName, name);

  function replaceExisting() {
    const previous = getTemplate(store, existing.id);
    if (!previous) {
      return onSaveAsNew(name);
    }
    tryWrite(
      () => replaceTemplateFromList(store, previous.id, listId),
      () => {
        onDismiss();
        showToast(`Replaced template ${quoteText(previous.name)}`, {
          onUndo: () =>
            tryWrite(() => updateTemplate(store, previous.id, { items: previous.items })),
        });
      },
    );
  }

  return (
    <Sheet isVisible title={`${quoteText(existing.name, 24)} already exists`} onDismiss={onDismiss}>
      <Text variant="detail" color="onSurfaceVariant">
        {`Replace its items with this list’s, or keep both and save the new one as ${quoteText(uniqueName)}.`}
      </Text>
      {summary && (
        <Card style={styles.card}>
          <TemplateOverview summary={summary} isCompact />
        </Card>
      )}
      <Button label="Replace" onPress={replaceExisting} />
      <Button label="Keep both" variant="tonal" onPress={() => onSaveAsNew(uniqueName)} />
      <Button label="Change the name" variant="text" onPress={onBack} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ card: { marginVertical: 4 } });
