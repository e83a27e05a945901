import { addDays, getLaterDate, type IsoDate } from '../dates/dates';
import { getMonth, getMonthEnd, listMonths } from '../dates/months';
import type { DatedBalance } from '../ledger/datedBalance';
import { getDailyBalance, getForecastRange, sliceProjection, type Projection } from './projection';

type BalanceBounds = { low: DatedBalance; high: DatedBalance };

const HALF_MONTH_DAY_COUNT = 15;

/** Returns the balance today, at each month end, and on the last date of the forecast. */
export function listMonthlyBalances(projection: Projection): DatedBalance[] {
  const { startDate, endDate } = getForecastRange(projection[0].date);
  const monthEnds = listMonths(getMonth(startDate), getMonth(endDate))
    .map(getMonthEnd)
    .filter((date) => date > startDate && date < endDate);
  return [startDate, ...monthEnds, endDate].map((date) => getDailyBalance(projection, date));
}

/** Returns the lowest and highest balances within half a month of `date`, both dated `date`. */
export function getBalanceBounds(projection: Projection, date: IsoDate): BalanceBounds {
  const today = projection[0].date;
  const startDate = addDays(date, -HALF_MONTH_DAY_COUNT);
  const balances = sliceProjection(projection, {
    startDate: getLaterDate(startDate, today),
    endDate: addDays(date, HALF_MONTH_DAY_COUNT),
  }).map(({ balance }) => balance);
  return {
    low: { date, balance: Math.min(...balances) },
    high: { date, balance: Math.max(...balances) },
  };
}
