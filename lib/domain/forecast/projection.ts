import { groupItems } from '../collections';
import { addMonths, type DateRange, type IsoDate } from '../dates/dates';
import type { DatedBalance } from '../ledger/datedBalance';
import type { MinorUnits } from '../money/money';
import type { ForecastItem } from './forecastItem';

export const FORECAST_MONTH_COUNT = 12;

/** A day's closing balance and the items that moved it. */
export type DailyBalance = DatedBalance & { items: ForecastItem[] };

/** Today, then each later date that has an item. The balance is constant between two entries. */
export type Projection = readonly DailyBalance[];

export function getForecastRange(today: IsoDate, monthCount = FORECAST_MONTH_COUNT): DateRange {
  return { startDate: today, endDate: addMonths(today, monthCount) };
}

/** `items` are dated `today` or later, in any order. */
export function projectBalances(
  currentBalance: MinorUnits,
  items: readonly ForecastItem[],
  today: IsoDate,
): Projection {
  const itemsByDate = groupItems(items, ({ date }) => date);
  const dates = [...new Set([today, ...itemsByDate.keys()])].sort();
  let balance = currentBalance;
  return dates.map((date) => {
    const dayItems = itemsByDate.get(date) ?? [];
    for (const { amount } of dayItems) balance += amount;
    return { date, balance, items: dayItems };
  });
}

export function getDailyBalance(projection: Projection, date: IsoDate): DailyBalance {
  const latestEntry = projection.findLast((entry) => entry.date <= date);
  if (!latestEntry) throw new RangeError(`date ${date} is before the start of the projection`);
  return latestEntry.date === date
    ? latestEntry
    : { date, balance: latestEntry.balance, items: [] };
}

/** Returns `projection` from `startDate` on, with an entry for `startDate`. */
export function sliceProjectionFrom(projection: Projection, startDate: IsoDate): Projection {
  return [
    getDailyBalance(projection, startDate),
    ...projection.filter(({ date }) => date > startDate),
  ];
}

/** Returns the part of `projection` inside the range, with an entry for each end of the range. */
export function sliceProjection(
  projection: Projection,
  { startDate, endDate }: DateRange,
): Projection {
  const firstEntry = getDailyBalance(projection, startDate);
  if (endDate <= startDate) return [firstEntry];
  return [
    firstEntry,
    ...projection.filter(({ date }) => date > startDate && date < endDate),
    getDailyBalance(projection, endDate),
  ];
}

/** Returns the earliest of the entries that have the lowest balance. */
export function findLowestBalance(projection: Projection): DailyBalance {
  return projection.reduce((lowest, entry) => (entry.balance < lowest.balance ? entry : lowest));
}
