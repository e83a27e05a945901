import type { ReactNode } from 'react';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { ErrorState } from '@/components/ui/states/ErrorState';
import { useAccountDetails } from '@/hooks/accounts/useAccountQueries';
import type { AccountDetails } from '@/lib/domain/accounts/accountDetails';

type Props = { accountId: string; children: (account: AccountDetails) => ReactNode };

/** Renders nothing while loading, so that the sheet in `children` opens once, at its own height. */
export function AccountSheetLoader({ accountId, children }: Props) {
  const { data: account, isPending, isError, refetch } = useAccountDetails(accountId);
  if (account) return children(account);
  if (isPending) return null;
  return (
    <Sheet title="Account">
      {isError ? (
        <ErrorState onRetry={refetch} />
      ) : (
        <EmptyState
          icon="wallet-outline"
          title="Account not found"
          message="It may have been deleted. Choose another one in Accounts."
        />
      )}
    </Sheet>
  );
}
