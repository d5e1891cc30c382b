import type { Template } from './template';
import { toSearchKey } from './text';

export interface TemplateSearchEntry {
  id: string;
  nameKey: string;
  /** The name and every item title. */
  contentKey: string;
}

export function toSearchEntry({ id, name, items }: Template): TemplateSearchEntry {
  const content = [name, ...items.map((item) => item.title)].join(' ');
  return { id, nameKey: toSearchKey(name), contentKey: toSearchKey(content) };
}

/** Returns the ids of the entries that contain every word of `query`, name matches first. */
export function searchTemplates(entries: TemplateSearchEntry[], query: string): string[] {
  const words = toSearchKey(query).split(' ');
  const containsAllWords = (key: string) => words.every((word) => key.includes(word));
  const matches = entries.filter((entry) => containsAllWords(entry.contentKey));
  return [
    ...matches.filter((entry) => containsAllWords(entry.nameKey)),
    ...matches.filter((entry) => !containsAllWords(entry.nameKey)),
  ].map((entry) => entry.id);
}
