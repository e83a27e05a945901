import { useServiceQuery } from '@/hooks/app/useServiceQuery';
import { getAccountDetails } from '@/lib/services/accounts/getAccountDetails';
import { getAccountsOverview } from '@/lib/services/accounts/getAccountsOverview';
import { getAccountSummary } from '@/lib/services/accounts/getAccountSummary';

export function useAccountsOverview() {
  return useServiceQuery(['accountsOverview'], getAccountsOverview);
}

/** The data is null when `accountId` is undefined or does not exist. */
export function useAccountSummary(accountId: string | undefined) {
  return useServiceQuery(['accountSummary', accountId], async (dependencies) =>
    accountId === undefined ? null : getAccountSummary(dependencies, accountId),
  );
}

export function useAccountDetails(accountId: string) {
  return useServiceQuery(['accountDetails', accountId], (dependencies) =>
    getAccountDetails(dependencies, accountId),
  );
}
