import { ApiError } from '../http/api-error.js';

/** Returns the caller's row. An access token outlives its account after a deletion or a merge. */
export function requireCaller<Row>([caller]: Row[]): Row {
  if (!caller) throw new ApiError('unauthorized');
  return caller;
}
