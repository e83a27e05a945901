import { useServiceQuery } from '@/hooks/app/useServiceQuery';
import type { BankProfile } from '@/lib/domain/banks/bankProfile';
import type { Account } from '@/lib/domain/ledger/account';
import type { Category } from '@/lib/domain/ledger/category';
import { listBankProfiles } from '@/lib/services/banks/bankProfiles';
import { listAccounts, listCategories } from '@/lib/services/ledger/ledgerLists';

export type ImportLists = { accounts: Account[]; categories: Category[]; profiles: BankProfile[] };

/** Loads the lists together, so that no screen renders before one of them has arrived. */
export function useImportLists() {
  return useServiceQuery<ImportLists>(['importLists'], async (dependencies) => ({
    accounts: await listAccounts(dependencies),
    categories: await listCategories(dependencies),
    profiles: await listBankProfiles(dependencies),
  }));
}
