import { z } from 'zod';

import { emptyBodySchema, timeSchema } from './field-schemas';
import type { Session } from './session';

const inviteSchema = z.object({ code: z.string(), expiresAt: timeSchema });
const joinedListSchema = z.object({ listId: z.string() });

export function createInvite(session: Session, listId: string) {
  return session.send({
    successStatus: 201,
    bodySchema: inviteSchema,
    send: (client, options) =>
      client.POST('/lists/{id}/invite', { ...options, params: { path: { id: listId } } }),
  });
}

export function joinList(session: Session, code: string) {
  return session.send({
    successStatus: 200,
    bodySchema: joinedListSchema,
    send: (client, options) => client.POST('/join', { ...options, body: { code } }),
  });
}

export function leaveList(session: Session, listId: string) {
  return session.send({
    successStatus: 204,
    bodySchema: emptyBodySchema,
    send: (client, options) =>
      client.POST('/lists/{id}/leave', { ...options, params: { path: { id: listId } } }),
  });
}

export function removeMember(session: Session, listId: string, userId: string) {
  const params = { path: { id: listId, userId } };
  return session.send({
    successStatus: 204,
    bodySchema: emptyBodySchema,
    send: (client, options) =>
      client.DELETE('/lists/{id}/members/{userId}', { ...options, params }),
  });
}
