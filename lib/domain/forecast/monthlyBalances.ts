import type { DateRange } from '../dates/dates';
import { getMonth, getMonthRange, listMonths } from '../dates/months';
import {
  findLowestBalance,
  sliceProjection,
  type DatedBalance,
  type Projection,
} from './projection';

type MonthlyBalances = {
  /** The first day of the range, then each month end inside it. */
  closings: DatedBalance[];
  /** Each month's low on its exact date, so that a shortfall's marker lies at the dip. */
  lows: DatedBalance[];
  /** Each month's high on the date of its closing, so that no closing lies above the highs. */
  highs: DatedBalance[];
};

/** Holds the first and last balances out to the ends of the range. */
function extendToRange(
  balances: DatedBalance[],
  { startDate, endDate }: DateRange,
): DatedBalance[] {
  return [
    { date: startDate, balance: balances[0].balance },
    ...balances.filter(({ date }) => date > startDate && date < endDate),
    { date: endDate, balance: balances[balances.length - 1].balance },
  ];
}

/** `range` starts with `projection` and contains at least one month end. */
export function listMonthlyBalances(projection: Projection, range: DateRange): MonthlyBalances {
  const closings: DatedBalance[] = [projection[0]];
  const lows: DatedBalance[] = [];
  const highs: DatedBalance[] = [];
  for (const month of listMonths(getMonth(range.startDate), getMonth(range.endDate))) {
    const { startDate, endDate } = getMonthRange(month);
    const endsInRange = endDate <= range.endDate;
    const days = sliceProjection(projection, {
      startDate: startDate < range.startDate ? range.startDate : startDate,
      endDate: endsInRange ? endDate : range.endDate,
    });
    lows.push(findLowestBalance(days));
    if (!endsInRange) break;
    highs.push({ date: endDate, balance: Math.max(...days.map(({ balance }) => balance)) });
    if (endDate > range.startDate) closings.push(days[days.length - 1]);
  }
  return { closings, lows: extendToRange(lows, range), highs: extendToRange(highs, range) };
}
