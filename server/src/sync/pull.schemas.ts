import { z } from 'zod';
import { ROLES } from '../domain/enums.js';
import { clientTimeSchema, timeSchema } from '../http/field.schemas.js';
import { listColorSchema, recurrenceUnitSchema } from './payload.schemas.js';

export const pullQuerySchema = z.object({ since: clientTimeSchema.optional() });

const recurrenceShape = {
  recurrenceValue: z.int().nullable(),
  recurrenceUnit: recurrenceUnitSchema.nullable(),
};

const userSchema = z
  .object({
    id: z.string(),
    displayName: z.string(),
    email: z.string().nullable(),
    createdAt: timeSchema,
  })
  .meta({ id: 'User' });

const listSchema = z
  .object({
    id: z.string(),
    ownerId: z.string(),
    name: z.string(),
    color: listColorSchema.nullable(),
    createdAt: timeSchema,
    updatedAt: timeSchema,
    deletedAt: timeSchema.nullable(),
  })
  .meta({ id: 'List' });

const membershipSchema = z
  .object({
    listId: z.string(),
    userId: z.string(),
    displayName: z.string().describe('Empty when the member has no name or the membership ended.'),
    role: z.enum(ROLES).meta({ id: 'Role' }),
    joinedAt: timeSchema,
    removedAt: timeSchema.nullable(),
  })
  .meta({ id: 'Membership' });

const itemSchema = z
  .object({
    id: z.string(),
    listId: z.string(),
    title: z.string(),
    note: z.string(),
    position: z.number(),
    status: z.enum(['active', 'done']).meta({ id: 'ItemStatus' }),
    doneAt: timeSchema.nullable(),
    ...recurrenceShape,
    reactivateAt: timeSchema.nullable(),
    createdBy: z.string().nullable().describe("Null after the author's account is deleted."),
    updatedAt: timeSchema,
    deletedAt: timeSchema.nullable(),
  })
  .meta({ id: 'Item' });

const templateItemSchema = z
  .object({ id: z.string(), title: z.string(), position: z.number(), ...recurrenceShape })
  .meta({ id: 'TemplateItem' });

const templateSchema = z
  .object({
    id: z.string(),
    ownerId: z.string(),
    name: z.string(),
    items: z.array(templateItemSchema),
    updatedAt: timeSchema,
    deletedAt: timeSchema.nullable(),
  })
  .meta({ id: 'Template' });

const inviteCodeSchema = z
  .object({
    code: z.string(),
    listId: z.string(),
    createdBy: z.string(),
    expiresAt: timeSchema,
    revokedAt: timeSchema.nullable(),
  })
  .meta({ id: 'InviteCode' });

export const pullResponseSchema = z
  .object({
    serverTime: timeSchema.describe('The value of since for the next pull.'),
    isSnapshot: z.boolean(),
    user: userSchema,
    accessibleListIds: z.array(z.string()),
    lists: z.array(listSchema),
    memberships: z.array(membershipSchema),
    items: z.array(itemSchema),
    templates: z.array(templateSchema),
    inviteCodes: z.array(inviteCodeSchema),
  })
  .meta({ id: 'PullResponse' });

export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PulledItem = z.infer<typeof itemSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
