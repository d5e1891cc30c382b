import { desc } from 'drizzle-orm';

import { summarizeTemplate, type TemplateSummary } from '../domain/template';
import { toSearchEntry, type TemplateSearchEntry } from '../domain/template-search';
import { templates } from './schema';
import type { Store } from './store';
import { getTemplate, getTemplateHeaders, getTemplates, TEMPLATE_NAME_ORDER } from './templates';

// Parsing every template's items is slow at the limits (60,000 items). A screen therefore reads
// only ids, and each rendered row reads its own summary.

export function getTemplateIdsByName(store: Store): string[] {
  return getTemplateHeaders(store).map((header) => header.id);
}

/** Returns the most recently used first, then the unused ones in name order. */
export function getTemplateIdsByLastUse(store: Store): string[] {
  const rows = store.database
    .select({ id: templates.id })
    .from(templates)
    .orderBy(desc(templates.lastUsedAt), ...TEMPLATE_NAME_ORDER)
    .all();
  return rows.map((row) => row.id);
}

export function getTemplateSummary(store: Store, templateId: string): TemplateSummary | undefined {
  const template = getTemplate(store, templateId);
  return template && summarizeTemplate(template);
}

/** Parses every template, so call it only while the user is searching. */
export function getTemplateSearchEntries(store: Store): TemplateSearchEntry[] {
  return getTemplates(store).map(toSearchEntry);
}
