import { summarizeTemplate, type TemplateSummary } from '../domain/template';
import { toSearchEntry, type TemplateSearchEntry } from '../domain/template-search';
import { templates } from './schema';
import type { Store } from './store';
import { getTemplate, getTemplates } from './templates';

// Parsing every template's items is slow at the limits (60,000 items). A screen therefore reads
// only ids, and each rendered row reads its own summary.

// SQLite's collations would put "Été" after "Zoo", and "Week 10" before "Week 2".
const nameCollator = new Intl.Collator(undefined, { numeric: true });

function getRowsByName(store: Store) {
  return store.database
    .select({ id: templates.id, name: templates.name, lastUsedAt: templates.lastUsedAt })
    .from(templates)
    .orderBy(templates.name, templates.id)
    .all()
    .sort((left, right) => nameCollator.compare(left.name, right.name));
}

export function getTemplateIdsByName(store: Store): string[] {
  return getRowsByName(store).map((row) => row.id);
}

/** Returns the most recently used first, then the unused ones in name order. */
export function getTemplateIdsByLastUse(store: Store): string[] {
  return getRowsByName(store)
    .sort((left, right) => (right.lastUsedAt ?? 0) - (left.lastUsedAt ?? 0))
    .map((row) => row.id);
}

export function getTemplateSummary(store: Store, templateId: string): TemplateSummary | undefined {
  const template = getTemplate(store, templateId);
  return template && summarizeTemplate(template);
}

/** Parses every template, so call it only while the user is searching. */
export function getTemplateSearchEntries(store: Store): TemplateSearchEntry[] {
  return getTemplates(store).map(toSearchEntry);
}
