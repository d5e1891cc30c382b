import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import type { RuntimeLoader } from '../platform/runtime-loader';
import type { Runtime } from '../runtime';
import { RuntimeContext } from './runtime-context';

interface RuntimeProviderProps {
  loadRuntime: RuntimeLoader;
  children: ReactNode;
}

/** Runs the runtime while it is mounted. A failure to load it goes to the error boundary. */
export function RuntimeProvider({ loadRuntime, children }: RuntimeProviderProps) {
  const { showBoundary } = useErrorBoundary();
  const [runtime, setRuntime] = useState<Runtime | null>(null);

  useEffect(() => {
    loadRuntime().then(setRuntime, showBoundary);
  }, [loadRuntime, showBoundary]);

  useEffect(() => {
    runtime?.start();
    return () => runtime?.stop();
  }, [runtime]);

  return runtime && <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}
