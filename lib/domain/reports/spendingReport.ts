import type { BudgetMonth } from '../budget/budgetMonth';
import { calculateMonthChange, type MonthChange } from '../budget/monthChange';
import type { CategoryChoice } from '../ledger/categoryChoice';
import { negateAmount, sumAmounts, type MinorUnits } from '../money/money';
import type { CumulativeSpending } from './dailyTotals';

export type SpendingReport = {
  budget: BudgetMonth;
  cumulativeSpending: CumulativeSpending[];
  previousCumulativeSpending: CumulativeSpending[];
  /** Both lists have one amount for each of `listHistoryMonths(budget.month)`. */
  monthlyIncome: MinorUnits[];
  monthlySpending: MinorUnits[];
};

export type RankedCategory = {
  categoryChoice: CategoryChoice;
  spent: MinorUnits;
  /** The part of all positive `spent` amounts, from 0 to 1. */
  share: number;
  change: MonthChange;
};

/** Lists what had activity in the month or the one before, highest spending first. */
export function rankCategories({ categories, uncategorized }: BudgetMonth): RankedCategory[] {
  const activeCategories = [...categories, { id: 'uncategorized', ...uncategorized }].filter(
    ({ activity, previousActivity }) => activity !== 0 || previousActivity !== 0,
  );
  const totalOutflow = sumAmounts(activeCategories.map(({ activity }) => Math.min(activity, 0)));
  return activeCategories
    .sort(
      (left, right) =>
        left.activity - right.activity || left.previousActivity - right.previousActivity,
    )
    .map(({ id, activity, previousActivity }) => ({
      categoryChoice: id,
      spent: negateAmount(activity),
      share: activity < 0 ? activity / totalOutflow : 0,
      change: calculateMonthChange(activity, previousActivity),
    }));
}
