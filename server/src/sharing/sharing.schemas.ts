import { z } from 'zod';
import { timeSchema, typedCodeSchema } from '../http/field.schemas.js';

export const inviteResponseSchema = z
  .object({ code: z.string(), expiresAt: timeSchema })
  .meta({ id: 'InviteResponse' });

export const joinRequestSchema = z.object({ code: typedCodeSchema }).meta({ id: 'JoinRequest' });

export const joinResponseSchema = z.object({ listId: z.string() }).meta({ id: 'JoinResponse' });

export type InviteResponse = z.infer<typeof inviteResponseSchema>;
export type JoinRequest = z.infer<typeof joinRequestSchema>;
export type JoinResponse = z.infer<typeof joinResponseSchema>;
