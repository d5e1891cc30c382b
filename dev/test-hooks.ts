import type { Store } from '../src/db/store';
import { getPendingCount } from '../src/db/sync/outbox-queries';
import { getSyncState } from '../src/db/sync/sync-state';
import type { RuntimeLoader } from '../src/platform/runtime-loader';
import { applySeed } from './seed';
import type { Seed } from './seed-types';

declare global {
  interface Window {
    applySeed(seed: Seed): Promise<void>;
    /** Whether the outbox is empty and a pull has succeeded. */
    isSynced(): Promise<boolean>;
  }
}

/** Gives browser tests and benchmarks a way to prepare and observe the local database. */
export function exposeTestHooks(loadRuntime: RuntimeLoader): void {
  window.applySeed = async (seed) => applySeed((await loadRuntime()).store, seed);
  window.isSynced = async () => isSynced((await loadRuntime()).store);
}

function isSynced(store: Store): boolean {
  return getPendingCount(store) === 0 && getSyncState(store).lastPulledAt !== null;
}
