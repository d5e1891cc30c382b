import { z } from 'zod';

import { sessionSchema } from './field-schemas';
import type { Transport } from './transport';

const tokensSchema = sessionSchema.extend({ refreshToken: z.string() });

export function createAnonymousAccount(transport: Transport) {
  return transport.send({
    successStatus: 201,
    bodySchema: tokensSchema,
    send: (client, options) => client.POST('/auth/anonymous', options),
  });
}

export function refreshAccessToken(transport: Transport, refreshToken: string) {
  return transport.send({
    successStatus: 200,
    bodySchema: sessionSchema,
    send: (client, options) => client.POST('/auth/refresh', { ...options, body: { refreshToken } }),
  });
}
