import { eq, inArray } from 'drizzle-orm';

import { hasTypedText, type Change } from '../../domain/change';
import type { Notice } from '../../domain/notice';
import { readItemRow } from '../item-rows';
import { notices, templates } from '../schema';
import type { Store } from '../store';

export interface NoticeEntry {
  sequence: number;
  notice: Notice;
}

/** Returns the unseen notices, oldest first. Topic: `notices`. */
export function getNotices(store: Store): NoticeEntry[] {
  const columns = { sequence: notices.sequence, notice: notices.notice };
  return store.database.select(columns).from(notices).orderBy(notices.sequence).all();
}

export function deleteNotices(store: Store, entries: NoticeEntry[]): void {
  const sequences = entries.map((entry) => entry.sequence);
  store.write(() => {
    store.database.delete(notices).where(inArray(notices.sequence, sequences)).run();
    store.markChanged('notices');
  });
}

export function addNotice(store: Store, recordId: string, notice: Notice): void {
  const listId = notice.kind === 'itemLost' ? notice.item.listId : null;
  store.database
    .insert(notices)
    .values({ recordId, listId, notice })
    .onConflictDoUpdate({ target: notices.recordId, set: { notice } })
    .run();
  store.markChanged('notices');
}

/**
 * Keeps a copy of the record when `change`, which can never apply, carries typed text. Without a
 * local row there is nothing to report: the user deleted it too, or a pull already reported it.
 */
export function addLostTextNotice(store: Store, change: Change): void {
  const notice = hasTypedText(change) ? createLostTextNotice(store, change) : undefined;
  if (notice) {
    addNotice(store, change.entityId, notice);
  }
}

function createLostTextNotice(store: Store, { entity, entityId }: Change): Notice | undefined {
  if (entity === 'item') {
    const item = readItemRow(store, entityId);
    return item && { kind: 'itemLost', item };
  }
  if (entity === 'template') {
    const template = store.database
      .select({ name: templates.name, items: templates.items })
      .from(templates)
      .where(eq(templates.id, entityId))
      .get();
    return template && { kind: 'templateLost', template };
  }
  // A list's change conflicts only when the list is gone, which has a notice of its own.
  return undefined;
}
