import { useState } from 'react';
import { useCancellableService } from '@/hooks/app/useCancellableService';
import { clearLedgerUiState } from '@/hooks/ledger/clearLedgerUiState';
import { playHaptic } from '@/hooks/ui/haptics';
import { showToast } from '@/hooks/ui/toastStore';
import { formatCount } from '@/lib/domain/formatCount';
import { decryptBackup, openBackup } from '@/lib/services/backup/openBackup';
import { restoreBackup } from '@/lib/services/backup/restoreBackup';
import { useResetToAccounts } from './useResetToAccounts';

const READ_ERROR_MESSAGE = 'That file couldn’t be read, so nothing changed. Try again.';

export function useOpenBackup() {
  return useCancellableService(
    (dependencies, _input: void, control) => openBackup(dependencies, control),
    READ_ERROR_MESSAGE,
  );
}

export function useDecryptBackup() {
  return useCancellableService(decryptBackup, READ_ERROR_MESSAGE);
}

/** Opens Accounts after the restore. */
export function useRestoreBackup() {
  const [isRestored, setIsRestored] = useState(false);
  const { startTask, cancelTask, isRunning, progress } = useCancellableService(
    restoreBackup,
    'The backup wasn’t restored, so nothing changed. Try again.',
  );
  useResetToAccounts(isRestored);

  function startRestore(contents: Uint8Array) {
    clearLedgerUiState();
    startTask(contents, (dueCount) => {
      setIsRestored(true);
      playHaptic('save');
      const dueText = `, with ${formatCount(dueCount, 'recurring transaction')} due since then`;
      showToast({ message: `Backup restored${dueCount > 0 ? dueText : ''}` });
    });
  }

  return {
    startRestore,
    cancelRestore: cancelTask,
    isRestoring: isRunning || isRestored,
    progress,
  };
}
