import { z } from 'zod';
import { CHANGE_STATUSES } from '../domain/enums.js';
import { MAX_CHANGES_PER_PUSH } from '../domain/limits.js';
import { idSchema, timeSchema } from '../http/field.schemas.js';

// Only the envelope is validated here. `parseChange` validates entityId, payload and createdAt,
// so that an invalid value fails its own change instead of the batch.
const changeSchema = z
  .object({
    id: idSchema,
    entity: z.enum(['list', 'item', 'template', 'user']).meta({ id: 'ChangeEntity' }),
    entityId: z.string(),
    op: z.enum(['upsert', 'delete']).meta({ id: 'ChangeOperation' }),
    payload: z
      .unknown()
      .describe(
        'For an upsert, the CreatePayload or UpdatePayload schema of the entity. For a delete, {}. ' +
          'An invalid payload gets the status conflict.',
      ),
    createdAt: timeSchema,
  })
  .meta({ id: 'Change' });

export const pushRequestSchema = z
  .object({ changes: z.array(changeSchema).min(1).max(MAX_CHANGES_PER_PUSH) })
  .meta({ id: 'PushRequest' });

const changeResultSchema = z
  .object({ id: z.string(), status: z.enum(CHANGE_STATUSES).meta({ id: 'ChangeStatus' }) })
  .meta({ id: 'ChangeResult' });

export const pushResponseSchema = z
  .object({ results: z.array(changeResultSchema) })
  .meta({ id: 'PushResponse' });

export type Change = z.infer<typeof changeSchema>;
export type ChangeResult = z.infer<typeof changeResultSchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
