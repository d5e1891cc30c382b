import type { ListColor } from '../src/domain/list';
import type { Recurrence } from '../src/domain/recurrence';

export interface SeedItem {
  title: string;
  note?: string;
  recurrence?: Recurrence;
  /** Absent for an active item. */
  doneHoursAgo?: number;
}

export interface SeedList {
  name: string;
  color?: ListColor | null;
  items?: (string | SeedItem)[];
}

export interface SeedTemplate {
  name: string;
  items: (string | SeedItem)[];
}

export interface Seed {
  displayName?: string;
  lists?: SeedList[];
  templates?: SeedTemplate[];
}
