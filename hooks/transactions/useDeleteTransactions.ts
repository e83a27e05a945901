import { useCallback } from 'react';
import { useServiceMutation } from '@/hooks/app/useServiceMutation';
import { playHaptic } from '@/hooks/ui/haptics';
import { showUndoToast } from '@/hooks/ui/toastStore';
import {
  deleteTransactions,
  type DeletedRows,
} from '@/lib/services/transactions/deleteTransactions';
import { restoreTransactions } from '@/lib/services/transactions/restoreTransactions';

function describeDeletion({ transactions }: DeletedRows): string {
  if (transactions.length === 1) return 'Transaction deleted';
  const isOneTransfer = transactions.length === 2 && transactions[0].linkedTransactionId !== null;
  return isOneTransfer ? 'Transfer deleted' : `${transactions.length} transactions deleted`;
}

/** Returns a stable function that deletes at once and offers undo in a toast. */
export function useDeleteTransactions(): (transactionIds: readonly string[]) => Promise<void> {
  // mutateAsync, because the toast outlives the calling screen and mutate's callbacks do not.
  // Each mutation shows its own failure.
  const { mutateAsync: deleteRows } = useServiceMutation(
    deleteTransactions,
    'That couldn’t be deleted, so nothing changed. Try again.',
  );
  const { mutate: restoreRows } = useServiceMutation(
    restoreTransactions,
    'That couldn’t be undone.',
  );

  return useCallback(
    async (transactionIds) => {
      const deletedRows = await deleteRows(transactionIds).catch(() => undefined);
      if (!deletedRows || deletedRows.transactions.length === 0) return;
      playHaptic('delete');
      showUndoToast(describeDeletion(deletedRows), () => restoreRows(deletedRows));
    },
    [deleteRows, restoreRows],
  );
}
