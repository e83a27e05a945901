import { useServiceQuery } from '@/hooks/app/useServiceQuery';
import { listAccounts, listCategories } from '@/lib/services/ledger/ledgerLists';

/** Includes archived accounts. */
export function useAccounts() {
  return useServiceQuery(['accounts'], listAccounts);
}

/** Includes archived categories. */
export function useCategories() {
  return useServiceQuery(['categories'], listCategories);
}
