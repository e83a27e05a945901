import { getCalendars, type Calendar } from 'expo-localization';
import { deviceClock } from './deviceClock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.useFakeTimers();

it.each([
  ['Pacific/Auckland', '2027-03-02'],
  ['America/Los_Angeles', '2027-03-01'],
])('returns the date in the system time zone %s', (timeZone, expectedDate) => {
  jest.setSystemTime(new Date('2027-03-01T20:00Z'));
  jest.mocked(getCalendars).mockReturnValue([{ timeZone } as Calendar]);

  expect(deviceClock.getToday()).toBe(expectedDate);
});

it('uses the default time zone when Intl rejects the system time zone', () => {
  jest.setSystemTime(new Date('2027-03-01T12:00'));
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'GMT+05:30' } as Calendar]);

  expect(deviceClock.getToday()).toBe('2027-03-01');
});
