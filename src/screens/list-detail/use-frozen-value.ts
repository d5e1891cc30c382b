import { startTransition, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';

export interface FreezeControls {
  /** Keeps the displayed value until `unfreeze` is called, or `durationMs` has passed. */
  freeze(durationMs?: number): void;
  unfreeze(): void;
}

/** Returns `value`, or while frozen the value that was displayed. The controls keep their identity. */
export function useFrozenValue<Value extends object>(value: Value): [Value, FreezeControls] {
  const [frozenValue, setFrozenValue] = useState<Value | null>(null);
  const displayedValue = frozenValue ?? value;
  const latestDisplayedValue = useRef(displayedValue);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useLayoutEffect(() => {
    latestDisplayedValue.current = displayedValue;
  });
  useEffect(() => () => clearTimeout(timer.current), []);

  const controls = useMemo<FreezeControls>(
    () => ({
      freeze(durationMs) {
        clearTimeout(timer.current);
        setFrozenValue(latestDisplayedValue.current);
        if (durationMs !== undefined) {
          // A transition renders in slices, so that the next tap is not delayed.
          timer.current = setTimeout(() => startTransition(() => setFrozenValue(null)), durationMs);
        }
      },
      unfreeze() {
        clearTimeout(timer.current);
        setFrozenValue(null);
      },
    }),
    [],
  );
  return [displayedValue, controls];
}
