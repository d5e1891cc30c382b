import { ALL_WEEKDAYS } from '../domain/reminder';
import { planNotifications } from './notification-plan';

const MONDAY_MORNING = Date.parse('2027-01-11T09:00Z');

function buildReminder(fields = {}) {
  return {
    listId: 'shop',
    listName: 'Weekly shop',
    weekdays: [1, 3],
    time: '08:00',
    activeItemCount: 2,
    reactivationTimes: [],
    ...fields,
  };
}

function buildDailyReminders(listCount) {
  return Array.from({ length: listCount }, (_, index) =>
    buildReminder({ listId: `list-${index}`, weekdays: ALL_WEEKDAYS, time: `1${index}:00` }),
  );
}

it('plans one notification per weekday', () => {
  expect(planNotifications([buildReminder()], MONDAY_MORNING, 64)).toEqual({
    notifications: [
      { listId: 'shop', weekday: 3, time: '08:00', text: 'Weekly shop: 2 open items' },
      { listId: 'shop', weekday: 1, time: '08:00', text: 'Weekly shop: 2 open items' },
    ],
    omittedCount: 0,
  });
});

it('counts a recurring item only on the weekdays after its reactivation', () => {
  const reminder = buildReminder({ reactivationTimes: [Date.parse('2027-01-14T12:00Z')] });

  const { notifications } = planNotifications([reminder], MONDAY_MORNING, 64);

  expect(notifications).toMatchObject([
    { weekday: 3, text: 'Weekly shop: 2 open items' },
    { weekday: 1, text: 'Weekly shop: 3 open items' },
  ]);
});

it('counts an item that is reactivated exactly at the firing', () => {
  const reactivationTimes = [Date.parse('2027-01-13T08:00Z')];
  const reminder = buildReminder({ weekdays: [3], reactivationTimes });

  const { notifications } = planNotifications([reminder], MONDAY_MORNING, 64);

  expect(notifications).toMatchObject([{ text: 'Weekly shop: 3 open items' }]);
});

it('counts as of 08:00 local time across a daylight-saving change', () => {
  const reactivationTimes = [Date.parse('2027-03-29T08:30+01:00')];
  const reminder = buildReminder({ weekdays: [1], reactivationTimes });

  const { notifications } = planNotifications([reminder], Date.parse('2027-03-26T12:00Z'), 64);

  expect(notifications).toMatchObject([{ text: 'Weekly shop: 2 open items' }]);
});

describe('beyond the capacity', () => {
  it('omits the six latest of ten lists on seven days', () => {
    const plan = planNotifications(buildDailyReminders(10), MONDAY_MORNING, 64);

    const sundayNotifications = plan.notifications.filter(({ weekday }) => weekday === 7);
    expect(plan.notifications).toHaveLength(64);
    expect(plan.omittedCount).toBe(6);
    expect(sundayNotifications.map(({ time }) => time)).toEqual([
      '10:00',
      '11:00',
      '12:00',
      '13:00',
    ]);
  });

  it('keeps the only notification of a list, although it is the latest of all', () => {
    const weeklyReminder = buildReminder({ listId: 'weekly', weekdays: [1] });
    const reminders = [...buildDailyReminders(10), weeklyReminder];

    const { notifications } = planNotifications(reminders, MONDAY_MORNING, 64);

    expect(notifications).toContainEqual(expect.objectContaining({ listId: 'weekly' }));
  });
});
