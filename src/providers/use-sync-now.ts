import { useCallback, useState } from 'react';

import { useRuntime } from './runtime-context';

/** `isSyncing` covers only the cycle that the user asked for, not the automatic ones. */
export function useSyncNow() {
  const { sync } = useRuntime();
  const [isSyncing, setIsSyncing] = useState(false);
  const syncNow = useCallback(async () => {
    setIsSyncing(true);
    await sync.syncNow();
    setIsSyncing(false);
  }, [sync]);
  return { isSyncing, syncNow };
}
