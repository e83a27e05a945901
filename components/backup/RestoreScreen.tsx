import { useState } from 'react';
import { useAndroidBack } from '@/hooks/ui/navigation';
import type { OpenedBackup } from '@/lib/domain/backup/backupContents';
import { RestoreCodeStep } from './RestoreCodeStep';
import { RestoreFileStep } from './RestoreFileStep';
import { RestoreReviewStep } from './RestoreReviewStep';

export function RestoreScreen() {
  const [backup, setBackup] = useState<OpenedBackup>();
  const closeBackup = () => setBackup(undefined);
  useAndroidBack(backup && backup.status !== 'refused' ? closeBackup : undefined);

  if (!backup || backup.status === 'refused')
    return <RestoreFileStep problem={backup?.problem} onOpened={setBackup} />;
  if (backup.status === 'encrypted')
    return <RestoreCodeStep {...backup} onOpened={setBackup} onBack={closeBackup} />;
  return <RestoreReviewStep {...backup} onBack={closeBackup} />;
}
