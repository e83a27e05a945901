import { addDays, countDaysBetween, type DateRange, type IsoDate } from '../dates/dates';
import type { DatedBalance } from '../ledger/datedBalance';
import { divideRounded, sumAmounts, sumField, type MinorUnits } from '../money/money';

const DAYS_PER_MONTH = 30;
const MAX_SAMPLE_DAY_COUNT = 90;
/** With fewer transactions, an ordinary purchase can outweigh all the others. */
const MIN_OUTLIER_SAMPLE_SIZE = 10;

/** The sampled transactions of one payee. A purchase without a payee is its own group. */
export type EverydayGroup = { total: MinorUnits; transactionCount: number; transferCount: number };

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

function toMonthlyAverage(total: MinorUnits, sampleRange: DateRange): MinorUnits {
  return divideRounded(total * DAYS_PER_MONTH, countRangeDays(sampleRange));
}

/**
 * Returns the monthly average of `groups` without outliers, such as a roof repair. An outlier is a
 * payee's only purchase, and is larger than a month of all other outflows.
 */
export function calculateEverydayAmount(
  groups: readonly EverydayGroup[],
  sampleRange: DateRange,
): MinorUnits {
  const sampleSize = groups.reduce((count, group) => count + group.transactionCount, 0);
  const outflow = sumAmounts(groups.map(({ total }) => Math.min(total, 0)));

  function isOutlier({ total, transactionCount, transferCount }: EverydayGroup): boolean {
    const isSinglePurchase = transactionCount === 1 && transferCount === 0;
    return isSinglePurchase && total < toMonthlyAverage(outflow - total, sampleRange);
  }

  const typicalGroups =
    sampleSize < MIN_OUTLIER_SAMPLE_SIZE ? groups : groups.filter((group) => !isOutlier(group));
  return toMonthlyAverage(sumField(typicalGroups, 'total'), sampleRange);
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
