import { SessionError } from '../api/errors';
import type { Session } from '../api/session';
import { getProfile } from '../db/profile';
import type { Store } from '../db/store';
import { bindToAccount, compactDatabase, wipeDatabase } from '../db/sync/account-data';
import { getSyncState } from '../db/sync/sync-state';

// The rows and the tokens are stored separately, and either can outlive the other: the iOS keychain
// survives a reinstall, and an Android backup restores the database alone.

/** Resolves once the tokens belong to the same account as the rows, or throws a `SessionError`. */
export async function ensureAccount(store: Store, session: Session): Promise<void> {
  const { userId } = getProfile(store);
  if (userId === null) {
    const tokens = await session.openAccount();
    return bindToAccount(store, tokens.userId);
  }
  const storedTokens = await session.readTokens();
  if (storedTokens?.userId === userId && !getSyncState(store).needsReconnect) {
    return;
  }
  const tokens = await session.refresh();
  // Read again, because the refresh can reveal a merge.
  if (tokens.userId !== getProfile(store).userId) {
    throw new SessionError('accountMismatch');
  }
  bindToAccount(store, tokens.userId);
}

/** A merge moves the records under their ids, so the rows follow without being copied. */
export function followAccountMerge(store: Store, previousUserId: string, userId: string): void {
  if (getProfile(store).userId === previousUserId) {
    bindToAccount(store, userId);
  }
}

/** A refused refresh after a deletion request means that only the request's response was lost. */
export function isDeletionConfirmed(store: Store, error: unknown): boolean {
  const isRefreshRefused = error instanceof SessionError && error.reason === 'refreshRefused';
  return isRefreshRefused && getSyncState(store).isDeletingAccount;
}

/** The database goes first: leftover tokens are refused and replaced, as after a reinstall. */
export async function wipeDevice(store: Store, session: Session): Promise<void> {
  wipeDatabase(store);
  await session.clearTokens();
  compactDatabase(store);
}
