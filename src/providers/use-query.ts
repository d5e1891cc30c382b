import { deepEqual } from 'fast-equals';
import { useMemo, useSyncExternalStore } from 'react';

import type { Store } from '../db/store';
import type { Topic } from '../db/topics';
import { useStore } from './runtime-context';

/**
 * Returns `read(store, argument)`. It reads again when `topic` changes, and renders again only
 * when the result differs. `read` and `argument` must keep their identity between renders.
 */
export function useQuery<Result>(topic: Topic, read: (store: Store) => Result): Result;
export function useQuery<Result, Argument>(
  topic: Topic,
  read: (store: Store, argument: Argument) => Result,
  argument: Argument,
): Result;
export function useQuery<Result, Argument>(
  topic: Topic,
  read: (store: Store, argument?: Argument) => Result,
  argument?: Argument,
): Result {
  const store = useStore();
  const getSnapshot = useMemo(
    () => createSnapshotGetter(store, topic, () => read(store, argument)),
    [store, topic, read, argument],
  );
  return useSyncExternalStore(store.subscribe, getSnapshot);
}

function createSnapshotGetter<Result>(store: Store, topic: Topic, read: () => Result) {
  let version = store.getVersion(topic);
  let snapshot = read();
  return (): Result => {
    if (version !== store.getVersion(topic)) {
      const result = read();
      version = store.getVersion(topic);
      snapshot = deepEqual(result, snapshot) ? snapshot : result;
    }
    return snapshot;
  };
}
