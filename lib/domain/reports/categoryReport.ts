import type { BudgetMonth, CategoryBudget } from '../budget/budgetMonth';
import { countDaysBetween, type IsoDate } from '../dates/dates';
import { getMonth, getMonthEnd, type IsoMonth } from '../dates/months';
import type { MinorUnits } from '../money/money';
import type { MatchedTransaction } from '../transactionList/transactionPage';

export type PayeeSpending = {
  payeeKey: string;
  payee: string;
  spent: MinorUnits;
  transactionCount: number;
};

export type CategoryReport = {
  month: IsoMonth;
  budget: BudgetMonth;
  category: CategoryBudget;
  /** Both lists have one amount for each of `listHistoryMonths(month)`. */
  monthlyAssigned: MinorUnits[];
  monthlySpending: MinorUnits[];
  /** Covers the same months. */
  topPayees: PayeeSpending[];
  /** The newest ones of `month`. */
  latestTransactions: MatchedTransaction[];
};

/** Spreads `available` over the rest of the month, counting `today`, and rounds down. */
export function getDailyAllowance(available: MinorUnits, today: IsoDate): MinorUnits {
  const dayCount = countDaysBetween(today, getMonthEnd(getMonth(today))) + 1;
  return (available - (available % dayCount)) / dayCount;
}
