import { deleteItems } from '../../db/items';
import type { Store } from '../../db/store';
import { getTemplate, importTemplate } from '../../db/templates';
import { formatCount, quoteText } from '../../domain/format';
import { showToast } from '../toast';
import { tryWrite } from '../try-write';

/**
 * Imports the template's items except `excludedIds`, and offers Undo in a toast.
 * Returns false when nothing was imported.
 */
export function importWithUndo(
  store: Store,
  listId: string,
  templateId: string,
  excludedIds: ReadonlySet<string> = new Set(),
): boolean {
  const template = getTemplate(store, templateId);
  if (!template) {
    return false;
  }
  const items = template.items.filter((item) => !excludedIds.has(item.id));
  return tryWrite(
    () => importTemplate(store, listId, { id: templateId, items }),
    (itemIds) =>
      showToast(`Added ${formatCount(itemIds.length, 'item')} from ${quoteText(template.name)}`, {
        onUndo: () => tryWrite(() => deleteItems(store, itemIds)),
      }),
  );
}
