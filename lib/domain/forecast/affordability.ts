import type { IsoDate } from '../dates/dates';
import type { DatedBalance } from '../ledger/datedBalance';
import type { MinorUnits } from '../money/money';
import type { ForecastItem } from './forecastItem';
import type { AccountProjection } from './projectedAccount';
import { findLowestBalance, projectBalances, sliceProjectionFrom } from './projection';
import { findNearTermLowest } from './safeToSpend';

/** `amount` is positive, and `date` is inside the forecast range. */
export type Purchase = { amount: MinorUnits; date: IsoDate };

/** `decisiveDay` is the later shortfall for affordableNearTerm, and otherwise the lowest day. */
export type Affordability =
  /** The account maintains its minimum to the end of the forecast. */
  | { kind: 'affordable'; decisiveDay: DatedBalance }
  /** The account maintains its minimum only for the safe-to-spend period after the purchase. */
  | { kind: 'affordableNearTerm'; decisiveDay: DatedBalance; isShortfallNew: boolean }
  | {
      kind: 'unaffordable';
      decisiveDay: DatedBalance;
      /** The most that is safe to spend on the purchase date. */
      maxAmount: MinorUnits;
      /** The first later date on which the whole amount is safe to spend. */
      earliestDate: IsoDate | undefined;
    };

export function simulatePurchase(
  { account, projection }: AccountProjection,
  { amount, date }: Purchase,
): AccountProjection {
  const purchaseItem: ForecastItem = {
    accountId: account.id,
    date,
    amount: -amount,
    payee: '',
    otherSide: null,
    source: { kind: 'simulation' },
  };
  const items = [...projection.flatMap((day) => day.items), purchaseItem];
  return { account, projection: projectBalances(account.balance, items, projection[0].date) };
}

export function assessAffordability(
  baseline: AccountProjection,
  purchase: Purchase,
): Affordability {
  const minimum = baseline.account.minThreshold ?? 0;
  const days = sliceProjectionFrom(simulatePurchase(baseline, purchase).projection, purchase.date);

  const shortfall = days.find(({ balance }) => balance < minimum);
  if (!shortfall) return { kind: 'affordable', decisiveDay: findLowestBalance(days) };

  const lowest = findNearTermLowest(days, purchase.date);
  if (lowest.balance >= minimum) {
    const isShortfallNew = shortfall.balance + purchase.amount >= minimum;
    return { kind: 'affordableNearTerm', decisiveDay: shortfall, isShortfallNew };
  }

  // From any later date on, the balances are the same as if the purchase were made on that date.
  const earliestDay = days.find(
    ({ date, balance }) => balance >= minimum && findNearTermLowest(days, date).balance >= minimum,
  );
  return {
    kind: 'unaffordable',
    decisiveDay: lowest,
    maxAmount: Math.max(0, lowest.balance + purchase.amount - minimum),
    earliestDate: earliestDay?.date,
  };
}
