import { findBalanceWarning, type BalanceWarning } from '../alerts/balanceWarning';
import type { IsoDate } from '../dates/dates';
import type { AccountWithBalance } from '../ledger/account';
import type { MinorUnits } from '../money/money';
import { getDailyBalance, type Projection } from './projection';

export type AccountProjection = { account: AccountWithBalance; projection: Projection };

/** An account with the two forecast figures that a list of accounts shows. */
export type ProjectedAccount = AccountWithBalance & {
  monthEndBalance: MinorUnits;
  warning: BalanceWarning | null;
};

export function toProjectedAccount(
  { account, projection }: AccountProjection,
  monthEndDate: IsoDate,
): ProjectedAccount {
  return {
    ...account,
    monthEndBalance: getDailyBalance(projection, monthEndDate).balance,
    warning: findBalanceWarning(account, projection),
  };
}
