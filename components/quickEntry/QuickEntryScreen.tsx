import { NoAccountState } from '@/components/ledger/NoAccountState';
import { Button } from '@/components/ui/controls/Button';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { ErrorState } from '@/components/ui/states/ErrorState';
import { LoadingState } from '@/components/ui/states/LoadingState';
import { useEntryData } from '@/hooks/quickEntry/useEntryQueries';
import { closeScreen } from '@/hooks/ui/navigation';
import { EntrySheet } from './EntrySheet';

type Props = {
  /** The account of a new transaction. */
  accountId?: string;
  /** Opens the editor instead of a blank form. */
  transactionId?: string;
};

export function QuickEntryScreen({ accountId, transactionId }: Props) {
  const { data, isError, refetch } = useEntryData(transactionId);

  // No sheet while loading, because the form's own sheet would then slide in a second time.
  if (data === undefined && !isError) return <LoadingState />;
  if (data && 'accounts' in data) return <EntrySheet data={data} accountId={accountId} />;
  return (
    <Sheet title={transactionId ? 'Edit transaction' : 'New transaction'}>
      {data === undefined && <ErrorState onRetry={refetch} />}
      {data?.unavailableReason === 'noAccount' && (
        <NoAccountState message="Every transaction needs one, such as checking, a card or cash." />
      )}
      {data?.unavailableReason === 'transactionNotFound' && (
        <EmptyState
          icon="receipt-outline"
          tone="warning"
          title="Transaction not found"
          message="It was deleted, or its import was undone."
        >
          <Button label="Go back" variant="secondary" onPress={closeScreen} />
        </EmptyState>
      )}
    </Sheet>
  );
}
