import { count, eq } from 'drizzle-orm';

import { LimitError, MAX_TEMPLATE_COUNT, MAX_TEMPLATE_ITEM_COUNT } from '../domain/limits';
import type { Template, TemplateFields, TemplateItem } from '../domain/template';
import { recordChange } from './outbox';
import { templates } from './schema';
import type { Store } from './store';

export function getTemplates(store: Store): Template[] {
  return store.database.select().from(templates).orderBy(templates.name, templates.id).all();
}

export function getTemplate(store: Store, templateId: string): Template | undefined {
  return store.database.select().from(templates).where(eq(templates.id, templateId)).get();
}

/** Returns the new template's id. */
export function createTemplate(store: Store, fields: TemplateFields): string {
  const row = store.database.select({ templateCount: count() }).from(templates).get();
  if ((row?.templateCount ?? 0) >= MAX_TEMPLATE_COUNT) {
    throw new LimitError(`You can have ${MAX_TEMPLATE_COUNT} templates. Delete one first.`);
  }
  assertItemCount(fields.items);
  const templateId = store.createId();
  recordUpsert(store, templateId, fields);
  return templateId;
}

/** Records each field as its own change, because a payload with both would create a template. */
export function updateTemplate(
  store: Store,
  templateId: string,
  { name, items }: Partial<TemplateFields>,
): void {
  store.write(() => {
    if (name !== undefined) {
      recordUpsert(store, templateId, { name });
    }
    if (items !== undefined) {
      assertItemCount(items);
      recordUpsert(store, templateId, { items });
    }
  });
}

export function deleteTemplate(store: Store, templateId: string): void {
  recordChange(store, null, {
    entity: 'template',
    entityId: templateId,
    op: 'delete',
    payload: {},
  });
}

function recordUpsert(store: Store, templateId: string, payload: Partial<TemplateFields>): void {
  recordChange(store, null, { entity: 'template', entityId: templateId, op: 'upsert', payload });
}

function assertItemCount(items: TemplateItem[]): void {
  if (items.length > MAX_TEMPLATE_ITEM_COUNT) {
    throw new LimitError(
      `A template holds ${MAX_TEMPLATE_ITEM_COUNT} items, and this one would have ${items.length}.`,
    );
  }
}
