// Animations, toasts, virtualized lists and sync all change state on timers. With fake timers a
// screen test's result does not depend on the machine's speed. Testing Library advances them while
// it waits; use `act(() => jest.advanceTimersByTime(…))` for longer delays.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});
