import { useServiceQuery } from '@/hooks/app/useServiceQuery';
import type { IsoMonth } from '@/lib/domain/dates/months';
import { getCategoryReport } from '@/lib/services/reports/getCategoryReport';
import { getSpendingReport } from '@/lib/services/reports/getSpendingReport';

// While another month loads, each result is still the previous one, with its own month.

export function useSpendingReport(month: IsoMonth) {
  return useServiceQuery(
    ['spendingReport', month],
    (dependencies) => getSpendingReport(dependencies, month),
    { keepsPreviousData: true },
  );
}

export function useCategoryReport(categoryId: string, month: IsoMonth) {
  return useServiceQuery(
    ['categoryReport', categoryId, month],
    (dependencies) => getCategoryReport(dependencies, { categoryId, month }),
    { keepsPreviousData: true },
  );
}
