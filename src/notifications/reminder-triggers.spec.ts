import { createTestDevice } from '../../test/create-test-device';
import { createListWithReminder } from '../../test/list-factories';
import { addItems, completeItem } from '../db/items';
import { DEBOUNCE_DELAY_MS, RETRY_DELAY_MS } from './reminder-reconciler';

let device;
let notifier;
let reconciler;
let listId;
let itemIds;

beforeEach(async () => {
  device = await createTestDevice();
  notifier = device.notifier;
  reconciler = device.runtime.reminders;
  ({ listId, itemIds } = createListWithReminder(device.store, {
    itemTitles: ['Milk', 'Eggs'],
    weekdays: [3],
  }));
  jest.useFakeTimers();
  reconciler.start();
  await flushRuns();
});

afterEach(() => {
  reconciler.stop();
  jest.useRealTimers();
});

const flushRuns = () => jest.advanceTimersByTimeAsync(0);
const getScheduledTexts = () => notifier.scheduled.map(({ text }) => text);

it('schedules at launch', () => {
  expect(getScheduledTexts()).toEqual(['Weekly shop: 2 open items']);
});

it('reschedules once for a burst of 300 edits', async () => {
  notifier.calls = [];

  for (let index = 0; index < 300; index += 1) {
    addItems(device.store, listId, [{ title: `Item ${index}`, recurrence: null }]);
    await jest.advanceTimersByTimeAsync(20);
  }
  await jest.advanceTimersByTimeAsync(DEBOUNCE_DELAY_MS);

  expect(notifier.calls).toEqual([
    ['scheduleWeekly', listId, 3, '08:00', 'Weekly shop: 302 open items'],
  ]);
});

it('starts no run in the frame of a completion', async () => {
  const getPermission = jest.spyOn(notifier, 'getPermission');

  completeItem(device.store, itemIds[0]);
  await jest.advanceTimersByTimeAsync(16);

  expect(getPermission).not.toHaveBeenCalled();
});

it('flushes a pending update when the app leaves the foreground', async () => {
  completeItem(device.store, itemIds[0]);

  device.isForeground.set(false);
  await flushRuns();

  expect(getScheduledTexts()).toEqual(['Weekly shop: 1 open item']);
});

it('does not debounce a write in the background', async () => {
  device.isForeground.set(false);
  await flushRuns();

  completeItem(device.store, itemIds[0]);
  await flushRuns();

  expect(getScheduledTexts()).toEqual(['Weekly shop: 1 open item']);
});

it('schedules on return to the foreground with the permission granted', async () => {
  notifier.permission = 'denied';
  device.isForeground.set(false);
  await flushRuns();

  notifier.permission = 'granted';
  device.isForeground.set(true);
  await flushRuns();

  expect(notifier.getScheduledWeekdays()).toEqual([3]);
});

it('replaces a notification that became stale, at the next invalidation', async () => {
  notifier.scheduled[0].isStale = true;

  device.store.invalidateAll();
  await jest.advanceTimersByTimeAsync(DEBOUNCE_DELAY_MS);

  expect(notifier.scheduled[0].isStale).toBeUndefined();
});

it('retries a failed run and clears the error', async () => {
  jest.spyOn(notifier, 'scheduleWeekly').mockRejectedValueOnce(new Error('Refused'));
  completeItem(device.store, itemIds[0]);
  await jest.advanceTimersByTimeAsync(DEBOUNCE_DELAY_MS);
  expect(reconciler.getStatus().lastError).not.toBeNull();

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(getScheduledTexts()).toEqual(['Weekly shop: 1 open item']);
  expect(reconciler.getStatus().lastError).toBeNull();
});

it('leaves no timer after it is stopped', () => {
  completeItem(device.store, itemIds[0]);

  reconciler.stop();
  completeItem(device.store, itemIds[1]);

  expect(jest.getTimerCount()).toBe(0);
});
