import { useQueryClient } from '@tanstack/react-query';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useServiceMutation } from '@/hooks/app/useServiceMutation';
import { playHaptic } from '@/hooks/ui/haptics';
import { showUndoToast } from '@/hooks/ui/toastStore';
import type { Shortfall } from '@/lib/domain/forecast/shortfalls';
import { deleteTransactions } from '@/lib/services/transactions/deleteTransactions';
import { saveTransaction } from '@/lib/services/transactions/saveTransaction';
import { FORECAST_QUERY_KEY } from './useForecast';

/** Returns the function that saves the transfer that covers a shortfall, and offers undo. */
export function usePlanTransfer(): (
  shortfall: Shortfall,
  sourceAccountId: string,
) => Promise<void> {
  const queryClient = useQueryClient();
  const { formatDate } = useFormatters();
  // Each mutation shows its own failure.
  const { mutateAsync: saveTransfer } = useServiceMutation(saveTransaction);
  const { mutate: deleteRows } = useServiceMutation(deleteTransactions, 'That couldn’t be undone.');

  return async function planTransfer({ account, deficit, deadline }, sourceAccountId) {
    // The shortfall stays on screen until the refetch ends, so a second tap would cover it twice.
    const isShortfallStale =
      queryClient.isMutating() > 0 || queryClient.isFetching({ queryKey: FORECAST_QUERY_KEY }) > 0;
    if (isShortfallStale) return;

    const transactionId = await saveTransfer({
      accountId: sourceAccountId,
      transferAccountId: account.id,
      categoryChoice: 'transfer',
      date: deadline,
      amount: -deficit,
      payee: '',
      memo: 'Planned from the forecast',
    }).catch(() => undefined);
    if (transactionId === undefined) return;

    playHaptic('save');
    showUndoToast(
      `Transfer planned for ${formatDate(deadline)}. Remember to make it at your bank.`,
      () => deleteRows([transactionId]),
    );
  };
}
