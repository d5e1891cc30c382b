import { openStore, type Store } from './db/store';
import type { Services } from './platform/services';

export interface Runtime {
  services: Services;
  store: Store;
  start(): void;
  stop(): void;
}

export async function createRuntime(services: Services): Promise<Runtime> {
  const store = await openStore(services);
  return { services, store, start() {}, stop() {} };
}
