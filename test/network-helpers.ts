import type { TestDevice } from './create-test-device';
import { createErrorResponse } from './fakes/fake-server';

export const PUSH = 'POST /sync/push';
export const PULL = 'GET /sync/pull';
export const REFRESH = 'POST /auth/refresh';
export const JOIN = 'POST /join';
export const START_LINK = 'POST /auth/link/start';
export const CONFIRM_LINK = 'POST /auth/link/confirm';
export const DELETE_ACCOUNT = 'DELETE /account';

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

/** Answers the device's next request for `route` ("METHOD /path") with an API error. */
export function failOnce(device: TestDevice, route: string, status: number, errorCode: string) {
  interceptOnce(device, route, async () => createErrorResponse(status, errorCode));
}

export function countRequests(device: TestDevice, route: string) {
  return device.requests.filter((request) => request === route).length;
}

export function waitForever() {
  return new Promise(() => {});
}
