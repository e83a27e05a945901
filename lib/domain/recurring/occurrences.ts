import {
  addDays,
  addMonths,
  countDaysBetween,
  getEarlierDate,
  MAX_DATE,
  type IsoDate,
} from '../dates/dates';
import { sortByDate } from '../dates/sortByDate';
import type { Frequency, RecurringRule } from '../ledger/recurringRule';

export type Schedule = Pick<RecurringRule, 'frequency' | 'startDate'>;

export type PendingSchedule = Schedule & Pick<RecurringRule, 'nextDate' | 'endDate'>;

export const MAX_PERIOD_DAYS: Record<Frequency, number> = {
  weekly: 7,
  biweekly: 14,
  monthly: 31,
  yearly: 366,
};

/** Counts from `startDate`, so that a day clamped in a short month does not stay clamped. */
export function getOccurrenceDate({ frequency, startDate }: Schedule, index: number): IsoDate {
  if (frequency === 'monthly') return addMonths(startDate, index);
  if (frequency === 'yearly') return addMonths(startDate, index * 12);
  return addDays(startDate, index * MAX_PERIOD_DAYS[frequency]);
}

function findOccurrenceIndex(schedule: Schedule, minDate: IsoDate): number {
  const elapsedDays = Math.max(0, countDaysBetween(schedule.startDate, minDate));
  let index = Math.floor(elapsedDays / MAX_PERIOD_DAYS[schedule.frequency]);
  while (getOccurrenceDate(schedule, index) < minDate) index += 1;
  return index;
}

/** Returns the first occurrence on or after `minDate`, whatever the rule's end date. */
export function findOccurrenceOnOrAfter(schedule: Schedule, minDate: IsoDate): IsoDate {
  return getOccurrenceDate(schedule, findOccurrenceIndex(schedule, minDate));
}

export function findOccurrenceAfter(schedule: Schedule, date: IsoDate): IsoDate {
  return findOccurrenceOnOrAfter(schedule, addDays(date, 1));
}

export function hasEnded({ nextDate, endDate }: PendingSchedule): boolean {
  return nextDate > (endDate ?? MAX_DATE);
}

function getLastDate({ endDate }: PendingSchedule, maxDate: IsoDate): IsoDate {
  return getEarlierDate(endDate ?? maxDate, maxDate);
}

/** Counts the occurrences from `nextDate` through the earlier of `maxDate` and `endDate`. */
export function countOccurrences(rule: PendingSchedule, maxDate: IsoDate): number {
  const lastDate = getLastDate(rule, maxDate);
  if (lastDate < rule.nextDate) return 0;
  return findOccurrenceIndex(rule, addDays(lastDate, 1)) - findOccurrenceIndex(rule, rule.nextDate);
}

/** Returns the occurrences from `nextDate` through the earlier of `maxDate` and `endDate`. */
export function listOccurrences(
  rule: PendingSchedule,
  maxDate: IsoDate,
  maxCount = Infinity,
): IsoDate[] {
  const lastDate = getLastDate(rule, maxDate);
  if (lastDate < rule.nextDate) return [];
  const dates: IsoDate[] = [];
  for (let index = findOccurrenceIndex(rule, rule.nextDate); dates.length < maxCount; index += 1) {
    const date = getOccurrenceDate(rule, index);
    if (date > lastDate) break;
    dates.push(date);
  }
  return dates;
}

export type RuleOccurrence = { rule: RecurringRule; date: IsoDate };

/** Returns the active rules' occurrences through `maxDate`, by date and then in rule order. */
export function listRuleOccurrences(
  rules: readonly RecurringRule[],
  maxDate: IsoDate,
): RuleOccurrence[] {
  const occurrences = rules
    .filter(({ active }) => active)
    .flatMap((rule) => listOccurrences(rule, maxDate).map((date) => ({ rule, date })));
  return sortByDate(occurrences);
}
