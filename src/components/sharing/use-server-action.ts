import { useCallback, useRef, useState } from 'react';

type Success<Result> = Extract<Result, { status: 'ok' }>;
type Failure<Result> = Exclude<Result, { status: 'ok' }>;

/** Tracks the progress and the last failure of an action that needs the server and never rejects. */
export function useServerAction<Result extends { status: string }>() {
  const [isRunning, setIsRunning] = useState(false);
  const [failure, setFailure] = useState<Failure<Result> | null>(null);
  // The second press of a double tap can arrive before the render that disables the button.
  const isLocked = useRef(false);

  /** Does nothing while an earlier call is running. */
  const run = useCallback(
    async (action: () => Promise<Result>, onSuccess?: (result: Success<Result>) => void) => {
      if (isLocked.current) {
        return;
      }
      isLocked.current = true;
      setIsRunning(true);
      setFailure(null);
      const result = await action();
      isLocked.current = false;
      setIsRunning(false);
      if (result.status === 'ok') {
        onSuccess?.(result as Success<Result>);
      } else {
        setFailure(result as Failure<Result>);
      }
    },
    [],
  );

  const clearFailure = useCallback(() => setFailure(null), []);

  return { isRunning, failure, run, clearFailure };
}
