import { startLocalServer } from '../dev/local-server';

/** Starts the built server, with the same `url` and `fetch` as the server fake. */
export async function startRealServer(environmentOverrides = {}) {
  return {
    ...(await startLocalServer(environmentOverrides)),
    fetch: (request: Request) => fetch(request),
  };
}
