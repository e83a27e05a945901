import { groupItems } from '../collections';
import { listDates, type IsoDate } from '../dates/dates';
import { getMonth, getMonthRange, type IsoMonth } from '../dates/months';
import { sumField, type MinorUnits } from '../money/money';

/** Signed like a transaction, so spending is negative. */
export type DailyTotal = { date: IsoDate; total: MinorUnits };

/** `spent` covers the month's first day through `date`, net of refunds. */
export type CumulativeSpending = { date: IsoDate; spent: MinorUnits };

/** Returns one total for each of `months`. */
export function sumByMonth(
  dailyTotals: readonly DailyTotal[],
  months: readonly IsoMonth[],
): MinorUnits[] {
  const totalsByMonth = groupItems(dailyTotals, ({ date }) => getMonth(date));
  return months.map((month) => sumField(totalsByMonth.get(month) ?? [], 'total'));
}

/**
 * Ends on `today`, or on the month's last future-dated transaction, so that the last value is the
 * month's total.
 */
export function listCumulativeSpending(
  dailyTotals: readonly DailyTotal[],
  month: IsoMonth,
  today: IsoDate,
): CumulativeSpending[] {
  const { startDate, endDate } = getMonthRange(month);
  const totalsByDate = new Map(dailyTotals.map(({ date, total }) => [date, total]));
  const dates = listDates(startDate, endDate);
  const dayCount = dates.findLastIndex((date) => date <= today || totalsByDate.has(date)) + 1;
  let spent = 0;
  return dates.slice(0, dayCount).map((date) => {
    spent -= totalsByDate.get(date) ?? 0;
    return { date, spent };
  });
}
