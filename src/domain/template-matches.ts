import type { Item } from './item';
import type { TemplateItem } from './template';
import { toSearchKey } from './text';

/** `open`: the list's item is active, or will be reactivated. `done`: it stays done. */
export type MatchStatus = 'open' | 'done';

/** Returns the status, by template item id, of each template item whose title is in the list. */
export function matchTemplateItems(
  templateItems: TemplateItem[],
  listItems: Pick<Item, 'title' | 'doneAt' | 'reactivateAt'>[],
): Map<string, MatchStatus> {
  const statusByTitle = new Map<string, MatchStatus>();
  for (const { title, doneAt, reactivateAt } of listItems) {
    const titleKey = toSearchKey(title);
    if (statusByTitle.get(titleKey) !== 'open') {
      statusByTitle.set(titleKey, doneAt === null || reactivateAt !== null ? 'open' : 'done');
    }
  }
  return new Map(
    templateItems.flatMap(({ id, title }) => {
      const status = statusByTitle.get(toSearchKey(title));
      return status ? [[id, status]] : [];
    }),
  );
}
