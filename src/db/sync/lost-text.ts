import type { LostTextNotice } from '../../domain/notice';
import { restoreItems } from '../items';
import type { Store } from '../store';
import { createTemplate, createTemplateItems } from '../templates';
import { deleteNotices, type Stored } from './notices';

/** Creates each record again under a new id, because a deletion is final. */
export function restoreLostText(store: Store, losses: Stored<LostTextNotice>[]): void {
  store.write(() => {
    for (const loss of losses) {
      if (loss.kind === 'itemLost') {
        restoreItems(store, loss.item.listId, [loss.item]);
      } else {
        const { name, items } = loss.template;
        createTemplate(store, { name, items: createTemplateItems(store, items) });
      }
    }
    deleteNotices(store, losses);
  });
}
