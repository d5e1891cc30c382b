import { useDeferredValue, useMemo } from 'react';

import type { Store } from '../db/store';
import { getTemplateSearchEntries, getTemplateSummary } from '../db/template-summaries';
import type { TemplateSummary } from '../domain/template';
import { searchTemplates, type TemplateSearchEntry } from '../domain/template-search';
import { useQuery } from './use-query';

/** Returns undefined once the template is deleted. */
export function useTemplateSummary(templateId: string): TemplateSummary | undefined {
  return useQuery('templates', getTemplateSummary, templateId);
}

/** Returns the ids of the templates that match `query`, or `templateIds` while it is blank. */
export function useMatchingTemplateIds(templateIds: string[], query: string): string[] {
  const deferredQuery = useDeferredValue(query.trim());
  const isSearching = deferredQuery !== '';
  const entries = useQuery('templates', getEntriesIfSearching, isSearching);
  return useMemo(
    () => (isSearching ? searchTemplates(entries, deferredQuery) : templateIds),
    [isSearching, entries, deferredQuery, templateIds],
  );
}

function getEntriesIfSearching(store: Store, isSearching: boolean): TemplateSearchEntry[] {
  return isSearching ? getTemplateSearchEntries(store) : [];
}
