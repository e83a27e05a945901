import { MAX_DATE } from '../dates/dates';
import {
  countOccurrences,
  hasEnded,
  listOccurrences,
  type PendingSchedule,
  type Schedule,
} from './occurrences';

function buildSchedule(fields: Schedule & Partial<PendingSchedule>): PendingSchedule {
  return { nextDate: fields.startDate, endDate: null, ...fields };
}

it('returns to the 31st after a shorter month', () => {
  const schedule = buildSchedule({ frequency: 'monthly', startDate: '2027-01-31' });

  expect(listOccurrences(schedule, '2027-04-30')).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

it('moves a yearly February 29 to February 28 outside leap years', () => {
  const schedule = buildSchedule({
    frequency: 'yearly',
    startDate: '2028-02-29',
    nextDate: '2031-02-28',
  });

  expect(listOccurrences(schedule, '2033-12-31')).toEqual([
    '2031-02-28',
    '2032-02-29',
    '2033-02-28',
  ]);
});

it.each([
  ['weekly', ['2028-02-22', '2028-02-29', '2028-03-07']],
  ['biweekly', ['2028-02-22', '2028-03-07']],
] as const)('counts the leap day in a %s schedule', (frequency, expectedDates) => {
  const schedule = buildSchedule({ frequency, startDate: '2028-02-22' });

  expect(listOccurrences(schedule, '2028-03-07')).toEqual(expectedDates);
});

it('includes an occurrence on endDate', () => {
  const schedule = buildSchedule({
    frequency: 'weekly',
    startDate: '2027-05-01',
    endDate: '2027-05-08',
  });

  expect(listOccurrences(schedule, MAX_DATE)).toEqual(['2027-05-01', '2027-05-08']);
});

it('lists nothing once nextDate is after endDate', () => {
  const schedule = buildSchedule({
    frequency: 'weekly',
    startDate: '2027-05-01',
    nextDate: '2027-05-08',
    endDate: '2027-05-07',
  });

  expect(listOccurrences(schedule, MAX_DATE)).toEqual([]);
});

it('stops at maxCount', () => {
  const schedule = buildSchedule({ frequency: 'weekly', startDate: '2027-05-01' });

  expect(listOccurrences(schedule, MAX_DATE, 2)).toEqual(['2027-05-01', '2027-05-08']);
});

it('counts decades of monthly occurrences', () => {
  const schedule = buildSchedule({ frequency: 'monthly', startDate: '1970-01-31' });

  expect(countOccurrences(schedule, '2026-12-31')).toBe(57 * 12);
});

it('ends a schedule without an end date after MAX_DATE', () => {
  const schedule = buildSchedule({
    frequency: 'yearly',
    startDate: '2100-06-01',
    nextDate: '2101-06-01',
  });

  expect(hasEnded(schedule)).toBe(true);
});
