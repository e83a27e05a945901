import { addDays, type IsoDate } from '../dates/dates';
import {
  findOccurrenceAfter,
  findOccurrenceOnOrAfter,
  MAX_PERIOD_DAYS,
  type PendingSchedule,
  type Schedule,
} from './occurrences';

/** What precedes a schedule that is being saved. Both fields are null for a blank new rule. */
export type ScheduleHistory = {
  storedRule: PendingSchedule | null;
  /** The date of the latest transaction that belongs to the rule. */
  lastRecordedDate: IsoDate | null;
};

function wasCreatedOrSkipped(rule: PendingSchedule, date: IsoDate): boolean {
  return date < rule.nextDate && findOccurrenceOnOrAfter(rule, date) === date;
}

/** Returns `nextDate`, or the first occurrence from `today` when `nextDate` has passed. */
export function findResumeDate(rule: PendingSchedule, today: IsoDate): IsoDate {
  return rule.nextDate < today ? findOccurrenceOnOrAfter(rule, today) : rule.nextDate;
}

/** Returns the `nextDate` to save. Only a rule without history can start in the past. */
export function findNextDate(
  schedule: Schedule,
  { storedRule, lastRecordedDate }: ScheduleHistory,
  today: IsoDate,
): IsoDate {
  const { frequency, startDate } = schedule;
  if (storedRule === null && lastRecordedDate === null) return startDate;
  if (storedRule?.frequency === frequency && storedRule.startDate === startDate) {
    return findResumeDate(storedRule, today);
  }

  let nextDate = findOccurrenceOnOrAfter(schedule, today);
  if (lastRecordedDate !== null) {
    // An occurrence within half a period of a transaction is the same payment on another day. The
    // shorter period applies, because last month's payment does not cover a first yearly one.
    const periodDays = Math.min(
      MAX_PERIOD_DAYS[frequency],
      MAX_PERIOD_DAYS[storedRule?.frequency ?? frequency],
    );
    const lastCoveredDate = addDays(lastRecordedDate, Math.floor(periodDays / 2));
    if (nextDate <= lastCoveredDate) nextDate = findOccurrenceAfter(schedule, lastCoveredDate);
  }
  while (storedRule && wasCreatedOrSkipped(storedRule, nextDate)) {
    nextDate = findOccurrenceAfter(schedule, nextDate);
  }
  return nextDate;
}
