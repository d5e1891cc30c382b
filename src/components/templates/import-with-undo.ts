import { deleteItems } from '../../db/items';
import type { Store } from '../../db/store';
import { getImportLimitMessage, getTemplate, importTemplate } from '../../db/templates';
import { formatCount, quoteText } from '../../domain/format';
import { showErrorToast, showToast } from '../toast';
import { tryWrite } from '../try-write';

interface ImportOptions {
  /** The ids of the template items to leave out. */
  excludedIds?: ReadonlySet<string>;
  /** Replaces the error toast, which would cover the controls of a sheet. */
  onOverLimit?(message: string): void;
}

/** Imports the template and offers Undo in a toast. Returns false when nothing was imported. */
export function importWithUndo(
  store: Store,
  listId: string,
  templateId: string,
  { excludedIds, onOverLimit = showErrorToast }: ImportOptions = {},
): boolean {
  const template = getTemplate(store, templateId);
  if (!template) {
    return false;
  }
  const items = template.items.filter((item) => !excludedIds?.has(item.id));
  const limitMessage = getImportLimitMessage(store, { listId, itemCount: items.length });
  if (limitMessage !== null) {
    onOverLimit(limitMessage);
    return false;
  }
  return tryWrite(
    () => importTemplate(store, listId, { id: templateId, items }),
    (itemIds) =>
      showToast(`Added ${formatCount(itemIds.length, 'item')} from ${quoteText(template.name)}`, {
        onUndo: () => tryWrite(() => deleteItems(store, itemIds)),
      }),
  );
}
