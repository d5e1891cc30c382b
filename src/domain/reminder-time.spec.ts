import { getEarliestFiringTime, getNextFiringTime, getPreviousFiringTime } from './reminder-time';

// The tests run in Europe/London. 11 January 2027 is a Monday, and the clocks change on Sunday
// 28 March and Sunday 31 October.

describe('getNextFiringTime', () => {
  it.each([
    ['later the same day', 1, '08:00', '2027-01-11T07:59Z', '2027-01-11T08:00Z'],
    ['a week later once the time is reached', 1, '08:00', '2027-01-11T08:00Z', '2027-01-18T08:00Z'],
    ['on Sunday for weekday 7', 7, '08:00', '2027-01-11T09:00Z', '2027-01-17T08:00Z'],
    ['at midnight after a Sunday', 1, '00:00', '2027-01-17T23:59Z', '2027-01-18T00:00Z'],
    ['in the next year', 1, '23:59', '2026-12-31T12:00Z', '2027-01-04T23:59Z'],
    ['on the local weekday, not the UTC one', 2, '08:00', '2027-07-05T23:30Z', '2027-07-06T07:00Z'],
  ])('fires %s', (_name, weekday, time, now, expectedTime) => {
    expect(getNextFiringTime(weekday, time, Date.parse(now))).toBe(Date.parse(expectedTime));
  });

  it.each([
    ['starts', '2027-03-22T09:00+00:00', '2027-03-29T08:00+01:00'],
    ['ends', '2027-10-25T09:00+01:00', '2027-11-01T08:00+00:00'],
  ])('fires at 08:00 local time after daylight saving %s', (_name, now, expectedTime) => {
    expect(getNextFiringTime(1, '08:00', Date.parse(now))).toBe(Date.parse(expectedTime));
  });

  it('returns to a skipped time in the week after the clocks go forward', () => {
    const firingTime = getNextFiringTime(7, '01:30', Date.parse('2027-03-28T12:00+01:00'));

    expect(firingTime).toBe(Date.parse('2027-04-04T01:30+01:00'));
  });
});

describe('getPreviousFiringTime', () => {
  it.each([
    ['today once the time is reached', '2027-01-11T08:00Z', '2027-01-11T08:00Z'],
    ['last week before the time', '2027-01-11T07:59Z', '2027-01-04T08:00Z'],
    ['yesterday on the next day', '2027-01-12T07:00Z', '2027-01-11T08:00Z'],
  ])('returns %s', (_name, now, expectedTime) => {
    expect(getPreviousFiringTime(1, '08:00', Date.parse(now))).toBe(Date.parse(expectedTime));
  });
});

describe('getEarliestFiringTime', () => {
  it('skips a weekday whose time has passed', () => {
    const schedule = { weekdays: [1, 3], time: '08:00' };

    const firingTime = getEarliestFiringTime(schedule, Date.parse('2027-01-11T09:00Z'));

    expect(firingTime).toBe(Date.parse('2027-01-13T08:00Z'));
  });
});
