import type { Recurrence } from './recurrence';

export interface TemplateItem {
  id: string;
  title: string;
  recurrence: Recurrence | null;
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
