import { z } from 'zod';
import { clientTimeSchema, idSchema } from '../http/field.schemas.js';
import {
  itemCreateSchema,
  itemUpdateSchema,
  listCreateSchema,
  listUpdateSchema,
  templateCreateSchema,
  templateUpdateSchema,
  userUpdateSchema,
} from './payload.schemas.js';
import type { Change } from './push.schemas.js';

function defineCommand<const Type extends string, Payload extends z.ZodType>(
  type: Type,
  payload: Payload,
) {
  return z.object({
    type: z.literal(type),
    entityId: idSchema,
    createdAt: clientTimeSchema,
    payload,
  });
}

const commandSchema = z.discriminatedUnion('type', [
  defineCommand('createList', listCreateSchema),
  defineCommand('updateList', listUpdateSchema),
  defineCommand('deleteList', z.unknown()),
  defineCommand('createItem', itemCreateSchema),
  defineCommand('updateItem', itemUpdateSchema),
  defineCommand('deleteItem', z.unknown()),
  defineCommand('createTemplate', templateCreateSchema),
  defineCommand('updateTemplate', templateUpdateSchema),
  defineCommand('deleteTemplate', z.unknown()),
  defineCommand('updateUser', userUpdateSchema).extend({ entityId: z.literal('me') }),
]);

/** A valid change, with its operation resolved. */
export type Command = z.infer<typeof commandSchema>;
export type CommandOf<Type extends Command['type']> = Extract<Command, { type: Type }>;

/** Returns null for a change that is invalid, and so can never apply. */
export function parseChange(change: Change): Command | null {
  const { entityId, createdAt, payload } = change;
  return (
    commandSchema.safeParse({ type: getCommandType(change), entityId, createdAt, payload }).data ??
    null
  );
}

/** An upsert creates a record when its payload has the fields that only a create may have. */
function getCommandType({ entity, op, payload }: Change): Command['type'] | null {
  const hasField = (name: string) =>
    typeof payload === 'object' && payload !== null && name in payload;
  switch (entity) {
    case 'list':
      if (op === 'delete') return 'deleteList';
      return hasField('createdAt') ? 'createList' : 'updateList';
    case 'item':
      if (op === 'delete') return 'deleteItem';
      return hasField('listId') ? 'createItem' : 'updateItem';
    case 'template':
      if (op === 'delete') return 'deleteTemplate';
      return hasField('name') && hasField('items') ? 'createTemplate' : 'updateTemplate';
    case 'user':
      return op === 'delete' ? null : 'updateUser';
  }
}
