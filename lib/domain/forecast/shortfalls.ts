import { addDays, addMonths, type IsoDate } from '../dates/dates';
import type { Account } from '../ledger/account';
import type { DatedBalance } from '../ledger/datedBalance';
import type { MinorUnits } from '../money/money';
import { findMaxItem } from '../statistics';
import type { ForecastItem } from './forecastItem';
import type { AccountProjection } from './projectedAccount';
import { findLowestBalance } from './projection';

/** The day on which an account's closing balance goes below its minimum. */
export type Shortfall = DatedBalance & {
  account: Account;
  /** That day's largest outflow. Undefined when the account is already below its minimum. */
  cause: ForecastItem | undefined;
  /** The lowest balance before the account recovers, within one month of `date`. */
  lowest: DatedBalance;
  /** The amount that raises `lowest` to the minimum. */
  deficit: MinorUnits;
  /** The day before `date`, and never before today. */
  deadline: IsoDate;
};

/** Without a minimum of its own, an account runs out at zero. A credit account never does. */
export function getEffectiveMinimum({ type, minThreshold }: Account): MinorUnits | null {
  return minThreshold ?? (type === 'credit' ? null : 0);
}

function findLargestOutflow(items: readonly ForecastItem[]): ForecastItem | undefined {
  return findMaxItem(items, ({ amount }) => -amount);
}

/** Returns one shortfall for each run of days below the minimum, by date. */
export function listShortfalls({ account, projection }: AccountProjection): Shortfall[] {
  const minimum = getEffectiveMinimum(account);
  if (minimum === null) return [];

  return projection.flatMap(({ date, balance, items }, index) => {
    const isToday = index === 0;
    const startsRun = balance < minimum && (isToday || projection[index - 1].balance >= minimum);
    if (!startsRun) return [];

    // Without this limit, a balance that never recovers would report a year's deficit at once.
    const limitDate = addMonths(date, 1);
    const remainder = projection.slice(index);
    const endIndex = remainder.findIndex((day) => day.balance >= minimum || day.date >= limitDate);
    const lowest = findLowestBalance(endIndex === -1 ? remainder : remainder.slice(0, endIndex));
    return {
      account,
      date,
      balance,
      cause: isToday && account.balance < minimum ? undefined : findLargestOutflow(items),
      lowest,
      deficit: minimum - lowest.balance,
      deadline: isToday ? date : addDays(date, -1),
    };
  });
}
