import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type ListRenderItem } from 'react-native';

import { getTemplateIdsByLastUse } from '../../db/template-summaries';
import { useQuery } from '../../providers/use-query';
import { spacing } from '../../theme/metrics';
import { CompactEmptyState } from '../compact-empty-state';
import { Sheet } from '../sheet';
import { MIN_SEARCHABLE_TEMPLATE_COUNT, TemplateList } from './template-list';

interface TemplatePickerSheetProps {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  renderItem: ListRenderItem<string>;
  onDismiss(): void;
}

/** Lists every template, most recently used first. It is visible while it is mounted. */
export function TemplatePickerSheet({
  title,
  subtitle,
  footer,
  renderItem,
  onDismiss,
}: TemplatePickerSheetProps) {
  const templateIds = useQuery('templates', getTemplateIdsByLastUse);
  const { height } = useWindowDimensions();
  const isSearchable = templateIds.length >= MIN_SEARCHABLE_TEMPLATE_COUNT;
  return (
    <Sheet
      isVisible
      title={title}
      subtitle={templateIds.length > 0 ? subtitle : undefined}
      hasOwnScrollView
      footer={footer}
      onDismiss={onDismiss}
    >
      <TemplateList
        templateIds={templateIds}
        renderItem={renderItem}
        ListEmptyComponent={NoTemplates}
        // At full height, the search field stays still while the number of results changes.
        style={isSearchable && { height }}
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

function NoTemplates() {
  return (
    <CompactEmptyState
      icon="content-copy"
      title="No templates yet"
      message="Choose “Save as template” in the menu of any list, and it will be here to import."
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.controlGap, paddingBottom: 4 },
});
