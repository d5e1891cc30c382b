import { getItems } from '../src/db/item-queries';
import type { TestDevice } from './create-test-device';

export const PUSH = 'POST /sync/push';
export const PULL = 'GET /sync/pull';
export const REFRESH = 'POST /auth/refresh';

export function getTitles(device: TestDevice, listId: string) {
  return getItems(device.store, listId).map((item) => item.title);
}

/** Hands the device's next request for `route` ("METHOD /path") to `intercept`. */
export function interceptOnce(device: TestDevice, route: string, intercept) {
  const previous = device.interceptRequest;
  device.interceptRequest = (request, send) => {
    if (`${request.method} ${new URL(request.url).pathname}` !== route) {
      return previous(request, send);
    }
    device.interceptRequest = previous;
    return intercept(send);
  };
}

/** The server processes the next request for `route`, and the device gets a network error. */
export function loseResponse(device: TestDevice, route: string) {
  interceptOnce(device, route, async (send) => {
    await send();
    throw new TypeError('Network request failed');
  });
}

/** The server processes the next request for `route`, and the device waits for the response. */
export function holdResponse(device: TestDevice, route: string) {
  let release;
  const heldPromise = new Promise<void>((markHeld) => {
    interceptOnce(device, route, async (send) => {
      const response = await send();
      markHeld();
      await new Promise((resolve) => (release = resolve));
      return response;
    });
  });
  return {
    waitUntilHeld: () => heldPromise,
    release: () => release(),
    /** Runs a whole cycle, and `action` while the response is held. */
    async runDuringCycle(action, startCycle = () => device.sync()) {
      const cycle = startCycle();
      await heldPromise;
      await action();
      release();
      await cycle;
    },
  };
}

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
