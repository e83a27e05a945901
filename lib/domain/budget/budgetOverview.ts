import type { AccountWithBalance } from '../ledger/account';
import { sumField, type MinorUnits } from '../money/money';
import type { BudgetMonth } from './budgetMonth';

export type AccountWithStartingBalance = Omit<AccountWithBalance, 'balance'>;

/** The categorized spending of the earlier months that have no assignments. */
export type UnbudgetedSpending = { monthCount: number; spent: MinorUnits };

export type BudgetOverview = {
  budget: BudgetMonth;
  accounts: AccountWithStartingBalance[];
  unbudgetedSpending: UnbudgetedSpending;
};

export function sumStartingBalances(accounts: readonly AccountWithStartingBalance[]): MinorUnits {
  return sumField(accounts, 'startingBalance');
}

/** True while no starting balance is budgeted and income alone does not fund the budget. */
export function needsStartingBalances({ budget, accounts }: BudgetOverview): boolean {
  const isUnfunded = budget.toAssign < 0 || budget.earlierIncome + budget.income === 0;
  return (
    isUnfunded &&
    accounts.every(({ isOpeningBalanceBudgeted }) => !isOpeningBalanceBudgeted) &&
    sumStartingBalances(accounts) > 0
  );
}
