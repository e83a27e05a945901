import { useServiceQuery } from '@/hooks/app/useServiceQuery';
import { getAccountDetails } from '@/lib/services/accounts/getAccountDetails';

export function useAccountDetails(accountId: string) {
  return useServiceQuery(['accountDetails', accountId], (dependencies) =>
    getAccountDetails(dependencies, accountId),
  );
}
