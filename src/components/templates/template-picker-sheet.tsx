import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ListRenderItem } from 'react-native';

import { getTemplateIdsByLastUse } from '../../db/template-summaries';
import { useQuery } from '../../providers/use-query';
import { spacing } from '../../theme/metrics';
import { Sheet } from '../sheet';
import { Text } from '../text';
import { Tile } from '../tile';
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
    <View style={styles.empty}>
      <Tile icon="content-copy" size={64} />
      <Text variant="title" isCentered style={styles.emptyTitle}>
        No templates yet
      </Text>
      <Text variant="detail" color="onSurfaceVariant" isCentered>
        Choose “Save as template” in the menu of any list, and it will be here to import.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.controlGap, paddingBottom: 4 },
  empty: { alignItems: 'center', gap: 4, paddingHorizontal: 24, paddingVertical: spacing.margin },
  emptyTitle: { marginTop: spacing.controlGap },
});
