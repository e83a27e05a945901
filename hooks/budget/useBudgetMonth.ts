import { useServiceQuery } from '@/hooks/app/useServiceQuery';
import type { IsoMonth } from '@/lib/domain/dates/months';
import { getBudgetMonth } from '@/lib/services/budget/getBudgetMonth';

/** While another month loads, the result is still the previous one, with its own `month`. */
export function useBudgetMonth(month: IsoMonth) {
  return useServiceQuery(
    ['budgetMonth', month],
    (dependencies) => getBudgetMonth(dependencies, month),
    { keepsPreviousData: true },
  );
}
