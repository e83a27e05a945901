import { useServiceQuery } from '@/hooks/app/useServiceQuery';
import type { TransactionFilter } from '@/lib/domain/transactionList/transactionFilter';
import { getTransactionTotals } from '@/lib/services/transactionList/getTransactionTotals';

export function useTransactionTotals(filter: TransactionFilter) {
  return useServiceQuery(
    ['transactionTotals', filter],
    (dependencies) => getTransactionTotals(dependencies, filter),
    { keepsPreviousData: true },
  );
}
