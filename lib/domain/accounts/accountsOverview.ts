import type { ProjectedAccount } from '../forecast/projectedAccount';
import { sumField, type MinorUnits } from '../money/money';
import type { BalanceHistory } from './balanceHistory';

export type AccountGroup = { accounts: ProjectedAccount[]; balance: MinorUnits };

/** Archived accounts count only in `archived`. */
export type AccountsOverview = {
  /** Checking, savings and cash accounts. */
  cash: AccountGroup;
  credit: AccountGroup;
  archived: AccountGroup;
  netBalance: MinorUnits;
  monthEndBalance: MinorUnits;
  history: BalanceHistory;
};

export function buildAccountGroup(accounts: ProjectedAccount[]): AccountGroup {
  return { accounts, balance: sumField(accounts, 'balance') };
}
