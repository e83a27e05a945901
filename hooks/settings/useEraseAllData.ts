import { useServiceMutation } from '@/hooks/app/useServiceMutation';
import { playHaptic } from '@/hooks/ui/haptics';
import { eraseAllData } from '@/lib/services/settings/eraseAllData';
import { clearLedgerUiState } from './clearLedgerUiState';

/** Onboarding opens by itself once the settings refetch. */
export function useEraseAllData() {
  return useServiceMutation(async (dependencies) => {
    clearLedgerUiState();
    await eraseAllData(dependencies);
    playHaptic('delete');
  }, 'Erasing didn’t finish. Try again, or delete the app.');
}
