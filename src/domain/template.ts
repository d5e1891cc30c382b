import type { NewItem } from './item';
import { MAX_TEMPLATE_NAME_LENGTH } from './limits';
import { toSearchKey } from './text';

const PREVIEW_TITLE_COUNT = 8;
const COPY_NUMBER_SUFFIX = / \(\d{1,3}\)$/;

export interface TemplateItem extends NewItem {
  id: string;
}

export interface TemplateFields {
  name: string;
  items: TemplateItem[];
}

export interface Template extends TemplateFields {
  id: string;
  /** The last import on this device; it is not synced. */
  lastUsedAt: number | null;
}

export type TemplateHeader = Pick<Template, 'id' | 'name'>;

export interface TemplateSummary extends TemplateHeader {
  itemCount: number;
  recurringItemCount: number;
  previewTitles: string[];
}

export function summarizeTemplate({ id, name, items }: Template): TemplateSummary {
  return {
    id,
    name,
    itemCount: items.length,
    recurringItemCount: items.filter((item) => item.recurrence !== null).length,
    previewTitles: items.slice(0, PREVIEW_TITLE_COUNT).map((item) => item.title),
  };
}

/** Returns `name` if it is free, and otherwise "name (2)", "name (3)"… within the length limit. */
export function getUniqueName(name: string, existingNames: string[]): string {
  const existingKeys = new Set(existingNames.map(toSearchKey));
  const baseCodePoints = Array.from(name.replace(COPY_NUMBER_SUFFIX, ''));
  let candidate = name;
  for (let copyNumber = 2; existingKeys.has(toSearchKey(candidate)); copyNumber += 1) {
    const suffix = ` (${copyNumber})`;
    const base = baseCodePoints.slice(0, MAX_TEMPLATE_NAME_LENGTH - suffix.length).join('');
    candidate = base.trimEnd() + suffix;
  }
  return candidate;
}
