import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { refreshConnectivity } from './connectivity';
import type { RuntimeLoader } from './runtime-loader';

const TASK_NAME = 'sync';

// The shortest interval that Android allows. Both systems may run the task later.
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must be called while the bundle loads: the system can start the app only to run the task. */
export async function registerBackgroundSync(loadRuntime: RuntimeLoader): Promise<void> {
  defineTask(TASK_NAME, async () => {
    try {
      await refreshConnectivity();
      const runtime = await loadRuntime();
      await runtime.runBackgroundSync();
      return BackgroundTaskResult.Success;
    } catch (error) {
      console.error('The background sync failed', error);
      return BackgroundTaskResult.Failed;
    }
  });
  await registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
