import { ApiError, type ErrorCode } from '../api/errors';
import type { Session } from '../api/session';
import type { Store } from '../db/store';
import type { Observable } from '../platform/services';
import type { ActionFailure } from './action-results';
import { toActionFailure } from './failures';
import type { SyncEngine, Synchronize } from './sync-engine';

export interface ActionDependencies {
  store: Store;
  session: Session;
  engine: SyncEngine;
  isConnected: Observable<boolean>;
}

/**
 * Runs `action` between sync cycles, and never rejects. An API error resolves to its entry in
 * `errorResults`, and any other error to an `ActionFailure`.
 */
export async function runAction<const Result, ErrorResult>(
  { engine, isConnected }: ActionDependencies,
  errorResults: Partial<Record<ErrorCode, ErrorResult>>,
  action: (synchronize: Synchronize) => Promise<Result>,
): Promise<Result | ErrorResult | ActionFailure> {
  if (!isConnected.get()) {
    return { status: 'offline' };
  }
  try {
    return await engine.runExclusive(action);
  } catch (error) {
    const errorResult = error instanceof ApiError && errorResults[error.errorCode as ErrorCode];
    return errorResult || toActionFailure(error);
  }
}
