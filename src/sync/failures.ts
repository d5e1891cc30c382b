import { ApiError, isApiError, SessionError, TransportError } from '../api/errors';
import { isUnreachable, type SyncError } from '../domain/sync-error';
import type { ActionFailure } from './action-results';

export function toSyncError(error: unknown): SyncError {
  if (error instanceof TransportError) {
    return error.reason;
  }
  if (error instanceof ApiError) {
    return isApiError(error, 'rate_limited') ? 'rateLimited' : 'server';
  }
  // What remains comes from SQLite or the token store.
  return error instanceof SessionError ? 'session' : 'storage';
}

export function toActionFailure(error: unknown): ActionFailure {
  const syncError = toSyncError(error);
  if (isUnreachable(syncError)) {
    return { status: 'offline' };
  }
  if (syncError === 'session') {
    return { status: 'needsReconnect' };
  }
  return { status: syncError === 'rateLimited' ? 'rateLimited' : 'failed' };
}
