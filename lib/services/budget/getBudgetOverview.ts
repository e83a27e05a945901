import type { BudgetOverview } from '@/lib/domain/budget/budgetOverview';
import type { IsoMonth } from '@/lib/domain/dates/months';
import type { Dependencies } from '../dependencies';
import { getBudgetMonth } from './getBudgetMonth';
import { getUnbudgetedSpending } from './startBudgeting';
import { listStartingBalances } from './startingBalances';

export async function getBudgetOverview(
  dependencies: Dependencies,
  month: IsoMonth,
): Promise<BudgetOverview> {
  return {
    budget: await getBudgetMonth(dependencies, month),
    accounts: await listStartingBalances(dependencies),
    unbudgetedSpending: await getUnbudgetedSpending(dependencies, month),
  };
}
