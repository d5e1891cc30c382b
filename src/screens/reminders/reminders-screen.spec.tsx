import { act, screen } from '@testing-library/react-native';

import { createSharedList } from '../../../test/create-shared-list';
import { createTestDevice } from '../../../test/create-test-device';
import { createListWithReminder } from '../../../test/list-factories';
import { openListScreen } from '../../../test/render-app';
import { pressButton, pressControl } from '../../../test/screen-actions';
import { Button } from '../../components/button';
import { addItems, completeItem } from '../../db/items';
import { createList } from '../../db/lists';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

const PERMISSION_BANNER_TITLE = 'Notifications are off';

let device;
let notifier;

function FakeTimePicker({ isVisible, onChange }) {
  return isVisible && <Button label="Choose 17:30" onPress={() => onChange('17:30')} />;
}

beforeEach(async () => {
  device = await createTestDevice({ services: { TimePicker: FakeTimePicker } });
  notifier = device.notifier;
});

async function openReminders(renderedDevice = device) {
  await openListScreen(renderedDevice, 'Reminders');
}

async function returnFromSettings(permission) {
  await act(async () => device.isForeground.set(false));
  notifier.permission = permission;
  await act(async () => device.isForeground.set(true));
}

describe('the first reminder', () => {
  beforeEach(async () => {
    notifier.permission = 'undetermined';
    createList(device.store, { name: 'Weekly shop', color: null });
    await openReminders();
  });

  it('does not prompt before it is turned on', () => {
    expect(screen.getByRole('switch', { name: 'Remind me' })).not.toBeChecked();
    expect(notifier.calls).toEqual([]);
  });

  it('schedules every day once the user allows notifications', async () => {
    await pressControl('switch', 'Remind me');

    expect(notifier.getScheduledWeekdays()).toEqual([1, 2, 3, 4, 5, 6, 7]);
  });

  it('shows no banner behind the system’s prompt', async () => {
    jest.spyOn(notifier, 'requestPermission').mockReturnValue(new Promise(() => {}));

    await pressControl('switch', 'Remind me');

    expect(screen.queryByText(PERMISSION_BANNER_TITLE)).toBeNull();
  });

  it('shows the banner and schedules nothing when the user refuses', async () => {
    notifier.promptAnswer = 'denied';

    await pressControl('switch', 'Remind me');

    expect(screen.getByText(PERMISSION_BANNER_TITLE)).toBeOnTheScreen();
    expect(notifier.scheduled).toEqual([]);
  });
});

describe('an enabled reminder', () => {
  beforeEach(async () => {
    createListWithReminder(device.store, { weekdays: [3] });
    await openReminders();
  });

  it('adds a weekday at once', async () => {
    await pressControl('checkbox', 'Sunday');

    expect(notifier.getScheduledWeekdays()).toEqual([3, 7]);
  });

  it('keeps the last weekday selected and says why', async () => {
    await pressControl('checkbox', 'Wednesday');

    expect(screen.getByRole('checkbox', { name: 'Wednesday' })).toBeChecked();
    expect(screen.getByText('Keep at least one day, or turn the reminder off.')).toBeOnTheScreen();
  });

  it('applies a preset', async () => {
    await pressControl('radio', 'Weekends');

    expect(notifier.getScheduledWeekdays()).toEqual([6, 7]);
    expect(screen.getByRole('radio', { name: 'Weekends' })).toBeChecked();
  });

  it('applies the picked time and shows the next firing', async () => {
    await pressButton(/^Time, 08:00/);

    await pressButton('Choose 17:30');

    expect(notifier.scheduled).toMatchObject([{ weekday: 3, time: '17:30' }]);
    expect(screen.getByText('Next: Wednesday at 17:30')).toBeOnTheScreen();
  });

  it('updates the next firing as time passes', async () => {
    device.clock.set('2027-01-12T00:01:00Z');

    await act(async () => device.store.invalidateAll());

    expect(screen.getByText('Next: tomorrow at 08:00')).toBeOnTheScreen();
  });

  it('cancels the notifications when it is turned off', async () => {
    await pressControl('switch', 'Remind me');

    expect(notifier.scheduled).toEqual([]);
  });

  it('shows the banner when the permission is revoked', async () => {
    await returnFromSettings('denied');

    expect(screen.getByText(PERMISSION_BANNER_TITLE)).toBeOnTheScreen();
  });

  it('shows a failure until Try again succeeds', async () => {
    jest.spyOn(notifier, 'scheduleWeekly').mockRejectedValue(new Error('Refused'));
    await pressControl('checkbox', 'Friday');
    notifier.scheduleWeekly.mockRestore();

    await pressButton('Try again');

    expect(notifier.getScheduledWeekdays()).toEqual([3, 5]);
    expect(screen.queryByText('Couldn’t update your reminders')).toBeNull();
  });

  it('says how many notifications fit when they exceed the capacity', async () => {
    notifier.capacity = 5;

    await pressControl('radio', 'Every day');

    expect(screen.getByText('5 of 7 reminders are set')).toBeOnTheScreen();
  });
});

describe('without permission', () => {
  async function openWithPermission(permission) {
    notifier.permission = permission;
    createListWithReminder(device.store);
    await openReminders();
  }

  it('opens the system settings from the banner', async () => {
    await openWithPermission('denied');

    await pressButton('Open settings');

    expect(device.systemSettingsOpenCount).toBe(1);
  });

  it('schedules without another tap when the user returns with permission', async () => {
    await openWithPermission('denied');

    await returnFromSettings('granted');

    expect(notifier.getScheduledWeekdays()).toEqual([1, 3]);
    expect(screen.queryByText(PERMISSION_BANNER_TITLE)).toBeNull();
  });

  it('offers the prompt for a reminder that was restored from a backup', async () => {
    await openWithPermission('undetermined');

    await pressButton('Allow notifications');

    expect(notifier.getScheduledWeekdays()).toEqual([1, 3]);
  });
});

it('previews the count at the next firing, with the items that are back by then', async () => {
  const { listId } = createListWithReminder(device.store, { itemTitles: ['Milk'] });
  const recurrence = { value: 1, unit: 'days' };
  const [itemId] = addItems(device.store, listId, [{ title: 'Bread', recurrence }]);
  completeItem(device.store, itemId);

  await openReminders();

  expect(screen.getByText('Weekly shop: 2 open items')).toBeOnTheScreen();
  expect(screen.getByText(/^Includes 1 repeating item /)).toBeOnTheScreen();
});

it('lets a member set a reminder', async () => {
  const { member } = await createSharedList();
  await openReminders(member);

  await pressControl('switch', 'Remind me');

  expect(member.notifier.scheduled).toHaveLength(7);
});

it('opens the exact-alarm setting where the system has one', async () => {
  notifier.openExactAlarmSettings = jest.fn().mockResolvedValue(undefined);
  createListWithReminder(device.store);
  await openReminders();

  await pressButton(/^Get reminders on time/);

  expect(notifier.openExactAlarmSettings).toHaveBeenCalledTimes(1);
});
