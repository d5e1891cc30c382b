import { createRuntime, type Runtime } from '../runtime';
import type { Services } from './services';

export type RuntimeLoader = () => Promise<Runtime>;

/**
 * The user interface and the background task can be alive in one process, and must then share one
 * runtime, or two sync cycles would send the same outbox. A failed load is attempted again.
 */
export function createRuntimeLoader(services: Services): RuntimeLoader {
  let runtimePromise: Promise<Runtime> | undefined;
  return () => {
    runtimePromise ??= createRuntime(services).catch((error: unknown) => {
      runtimePromise = undefined;
      throw error;
    });
    return runtimePromise;
  };
}
