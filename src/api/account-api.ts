import { z } from 'zod';

import { emptyBodySchema, sessionSchema } from './field-schemas';
import type { Session } from './session';

const confirmationSchema = sessionSchema.extend({ email: z.string() });

export function startEmailLink(session: Session, email: string) {
  return session.send({
    successStatus: 204,
    bodySchema: emptyBodySchema,
    send: (client, options) => client.POST('/auth/link/start', { ...options, body: { email } }),
  });
}

export function confirmEmailLink(session: Session, confirmationCode: string) {
  return session.send({
    successStatus: 200,
    bodySchema: confirmationSchema,
    send: (client, options) =>
      client.POST('/auth/link/confirm', { ...options, body: { confirmationCode } }),
  });
}

export function deleteAccount(session: Session) {
  return session.send({
    successStatus: 204,
    bodySchema: emptyBodySchema,
    send: (client, options) => client.DELETE('/account', options),
  });
}
