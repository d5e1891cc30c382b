import { eq } from 'drizzle-orm';

import {
  isItemCreate,
  isListCreate,
  isTemplateCreate,
  type Change,
  type ItemCreatePayload,
  type ListCreatePayload,
} from '../domain/change';
import { applyItemUpdate } from '../domain/item';
import { getReactivationTime } from '../domain/recurrence';
import type { TemplateFields } from '../domain/template';
import { deleteItemRow, readItemRow, writeItemRow } from './item-rows';
import { lists, profile, SINGLE_ROW_ID, templates } from './schema';
import type { Store } from './store';
import { getListTopic } from './topics';

/**
 * Writes a change to the local rows, inside `store.write`: when the user makes it, and again when
 * a pull has overwritten its record. An update of a missing record does nothing.
 */
export function applyChange(store: Store, change: Change): void {
  if (change.op === 'delete') {
    return ROW_DELETERS[change.entity](store, change.entityId);
  }
  switch (change.entity) {
    case 'list':
      return upsertList(store, change.entityId, change.payload);
    case 'item':
      return upsertItem(store, change.entityId, change.payload, Date.parse(change.createdAt));
    case 'template':
      return upsertTemplate(store, change.entityId, change.payload);
    case 'user':
      return updateProfile(store, change.payload);
  }
}

/** Deletes the list with its items, members, invite code and reminder. */
export function deleteListRow(store: Store, listId: string): void {
  store.database.delete(lists).where(eq(lists.id, listId)).run();
  store.invalidateAll();
}

export function deleteTemplateRow(store: Store, templateId: string): void {
  store.database.delete(templates).where(eq(templates.id, templateId)).run();
  store.markChanged('templates');
}

const ROW_DELETERS = { list: deleteListRow, item: deleteItemRow, template: deleteTemplateRow };

function upsertList(store: Store, id: string, payload: Partial<ListCreatePayload>): void {
  const fields = { name: payload.name, color: payload.color };
  if (isListCreate(payload)) {
    store.database
      .insert(lists)
      .values({ ...payload, id, isOwner: true, createdAt: Date.parse(payload.createdAt) })
      .onConflictDoUpdate({ target: lists.id, set: fields })
      .run();
  } else {
    store.database.update(lists).set(fields).where(eq(lists.id, id)).run();
  }
  store.markChanged('lists', getListTopic(id));
}

function upsertItem(
  store: Store,
  id: string,
  payload: Partial<ItemCreatePayload>,
  changedAt: number,
): void {
  if (isItemCreate(payload)) {
    const doneAt = payload.doneAt === null ? null : Date.parse(payload.doneAt);
    const reactivateAt = getReactivationTime(doneAt, payload.recurrence);
    return writeItemRow(store, { ...payload, id, doneAt, reactivateAt });
  }
  const item = readItemRow(store, id);
  if (item) {
    writeItemRow(store, applyItemUpdate(item, payload, changedAt));
  }
}

export function upsertTemplate(store: Store, id: string, payload: Partial<TemplateFields>): void {
  if (isTemplateCreate(payload)) {
    store.database
      .insert(templates)
      .values({ ...payload, id })
      .onConflictDoUpdate({ target: templates.id, set: payload })
      .run();
  } else {
    store.database.update(templates).set(payload).where(eq(templates.id, id)).run();
  }
  store.markChanged('templates');
}

/** Writes the given fields of the profile row, without an outbox entry. */
export function updateProfile(store: Store, fields: Omit<typeof profile.$inferInsert, 'id'>): void {
  store.database
    .insert(profile)
    .values({ ...fields, id: SINGLE_ROW_ID })
    .onConflictDoUpdate({ target: profile.id, set: fields })
    .run();
  store.markChanged('profile');
}
