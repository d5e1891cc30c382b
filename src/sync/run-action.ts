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
export async function runAction<
  const Result,
  ErrorResults extends Partial<Record<ErrorCode, object>>,
>(
  { engine, isConnected }: ActionDependencies,
  errorResults: ErrorResults,
  action: (synchronize: Synchronize) => Promise<Result>,
): Promise<Result | ErrorResults[keyof ErrorResults] | ActionFailure> {
  if (!isConnected.get()) {
    return { status: 'offline' };
  }
  try {
    return await engine.runExclusive(action);
  } catch (error) {
    if (error instanceof ApiError && error.errorCode in errorResults) {
      return errorResults[error.errorCode as keyof ErrorResults];
    }
    return toActionFailure(error);
  }
}
