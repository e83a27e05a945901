import { useCallback, useState } from 'react';
import { playHaptic } from '@/hooks/ui/haptics';
import { useAndroidBack } from '@/hooks/ui/navigation';
import type { TransactionFilter } from '@/lib/domain/transactionList/transactionFilter';

export type TransactionSelection = {
  selectedIds: readonly string[];
  isSelecting: boolean;
  toggleSelection: (transactionId: string) => void;
  clearSelection: () => void;
};

/** A change of `filter` clears the selection, so that no action reaches a row that is not listed. */
export function useTransactionSelection(filter: TransactionFilter): TransactionSelection {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const filterKey = JSON.stringify(filter);
  const [previousFilterKey, setPreviousFilterKey] = useState(filterKey);
  if (filterKey !== previousFilterKey) {
    setPreviousFilterKey(filterKey);
    setSelectedIds([]);
  }

  const toggleSelection = useCallback((transactionId: string) => {
    playHaptic('selection');
    setSelectedIds((ids) =>
      ids.includes(transactionId)
        ? ids.filter((id) => id !== transactionId)
        : [...ids, transactionId],
    );
  }, []);
  const clearSelection = useCallback(() => setSelectedIds([]), []);

  const isSelecting = selectedIds.length > 0;
  useAndroidBack(isSelecting ? clearSelection : undefined);
  return { selectedIds, isSelecting, toggleSelection, clearSelection };
}
