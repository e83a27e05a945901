import { addDays, type IsoDate } from '../dates/dates';
import type { AccountWithBalance } from '../ledger/account';
import type { DatedBalance } from '../ledger/datedBalance';
import { sumAmounts, sumField, type MinorUnits } from '../money/money';
import type { AccountProjection } from './projectedAccount';
import { findLowestBalance, sliceProjection, type Projection } from './projection';

export const SAFE_TO_SPEND_DAY_COUNT = 31;

/** `account.balance + inflow + outflow` equals `lowest.balance`. */
export type AccountSurplus = {
  account: AccountWithBalance;
  inflow: MinorUnits;
  outflow: MinorUnits;
  lowest: DatedBalance;
  /** `lowest.balance` less the account's minimum. Negative when the account falls short. */
  surplus: MinorUnits;
};

export type SafeToSpend = { amount: MinorUnits; surpluses: AccountSurplus[] };

/** Covers `startDate` and the SAFE_TO_SPEND_DAY_COUNT days after it. */
export function findNearTermLowest(projection: Projection, startDate: IsoDate): DatedBalance {
  const endDate = addDays(startDate, SAFE_TO_SPEND_DAY_COUNT);
  return findLowestBalance(sliceProjection(projection, { startDate, endDate }));
}

function calculateSurplus(
  { account, projection }: AccountProjection,
  today: IsoDate,
): AccountSurplus {
  const lowest = findNearTermLowest(projection, today);
  const amounts = projection
    .filter(({ date }) => date <= lowest.date)
    .flatMap(({ items }) => items.map(({ amount }) => amount));
  return {
    account,
    inflow: sumAmounts(amounts.filter((amount) => amount > 0)),
    outflow: sumAmounts(amounts.filter((amount) => amount < 0)),
    lowest,
    surplus: lowest.balance - (account.minThreshold ?? 0),
  };
}

/**
 * One account's deficit reduces the total, because the others have to cover it. Returns undefined
 * when every account is a credit account.
 */
export function calculateSafeToSpend(
  projections: readonly AccountProjection[],
  today: IsoDate,
): SafeToSpend | undefined {
  const surpluses = projections
    .filter(({ account }) => account.type !== 'credit')
    .map((projection) => calculateSurplus(projection, today));
  if (surpluses.length === 0) return undefined;
  return { amount: Math.max(0, sumField(surpluses, 'surplus')), surpluses };
}
