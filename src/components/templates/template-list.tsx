import { useState } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { quoteText } from '../../domain/format';
import { useMatchingTemplateIds } from '../../providers/use-templates';
import { spacing } from '../../theme/metrics';
import { Text } from '../text';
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
    <View style={styles.noMatches}>
      <Text variant="title" isCentered>
        No matches
      </Text>
      <Text variant="detail" color="onSurfaceVariant" isCentered>
        {`No template has ${quoteText(query.trim(), 30)} in its name or items. Try another word.`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.cardGap, paddingHorizontal: spacing.margin },
  noMatches: { gap: 4, padding: 32 },
});
