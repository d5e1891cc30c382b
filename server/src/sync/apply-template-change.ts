import type { TemplateItem } from '../db/schema.js';
import type { ChangeStatus } from '../domain/enums.js';
import { MAX_TEMPLATES_PER_USER } from '../domain/limits.js';
import { toRecurrenceColumns } from '../domain/recurrence.js';
import type { CommandOf } from './parse-change.js';
import type { PushState } from './push-state.js';

export function createTemplate(
  state: PushState,
  command: CommandOf<'createTemplate'>,
): ChangeStatus {
  const { entityId: id, payload } = command;
  if (state.templates.get(id)) return updateTemplate(state, command);
  if (state.templateCount >= MAX_TEMPLATES_PER_USER) return 'conflict';

  state.templates.save({
    id,
    ownerId: state.callerId,
    name: payload.name,
    items: toTemplateItems(payload.items),
    updatedAt: state.now,
    deletedAt: null,
  });
  state.templateCount += 1;
  return 'ok';
}

export function updateTemplate(
  state: PushState,
  { entityId, payload }: Pick<CommandOf<'updateTemplate'>, 'entityId' | 'payload'>,
): ChangeStatus {
  const template = state.templates.get(entityId);
  if (!template) return 'conflict';
  if (template.ownerId !== state.callerId) return 'forbidden';
  if (template.deletedAt) return 'conflict';

  state.templates.save({
    ...template,
    name: payload.name ?? template.name,
    items: payload.items ? toTemplateItems(payload.items) : template.items,
    updatedAt: state.now,
  });
  return 'ok';
}

export function deleteTemplate(
  state: PushState,
  command: CommandOf<'deleteTemplate'>,
): ChangeStatus {
  const template = state.templates.get(command.entityId);
  if (!template) return 'conflict';
  if (template.ownerId !== state.callerId) return 'forbidden';
  if (template.deletedAt) return 'ok';

  state.templates.save({ ...template, items: [], updatedAt: state.now, deletedAt: state.now });
  state.templateCount -= 1;
  return 'ok';
}

function toTemplateItems(items: CommandOf<'createTemplate'>['payload']['items']): TemplateItem[] {
  return items.map(({ id, title, recurrence }, position) => ({
    id,
    title,
    position,
    ...toRecurrenceColumns(recurrence),
  }));
}
