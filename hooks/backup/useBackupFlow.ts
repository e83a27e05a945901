import { useState } from 'react';
import { useCancellableService } from '@/hooks/app/useCancellableService';
import { useDependencies } from '@/hooks/app/useDependencies';
import { useServiceMutation } from '@/hooks/app/useServiceMutation';
import { playHaptic } from '@/hooks/ui/haptics';
import { closeScreen } from '@/hooks/ui/navigation';
import { showToast } from '@/hooks/ui/toastStore';
import { formatRecoveryCode, KEY_BYTE_COUNT } from '@/lib/domain/backup/recoveryCode';
import { recordBackupDate } from '@/lib/services/backup/recordBackupDate';
import { shareBackup } from '@/lib/services/backup/shareBackup';

export function useBackupFlow() {
  const { crypto } = useDependencies();
  // One key per visit, so that a code the user has written down survives a second attempt.
  const [key] = useState(() => crypto.createRandomBytes(KEY_BYTE_COUNT));
  const [isEncrypted, setIsEncrypted] = useState(false);
  const [outcome, setOutcome] = useState<'offered' | 'tooLarge'>();
  const shareTask = useCancellableService(
    shareBackup,
    'The backup couldn’t be created. Try again.',
  );
  const recordMutation = useServiceMutation(recordBackupDate);

  function confirmSaved() {
    setOutcome(undefined);
    recordMutation.mutate(undefined, {
      onSuccess: () => {
        playHaptic('save');
        closeScreen();
        showToast({ message: 'Your budget is backed up' });
      },
    });
  }

  return {
    recoveryCode: formatRecoveryCode(key),
    isEncrypted,
    setIsEncrypted,
    outcome,
    isSharing: shareTask.isRunning,
    progress: shareTask.progress,
    startSharing: () => shareTask.startTask(isEncrypted ? key : null, setOutcome),
    cancelSharing: shareTask.cancelTask,
    confirmSaved,
    dismissOutcome: () => setOutcome(undefined),
  };
}
