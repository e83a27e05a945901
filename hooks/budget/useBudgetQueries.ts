import { useServiceQuery } from '@/hooks/app/useServiceQuery';
import type { IsoMonth } from '@/lib/domain/dates/months';
import { getAutoAssignPlans } from '@/lib/services/budget/getAutoAssignPlans';
import { getBudgetOverview } from '@/lib/services/budget/getBudgetOverview';

export function useAutoAssignPlans(month: IsoMonth) {
  return useServiceQuery(['autoAssignPlans', month], (dependencies) =>
    getAutoAssignPlans(dependencies, month),
  );
}

/** One query, so that a notice never appears after the rows and moves them. */
export function useBudgetOverview(month: IsoMonth) {
  return useServiceQuery(
    ['budgetOverview', month],
    (dependencies) => getBudgetOverview(dependencies, month),
    { keepsPreviousData: true },
  );
}
