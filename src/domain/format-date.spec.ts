import { getCalendars, getLocales } from 'expo-localization';

import { formatDate, formatDateTime, formatTime, formatTimeOfDay } from './format-date';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

function setDeviceSettings(languageTag, uses24hourClock) {
  jest.mocked(getLocales).mockReturnValue([{ languageTag }]);
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock }]);
}

function parseLocalTime(text) {
  return new Date(text).getTime();
}

describe('formatTime', () => {
  it('uses 24 hours when the device is set to, in a 12-hour locale', () => {
    setDeviceSettings('en-US', true);

    expect(formatTime(parseLocalTime('2027-01-10T00:05'))).toBe('00:05');
  });

  it('uses 12 hours when the device is set to, in a 24-hour locale', () => {
    setDeviceSettings('en-GB', false);

    expect(formatTime(parseLocalTime('2027-01-10T20:05'))).toMatch(/^8:05\spm$/);
  });

  it('follows the locale when the device has no setting', () => {
    setDeviceSettings('de-DE', null);

    expect(formatTime(parseLocalTime('2027-01-10T20:05'))).toBe('20:05');
  });
});

describe('formatTimeOfDay', () => {
  afterEach(() => jest.restoreAllMocks());

  it('keeps the time when Intl has another default time zone than Date', () => {
    setDeviceSettings('en-GB', true);
    const { DateTimeFormat } = Intl;
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (locale, options) =>
          new DateTimeFormat(locale, { ...options, timeZone: options.timeZone ?? 'Asia/Tokyo' }),
      );

    expect(formatTimeOfDay('08:00')).toBe('08:00');
  });
});

describe('formatDate', () => {
  const now = parseLocalTime('2027-01-10T12:00');

  it('orders day and month as the locale does', () => {
    setDeviceSettings('en-US', false);

    expect(formatDate(parseLocalTime('2027-01-17T12:00'), now)).toBe('Jan 17');
  });

  it('adds the year when it is not the current one', () => {
    setDeviceSettings('en-GB', true);

    expect(formatDate(parseLocalTime('2026-12-30T12:00'), now)).toBe('30 Dec 2026');
  });
});

describe('formatDateTime', () => {
  // The clocks go forward on 28 March 2027, so that day has 23 hours.
  const now = parseLocalTime('2027-03-28T00:30');

  it.each([
    ['2027-03-28T23:59', 'today at 23:59'],
    ['2027-03-29T00:00', 'tomorrow at 00:00'],
    ['2027-04-02T08:00', 'Friday at 08:00'],
    ['2027-04-04T08:00', '4 Apr at 08:00'],
  ])('formats %s as "%s"', (time, expected) => {
    setDeviceSettings('en-GB', true);

    expect(formatDateTime(parseLocalTime(time), now)).toBe(expected);
  });
});
