import { createContext, useContext } from 'react';

import type { Store } from '../db/store';
import type { Runtime } from '../runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (runtime === null) {
    throw new Error('useRuntime was called outside RuntimeContext');
  }
  return runtime;
}

export function useStore(): Store {
  return useRuntime().store;
}
