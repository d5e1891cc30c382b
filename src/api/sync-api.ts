import { z } from 'zod';

import { CHANGE_STATUSES, type Change, type ChangeResult } from '../domain/change';
import type { Pull } from '../domain/pull';
import { TransportError } from './errors';
import { pullSchema } from './pull-schema';
import type { Session } from './session';

const pushResponseSchema = z.object({
  results: z.array(z.object({ id: z.string(), status: z.enum(CHANGE_STATUSES) })),
});

/** Resolves to one result per change, in the same order. */
export async function pushChanges(session: Session, changes: Change[]): Promise<ChangeResult[]> {
  const { results } = await session.send({
    successStatus: 200,
    bodySchema: pushResponseSchema,
    send: (client, options) => client.POST('/sync/push', { ...options, body: { changes } }),
  });
  if (changes.some((change, index) => results[index]?.id !== change.id)) {
    throw new TransportError('invalidResponse');
  }
  return results;
}

/** A null `cursor` requests a snapshot. */
export function pullChanges(session: Session, cursor: string | null): Promise<Pull> {
  const params = { query: { since: cursor ?? undefined } };
  return session.send({
    successStatus: 200,
    bodySchema: pullSchema,
    send: (client, options) => client.GET('/sync/pull', { ...options, params }),
  });
}
