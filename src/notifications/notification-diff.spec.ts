import { HOUR_MS } from '../domain/time';
import { diffNotifications } from './notification-diff';

const EXPECTED = { listId: 'shop', weekday: 1, time: '08:00', text: 'Shop: 2 open items' };
const SCHEDULED = { ...EXPECTED, id: 'shop:1' };
const NO_CHANGE = { idsToCancel: [], notificationsToSchedule: [] };
const REPLACEMENT = { idsToCancel: [], notificationsToSchedule: [EXPECTED] };

function getDiff(scheduled, expected, now = '2027-01-11T09:00Z') {
  return diffNotifications(scheduled, expected, Date.parse(now), HOUR_MS);
}

it('leaves an unchanged notification alone', () => {
  expect(getDiff([SCHEDULED], [EXPECTED])).toEqual(NO_CHANGE);
});

it('schedules a missing notification', () => {
  expect(getDiff([], [EXPECTED])).toEqual(REPLACEMENT);
});

it('cancels a duplicate with another id', () => {
  const diff = getDiff([SCHEDULED, { ...SCHEDULED, id: 'other' }], [EXPECTED]);

  expect(diff).toEqual({ idsToCancel: ['other'], notificationsToSchedule: [] });
});

it.each([{ text: 'Shop: 1 open item' }, { time: '07:00' }, { isStale: true }])(
  'replaces a notification with %j without cancelling it first',
  (fields) => {
    expect(getDiff([{ ...SCHEDULED, ...fields }], [EXPECTED])).toEqual(REPLACEMENT);
  },
);

describe('while the delivery may still be pending', () => {
  const FIVE_PAST_EIGHT = '2027-01-11T08:05Z';

  it.each([{ text: 'Shop: 1 open item' }, { isStale: true }])(
    'keeps a notification with %j',
    (fields) => {
      const diff = getDiff([{ ...SCHEDULED, ...fields }], [EXPECTED], FIVE_PAST_EIGHT);

      expect(diff).toEqual(NO_CHANGE);
    },
  );

  it('applies a new time', () => {
    const diff = getDiff([{ ...SCHEDULED, time: '07:45' }], [EXPECTED], FIVE_PAST_EIGHT);

    expect(diff).toEqual(REPLACEMENT);
  });

  it('cancels a notification that is no longer expected', () => {
    expect(getDiff([SCHEDULED], [], FIVE_PAST_EIGHT).idsToCancel).toEqual(['shop:1']);
  });
});
