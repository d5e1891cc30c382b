import { inArray } from 'drizzle-orm';
import { deepEqual } from 'fast-equals';

import type { Pull } from '../../domain/pull';
import { deleteTemplateRow, upsertTemplate } from '../apply-change';
import { templates } from '../schema';
import type { Store } from '../store';
import type { PendingChanges } from './pending-changes';

export function applyPulledTemplates(store: Store, pull: Pull, pending: PendingChanges): void {
  const localTemplates = readAffectedTemplates(store, pull);
  const liveIds = new Set<string>();

  for (const { id, deletedAt, ...fields } of pull.templates) {
    if (deletedAt !== null || pending.hasDelete(id)) {
      continue;
    }
    liveIds.add(id);
    if (!deepEqual(fields, localTemplates.get(id))) {
      upsertTemplate(store, id, fields);
    }
    pending.replayChanges(id);
  }
  for (const templateId of localTemplates.keys()) {
    if (!liveIds.has(templateId) && !pending.hasCreate(templateId)) {
      pending.reportLostText(templateId);
      deleteTemplateRow(store, templateId);
    }
  }
}

/** A snapshot decides about every template, and a delta only about those that it holds. */
function readAffectedTemplates(store: Store, pull: Pull) {
  const pulledIds = pull.templates.map((template) => template.id);
  const rows = store.database
    .select({ id: templates.id, name: templates.name, items: templates.items })
    .from(templates)
    .where(pull.isSnapshot ? undefined : inArray(templates.id, pulledIds))
    .all();
  return new Map(rows.map(({ id, ...fields }) => [id, fields]));
}
