import { z } from 'zod';

import { LIST_COLORS } from '../domain/list';
import { RECURRENCE_UNITS, toRecurrence } from '../domain/recurrence';
import { isoTimeSchema, timeSchema } from './field-schemas';

// These schemas name only the fields that the app stores; parsing drops the others.

const optionalTimeSchema = timeSchema.nullable();

const recurrenceShape = {
  recurrenceValue: z.number().nullable(),
  recurrenceUnit: z.enum(RECURRENCE_UNITS).nullable(),
};

function joinRecurrenceFields<Fields extends z.output<z.ZodObject<typeof recurrenceShape>>>({
  recurrenceValue,
  recurrenceUnit,
  ...fields
}: Fields) {
  return { ...fields, recurrence: toRecurrence(recurrenceValue, recurrenceUnit) };
}

const listSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  name: z.string(),
  color: z.enum(LIST_COLORS).nullable(),
  createdAt: timeSchema,
});

const membershipSchema = z.object({
  listId: z.string(),
  userId: z.string(),
  displayName: z.string(),
  role: z.enum(['owner', 'member']),
  joinedAt: timeSchema,
  removedAt: optionalTimeSchema,
});

const itemSchema = z.object({
  id: z.string(),
  listId: z.string(),
  title: z.string(),
  note: z.string(),
  position: z.number(),
  ...recurrenceShape,
  doneAt: optionalTimeSchema,
  reactivateAt: optionalTimeSchema,
  deletedAt: optionalTimeSchema,
});

const templateItemSchema = z.object({ id: z.string(), title: z.string(), ...recurrenceShape });

const templateSchema = z.object({
  id: z.string(),
  name: z.string(),
  items: z.array(templateItemSchema.transform(joinRecurrenceFields)),
  deletedAt: optionalTimeSchema,
});

const inviteCodeSchema = z.object({
  listId: z.string(),
  code: z.string(),
  expiresAt: timeSchema,
  revokedAt: optionalTimeSchema,
});

export const pullSchema = z.object({
  serverTime: isoTimeSchema,
  isSnapshot: z.boolean(),
  user: z.object({ id: z.string(), displayName: z.string(), email: z.string().nullable() }),
  accessibleListIds: z.array(z.string()),
  lists: z.array(listSchema),
  memberships: z.array(membershipSchema),
  items: z.array(itemSchema.transform(joinRecurrenceFields)),
  templates: z.array(templateSchema),
  inviteCodes: z.array(inviteCodeSchema),
});
