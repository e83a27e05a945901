import { useExclusiveMutation } from '@/hooks/app/useExclusiveMutation';
import { clearLedgerUiState } from '@/hooks/ledger/clearLedgerUiState';
import { playHaptic } from '@/hooks/ui/haptics';
import { eraseAllData } from '@/lib/services/settings/eraseAllData';

/** Onboarding opens by itself once the settings refetch. */
export function useEraseAllData() {
  const eraseMutation = useExclusiveMutation(
    eraseAllData,
    'Erasing didn’t finish. Try again, or delete the app.',
  );

  function startErasure(onErased: () => void) {
    clearLedgerUiState();
    playHaptic('delete');
    eraseMutation.mutate(undefined, { onSuccess: onErased });
  }

  return { startErasure, isErasing: eraseMutation.isPending };
}
