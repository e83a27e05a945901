import { findNextDate } from './nextDate';
import type { PendingSchedule } from './occurrences';

const storedRule: PendingSchedule = {
  frequency: 'monthly',
  startDate: '2027-01-01',
  nextDate: '2027-06-01',
  endDate: null,
};
const history = { storedRule, lastRecordedDate: '2027-05-01' };

it('starts a rule without history on its start date', () => {
  const emptyHistory = { storedRule: null, lastRecordedDate: null };

  expect(findNextDate(storedRule, emptyHistory, '2027-05-03')).toBe('2027-01-01');
});

it('preserves a skip when the schedule is unchanged', () => {
  const skippedHistory = { ...history, storedRule: { ...storedRule, nextDate: '2027-07-01' } };

  expect(findNextDate(storedRule, skippedHistory, '2027-05-03')).toBe('2027-07-01');
});

it('does not repeat this month’s payment when its day moves later', () => {
  const schedule = { ...storedRule, startDate: '2027-01-05' };

  expect(findNextDate(schedule, history, '2027-05-03')).toBe('2027-06-05');
});

it('preserves the first payment when a monthly rule becomes yearly from next month', () => {
  const schedule = { frequency: 'yearly', startDate: '2027-06-01' } as const;

  expect(findNextDate(schedule, history, '2027-05-03')).toBe('2027-06-01');
});

it('creates nothing in the past when the start date moves earlier', () => {
  const schedule = { ...storedRule, startDate: '2026-01-01' };

  expect(findNextDate(schedule, history, '2027-05-03')).toBe('2027-06-01');
});

it('does not recreate today’s deleted transaction when the frequency changes', () => {
  const schedule = { frequency: 'weekly', startDate: '2027-05-01' } as const;
  const historyAfterDeletion = { storedRule, lastRecordedDate: '2027-04-01' };

  expect(findNextDate(schedule, historyAfterDeletion, '2027-05-01')).toBe('2027-05-08');
});

it('skips the dates that passed after a rule ended', () => {
  const endedHistory = { ...history, storedRule: { ...storedRule, endDate: '2027-05-01' } };

  expect(findNextDate(storedRule, endedHistory, '2027-09-10')).toBe('2027-10-01');
});
