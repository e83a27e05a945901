import { useServiceQuery } from '@/hooks/app/useServiceQuery';
import type { BudgetOverview } from '@/lib/domain/budget/budgetOverview';
import type { IsoMonth } from '@/lib/domain/dates/months';
import { getAutoAssignPlans } from '@/lib/services/budget/getAutoAssignPlans';
import { getBudgetMonth } from '@/lib/services/budget/getBudgetMonth';
import { getUnbudgetedSpending } from '@/lib/services/budget/startBudgeting';
import { listStartingBalances } from '@/lib/services/budget/startingBalances';

export function useAutoAssignPlans(month: IsoMonth) {
  return useServiceQuery(['autoAssignPlans', month], (dependencies) =>
    getAutoAssignPlans(dependencies, month),
  );
}

/** One query, so that a notice never appears after the rows and moves them. */
export function useBudgetOverview(month: IsoMonth) {
  return useServiceQuery(
    ['budgetOverview', month],
    async (dependencies): Promise<BudgetOverview> => ({
      budget: await getBudgetMonth(dependencies, month),
      accounts: await listStartingBalances(dependencies),
      unbudgetedSpending: await getUnbudgetedSpending(dependencies, month),
    }),
    { keepsPreviousData: true },
  );
}
