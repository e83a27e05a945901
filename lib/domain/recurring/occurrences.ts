import { groupItems } from '../collections';
import { addDays, addMonths, countDaysBetween, type IsoDate } from '../dates/dates';
import type { Frequency, RecurringRule } from '../ledger/recurringRule';

type Schedule = Pick<RecurringRule, 'frequency' | 'startDate'>;

const MAX_PERIOD_DAYS: Record<Frequency, number> = {
  weekly: 7,
  biweekly: 14,
  monthly: 31,
  yearly: 366,
};

/** Counts from `startDate`, so that a day clamped in a short month does not stay clamped. */
function getOccurrenceDate({ frequency, startDate }: Schedule, index: number): IsoDate {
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

/** Returns the occurrences from `nextDate` through the earlier of `maxDate` and `endDate`. */
export function listOccurrences(
  rule: Schedule & Pick<RecurringRule, 'nextDate' | 'endDate'>,
  maxDate: IsoDate,
): IsoDate[] {
  const lastDate = rule.endDate !== null && rule.endDate < maxDate ? rule.endDate : maxDate;
  const dates: IsoDate[] = [];
  for (let index = findOccurrenceIndex(rule, rule.nextDate); ; index += 1) {
    const date = getOccurrenceDate(rule, index);
    if (date > lastDate) return dates;
    dates.push(date);
  }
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
  const occurrencesByDate = groupItems(occurrences, ({ date }) => date);
  return [...occurrencesByDate.keys()].sort().flatMap((date) => occurrencesByDate.get(date) ?? []);
}
