import { addDays, addMonths, getLaterDate, type IsoDate } from '../dates/dates';
import type { DatedBalance } from '../ledger/datedBalance';
import {
  FORECAST_MONTH_COUNT,
  getDailyBalance,
  sliceProjection,
  type Projection,
} from './projection';

type BalanceBounds = { low: DatedBalance; high: DatedBalance };

const HALF_MONTH_DAY_COUNT = 15;

/**
 * Returns the balance today and on the same day of each later month. Unlike month ends, these
 * include both ends of the forecast, and all lie at one point of the monthly cycle of bills.
 */
export function listMonthlyBalances(projection: Projection): DatedBalance[] {
  return Array.from({ length: FORECAST_MONTH_COUNT + 1 }, (_, monthIndex) =>
    getDailyBalance(projection, addMonths(projection[0].date, monthIndex)),
  );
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
