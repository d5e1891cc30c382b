import { useState } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';

import { quoteText } from '../../domain/format';
import { useMatchingTemplateIds } from '../../providers/use-templates';
import { spacing } from '../../theme/metrics';
import { CompactEmptyState } from '../compact-empty-state';
import { TemplateSearchField } from './template-search-field';

export const MIN_SEARCHABLE_TEMPLATE_COUNT = 8;

interface TemplateListProps extends Omit<FlatListProps<string>, 'data'> {
  templateIds: string[];
}

/** A virtualized list of templates, below a search field once there are many. */
export function TemplateList({ templateIds, contentContainerStyle, ...props }: TemplateListProps) {
  const [query, setQuery] = useState('');
  const matchingIds = useMatchingTemplateIds(templateIds, query);
  const hasQuery = query !== '';
  return (
    <>
      {(hasQuery || templateIds.length >= MIN_SEARCHABLE_TEMPLATE_COUNT) && (
        <TemplateSearchField query={query} onChange={setQuery} />
      )}
      <FlatList
        {...props}
        data={matchingIds}
        keyExtractor={getKey}
        // Each mounted row parses its template again whenever any template changes.
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={hasQuery ? <NoMatches query={query} /> : props.ListEmptyComponent}
        contentContainerStyle={[styles.content, contentContainerStyle]}
      />
    </>
  );
}

function getKey(templateId: string): string {
  return templateId;
}

function NoMatches({ query }: { query: string }) {
  return (
    <CompactEmptyState
      icon="magnify"
      title="No matches"
      message={`No template has ${quoteText(query.trim(), 30)} in its name or items. Try another word.`}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.cardGap, paddingHorizontal: spacing.margin },
});
