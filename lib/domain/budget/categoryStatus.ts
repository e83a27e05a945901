import { negateAmount, type MinorUnits } from '../money/money';
import type { BudgetFigures, CategoryBudget } from './budgetMonth';

type SpendingProgress = { ratio: number; tone?: 'warning' | 'negative' };

const NEARLY_SPENT_RATIO = 0.9;

export function isOverspent({ available }: Pick<BudgetFigures, 'available'>): boolean {
  return available < 0;
}

/** An archived category is listed only in a month whose totals it affects. */
export function isListedInBudget(category: CategoryBudget): boolean {
  const { archived, assigned, activity, available } = category;
  return !archived || assigned !== 0 || activity !== 0 || available !== 0;
}

/** Returns what must still be assigned this month to reach the category's target. */
export function getAmountNeeded({ targetAmount, assigned, archived }: CategoryBudget): MinorUnits {
  return targetAmount === null || archived ? 0 : Math.max(0, targetAmount - assigned);
}

/** Returns the spent share of the month's funds. A bill that spends all of them is no warning. */
export function getSpendingProgress({ activity, available }: BudgetFigures): SpendingProgress {
  if (available < 0) return { ratio: 1, tone: 'negative' };
  const spent = negateAmount(activity);
  if (spent <= 0) return { ratio: 0 };
  const ratio = spent / (spent + available);
  return available > 0 && ratio >= NEARLY_SPENT_RATIO ? { ratio, tone: 'warning' } : { ratio };
}
