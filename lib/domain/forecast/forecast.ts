import type { IsoDate } from '../dates/dates';
import { sortByDate } from '../dates/sortByDate';
import type { AccountWithBalance } from '../ledger/account';
import { sumAmounts, sumField, type MinorUnits } from '../money/money';
import type { AccountProjection } from './projectedAccount';
import { projectBalances, type Projection } from './projection';
import { calculateSafeToSpend, type SafeToSpend } from './safeToSpend';
import { getEffectiveMinimum, listShortfalls, type Shortfall } from './shortfalls';

/** A value of `accountId` that selects every account. */
export const ALL_ACCOUNTS_ID = 'all';

export type AccountForecast = AccountProjection & {
  /** The monthly average of what no rule covers. Zero with less than a month of history. */
  everydayAmount: MinorUnits;
};

/** Covers every account that is not archived. */
export type Forecast = { today: IsoDate; accounts: AccountForecast[]; hasRules: boolean };

/** The forecast of one account, or of all accounts together. */
export type ScopedForecast = {
  today: IsoDate;
  /** Undefined for all accounts together. */
  account: AccountWithBalance | undefined;
  currentBalance: MinorUnits;
  projection: Projection;
  /** A balance below this amount is low. Null when no balance is. */
  minimum: MinorUnits | null;
  everydayAmount: MinorUnits;
  safeToSpend: SafeToSpend | undefined;
  /** By date. */
  shortfalls: Shortfall[];
};

/** Falls back to the first checking account, then the first account. `accounts` is not empty. */
export function findAccountForecast(
  accounts: readonly AccountForecast[],
  accountId: string | undefined,
): AccountForecast {
  return (
    accounts.find(({ account }) => account.id === accountId) ??
    accounts.find(({ account }) => account.type === 'checking') ??
    accounts[0]
  );
}

/** Omits each transfer whose two sides cancel on the same day. */
function listCombinedItems(accounts: readonly AccountForecast[]) {
  const accountIds = new Set(accounts.map(({ account }) => account.id));
  return accounts
    .flatMap(({ projection }) => projection.flatMap(({ items }) => items))
    .filter(
      ({ date, otherSide }) => otherSide?.date !== date || !accountIds.has(otherSide.accountId),
    );
}

export function scopeForecast(
  { today, accounts }: Forecast,
  accountId: string | undefined,
): ScopedForecast {
  const isCombined = accountId === ALL_ACCOUNTS_ID && accounts.length > 1;
  const selected = isCombined ? undefined : findAccountForecast(accounts, accountId);
  const members = selected ? [selected] : accounts;
  const currentBalance = sumAmounts(members.map(({ account }) => account.balance));
  return {
    today,
    account: selected?.account,
    currentBalance,
    projection:
      selected?.projection ?? projectBalances(currentBalance, listCombinedItems(members), today),
    minimum: selected ? getEffectiveMinimum(selected.account) : null,
    everydayAmount: sumField(members, 'everydayAmount'),
    safeToSpend: calculateSafeToSpend(members, today),
    shortfalls: sortByDate(members.flatMap(listShortfalls)),
  };
}
