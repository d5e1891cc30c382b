import { eq, inArray } from 'drizzle-orm';

import { hasTypedText, isCreate, type Change } from '../../domain/change';
import type { ListRemovalNotice, LostTextNotice, Notice } from '../../domain/notice';
import { readItemRow } from '../item-rows';
import { notices, templates } from '../schema';
import type { Store } from '../store';

export type Stored<Kind extends Notice> = Kind & { sequence: number };

function getNotices(store: Store): Stored<Notice>[] {
  const rows = store.database.select().from(notices).orderBy(notices.sequence).all();
  return rows.map(({ sequence, notice }) => ({ ...notice, sequence }));
}

/** Topic: `notices`. */
export function getListRemovals(store: Store): Stored<ListRemovalNotice>[] {
  return getNotices(store).filter((notice) => notice.kind === 'listRemoved');
}

/** Topic: `notices`. */
export function getLostTexts(store: Store): Stored<LostTextNotice>[] {
  return getNotices(store).filter((notice) => notice.kind !== 'listRemoved');
}

export function deleteNotices(store: Store, seenNotices: Stored<Notice>[]): void {
  const sequences = seenNotices.map((notice) => notice.sequence);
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

function createLostTextNotice(store: Store, change: Change): LostTextNotice | undefined {
  const { entity, entityId } = change;
  const wasDeleted = !isCreate(change);
  if (entity === 'item') {
    const item = readItemRow(store, entityId);
    return item && { kind: 'itemLost', item, wasDeleted };
  }
  if (entity === 'template') {
    const template = store.database
      .select({ name: templates.name, items: templates.items })
      .from(templates)
      .where(eq(templates.id, entityId))
      .get();
    return template && { kind: 'templateLost', template, wasDeleted };
  }
  // A list's change conflicts only when the list is gone, which has a notice of its own.
  return undefined;
}
