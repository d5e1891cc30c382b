import { recordChange } from './outbox';
import { profile } from './schema';
import type { Store } from './store';

export interface Profile {
  /** Null until the first connection. */
  userId: string | null;
  /** Empty until the user enters one. */
  displayName: string;
  email: string | null;
}

export function getProfile(store: Store): Profile {
  const columns = {
    userId: profile.userId,
    displayName: profile.displayName,
    email: profile.email,
  };
  const row = store.database.select(columns).from(profile).get();
  return row ?? { userId: null, displayName: '', email: null };
}

export function setDisplayName(store: Store, displayName: string): void {
  recordChange(store, null, {
    entity: 'user',
    entityId: 'me',
    op: 'upsert',
    payload: { displayName },
  });
}
