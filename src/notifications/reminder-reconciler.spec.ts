import { createTestDevice } from '../../test/create-test-device';
import { createListWithReminder } from '../../test/list-factories';
import { addItems, completeItem } from '../db/items';
import { updateList } from '../db/lists';
import { updateReminder } from '../db/reminders';
import { ALL_WEEKDAYS } from '../domain/reminder';
import { DAY_MS } from '../domain/time';

let device;
let notifier;

beforeEach(async () => {
  device = await createTestDevice();
  notifier = device.notifier;
});

const reconcile = () => device.runtime.reminders.reconcile();
const getStatus = () => device.runtime.reminders.getStatus();
const getScheduledTexts = () => notifier.scheduled.map(({ text }) => text);

describe('scheduling', () => {
  it('schedules each weekday with the name and the open item count', async () => {
    const { listId } = createListWithReminder(device.store, { itemTitles: ['Milk', 'Eggs'] });

    await reconcile();

    expect(notifier.calls).toEqual([
      ['scheduleWeekly', listId, 3, '08:00', 'Weekly shop: 2 open items'],
      ['scheduleWeekly', listId, 1, '08:00', 'Weekly shop: 2 open items'],
    ]);
  });

  it('counts a completed recurring item on the weekdays by which it is back', async () => {
    const { listId } = createListWithReminder(device.store);
    const recurrence = { value: 3, unit: 'days' };
    const [itemId] = addItems(device.store, listId, [{ title: 'Water plants', recurrence }]);
    completeItem(device.store, itemId);

    await reconcile();

    expect(notifier.scheduled).toMatchObject([
      { weekday: 3, text: 'Weekly shop: 0 open items' },
      { weekday: 1, text: 'Weekly shop: 1 open item' },
    ]);
  });

  it('updates the text when the list is renamed', async () => {
    const { listId } = createListWithReminder(device.store, { weekdays: [3] });
    await reconcile();

    updateList(device.store, listId, { name: '🛒 Market' });
    await reconcile();

    expect(getScheduledTexts()).toEqual(['🛒 Market: 0 open items']);
  });

  it('changes only the weekdays that differ', async () => {
    const { listId } = createListWithReminder(device.store, { weekdays: [1, 3] });
    await reconcile();
    notifier.calls = [];

    updateReminder(device.store, listId, { weekdays: [1, 5] });
    await reconcile();

    expect(notifier.calls).toEqual([
      ['cancel', [`${listId}:3`]],
      ['scheduleWeekly', listId, 5, '08:00', 'Weekly shop: 0 open items'],
    ]);
  });

  it('has six notifications for six weekdays after six relaunches', async () => {
    createListWithReminder(device.store, { weekdays: [1, 2, 3, 4, 5, 6] });

    for (let launchIndex = 0; launchIndex < 6; launchIndex += 1) {
      await device.relaunch();
      await reconcile();
    }

    expect(notifier.getScheduledWeekdays()).toEqual([1, 2, 3, 4, 5, 6]);
    expect(notifier.calls).toHaveLength(6);
  });
});

describe('with ten lists on seven days on iOS', () => {
  beforeEach(async () => {
    for (let index = 0; index < 10; index += 1) {
      createListWithReminder(device.store, { weekdays: ALL_WEEKDAYS });
    }
    await reconcile();
  });

  const countScheduledOn = (day) =>
    notifier.scheduled.filter(({ weekday }) => weekday === day).length;

  it('schedules the soonest, and some for every list', () => {
    expect(ALL_WEEKDAYS.map(countScheduledOn)).toEqual([4, 10, 10, 10, 10, 10, 10]);
    expect(new Set(notifier.scheduled.map(({ listId }) => listId)).size).toBe(10);
    expect(getStatus().omittedCount).toBe(6);
  });

  it('tops up the omitted notifications on a later run', async () => {
    device.clock.advance(DAY_MS);

    await reconcile();

    expect(ALL_WEEKDAYS.map(countScheduledOn)).toEqual([10, 4, 10, 10, 10, 10, 10]);
  });
});

describe('permission', () => {
  it('does not prompt during a run', async () => {
    notifier.permission = 'undetermined';
    createListWithReminder(device.store);

    await reconcile();

    expect(notifier.calls).toEqual([]);
  });

  it('cancels the notifications when it is revoked', async () => {
    createListWithReminder(device.store);
    await reconcile();

    notifier.permission = 'denied';
    await reconcile();

    expect(notifier.scheduled).toEqual([]);
    expect(getStatus().permission).toBe('denied');
  });

  it('ends the request when the prompt fails', async () => {
    notifier.permission = 'undetermined';
    jest.spyOn(notifier, 'requestPermission').mockRejectedValue(new Error('No activity'));

    await device.runtime.reminders.requestPermission();

    expect(getStatus()).toMatchObject({
      permission: 'undetermined',
      isRequestingPermission: false,
    });
  });
});

describe('interruptions', () => {
  /** Blocks the next scheduling call, and resolves to the function that unblocks it. */
  function blockNextScheduling() {
    const scheduleWeekly = notifier.scheduleWeekly.bind(notifier);
    return new Promise((resolve) =>
      jest.spyOn(notifier, 'scheduleWeekly').mockImplementationOnce(async (...values) => {
        await new Promise((unblock) => resolve(unblock));
        return scheduleWeekly(...values);
      }),
    );
  }

  it('schedules each notification once for concurrent calls', async () => {
    createListWithReminder(device.store);

    await Promise.all([reconcile(), reconcile(), reconcile()]);

    expect(notifier.calls).toHaveLength(2);
  });

  it('leaves no orphan when the reminder is disabled in mid-run', async () => {
    const { listId } = createListWithReminder(device.store);
    const blocked = blockNextScheduling();
    const firstRun = reconcile();
    const unblock = await blocked;

    updateReminder(device.store, listId, { isEnabled: false });
    const secondRun = reconcile();
    unblock();
    await Promise.all([firstRun, secondRun]);

    expect(notifier.scheduled).toEqual([]);
  });

  it('completes a run that was killed, after the relaunch', async () => {
    createListWithReminder(device.store, { weekdays: [2, 4, 6] });
    const blocked = blockNextScheduling();
    reconcile();
    await blocked;
    expect(notifier.getScheduledWeekdays()).toEqual([4, 6]);

    await device.relaunch();
    await reconcile();

    expect(notifier.getScheduledWeekdays()).toEqual([2, 4, 6]);
  });

  it('schedules the other notifications when one fails, and reports the error', async () => {
    createListWithReminder(device.store, { weekdays: [2, 4, 6] });
    jest.spyOn(notifier, 'scheduleWeekly').mockRejectedValueOnce(new Error('Refused'));

    await reconcile();

    expect(notifier.getScheduledWeekdays()).toEqual([4, 6]);
    expect(getStatus().lastError).toBe('Error: Refused');
  });
});
