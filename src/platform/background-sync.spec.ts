import { refresh } from '@react-native-community/netinfo';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundSync } from './background-sync';

jest.mock('@react-native-community/netinfo', () => ({ refresh: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

const runBackgroundSync = jest.fn();
const loadRuntime = async () => ({ runBackgroundSync });

function runTask() {
  return defineTask.mock.lastCall[1]();
}

beforeEach(() => jest.clearAllMocks());

it('defines the task synchronously, so that a launch for the task finds it', () => {
  registerBackgroundSync(loadRuntime);

  expect(defineTask).toHaveBeenCalledTimes(1);
});

it('asks the system to run the defined task every 15 minutes', async () => {
  await registerBackgroundSync(loadRuntime);

  expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0], {
    minimumInterval: 15,
  });
});

it('reports success after the sync', async () => {
  await registerBackgroundSync(loadRuntime);

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(runBackgroundSync).toHaveBeenCalledTimes(1);
});

it('reads the network state first, because it is stale after a suspension', async () => {
  await registerBackgroundSync(loadRuntime);

  await runTask();

  expect(refresh.mock.invocationCallOrder[0]).toBeLessThan(
    runBackgroundSync.mock.invocationCallOrder[0],
  );
});

it('reports failure when the database cannot be opened', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await registerBackgroundSync(() => Promise.reject(new Error('unable to open database file')));

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
  logError.mockRestore();
});
