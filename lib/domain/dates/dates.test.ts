import { createDateFormatter } from './dateFormatter';
import { getLocaleDateOrder } from './dateOrder';
import { addDays, addMonths, countDaysBetween, isValidDate } from './dates';
import { getElapsedRatio, getMonthEnd, listCalendarWeeks, listMonths } from './months';

it.each(['1970-01-01', '2028-02-29', '2100-12-31'])('accepts %s', (text) => {
  expect(isValidDate(text)).toBe(true);
});

it.each(['1969-12-31', '2101-01-01', '2027-02-29', '2027-13-01', '2027-1-1', '0070-01-01', ''])(
  'rejects "%s"',
  (text) => {
    expect(isValidDate(text)).toBe(false);
  },
);

it('adds days across a year boundary', () => {
  expect(addDays('2027-12-31', 1)).toBe('2028-01-01');
});

it('counts whole days across a daylight-saving change', () => {
  expect(countDaysBetween('2027-03-01', '2027-04-30')).toBe(60);
});

it('clamps the day when adding months', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

it('ends February on the 29th in a leap year', () => {
  expect(getMonthEnd('2028-02')).toBe('2028-02-29');
});

it('lists months across a year boundary', () => {
  expect(listMonths('2026-11', '2027-01')).toEqual(['2026-11', '2026-12', '2027-01']);
});

it('starts calendar weeks on firstWeekday', () => {
  const [firstWeek] = listCalendarWeeks('2027-01', 1);

  expect(firstWeek).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
});

it.each([
  ['en-US', 'MDY'],
  ['de-DE', 'DMY'],
  ['ja-JP', 'YMD'],
  ['th-TH', 'DMY'],
])('orders %s dates as %s', (languageTag, expected) => {
  expect(getLocaleDateOrder(languageTag)).toBe(expected);
});

it.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-07', 'Thu, Jan 7'],
  ['2026-12-31', 'Thu, Dec 31, 2026'],
])('formats %s as "%s" on 2027-01-09', (date, expected) => {
  expect(createDateFormatter('en-US', '2027-01-09').formatRelativeDate(date)).toBe(expected);
});

it('counts today in the elapsed share of its month', () => {
  expect(getElapsedRatio('2027-04', '2027-04-15')).toBe(0.5);
});
