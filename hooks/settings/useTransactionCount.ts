import { useServiceQuery } from '@/hooks/app/useServiceQuery';
import { countTransactions } from '@/lib/services/settings/countTransactions';

export function useTransactionCount() {
  return useServiceQuery(['transactionCount'], countTransactions);
}
