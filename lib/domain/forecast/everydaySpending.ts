import { addDays, countDaysBetween, type DateRange, type IsoDate } from '../dates/dates';
import { divideRounded, type MinorUnits } from '../money/money';
import type { DatedBalance } from './projection';

const DAYS_PER_MONTH = 30;
const MAX_SAMPLE_DAY_COUNT = 90;

function countRangeDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

/** Returns the recent days to average, or undefined with less than a month of history. */
export function getSampleRange(
  firstTransactionDate: IsoDate,
  today: IsoDate,
): DateRange | undefined {
  const historyDayCount = countRangeDays({ startDate: firstTransactionDate, endDate: today });
  if (historyDayCount < DAYS_PER_MONTH) return undefined;
  const sampleDayCount = Math.min(historyDayCount, MAX_SAMPLE_DAY_COUNT);
  return { startDate: addDays(today, 1 - sampleDayCount), endDate: today };
}

export function toMonthlyAverage(total: MinorUnits, sampleRange: DateRange): MinorUnits {
  return divideRounded(total * DAYS_PER_MONTH, countRangeDays(sampleRange));
}

/** Spreads `monthlyAmount` evenly over the days after `today`. */
export function addEverydaySpending(
  { date, balance }: DatedBalance,
  monthlyAmount: MinorUnits,
  today: IsoDate,
): DatedBalance {
  const accruedAmount = divideRounded(
    monthlyAmount * countDaysBetween(today, date),
    DAYS_PER_MONTH,
  );
  return { date, balance: balance + accruedAmount };
}
