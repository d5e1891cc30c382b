/** Fakes only timeouts and intervals, so that response bodies are still read. */
export function installFakeTimeouts() {
  beforeEach(() =>
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }),
  );
  afterEach(() => jest.useRealTimers());
}

/** Fires the timers that are due, and lets the cycles that they start run as far as they can. */
export async function advanceTime(durationMs: number) {
  await jest.advanceTimersByTimeAsync(durationMs);
}
