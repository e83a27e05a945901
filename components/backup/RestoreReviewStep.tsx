import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { ContentScrollView } from '@/components/ui/layout/ContentScrollView';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { ConfirmDialog } from '@/components/ui/overlays/Dialog';
import { ProgressDialog } from '@/components/ui/overlays/ProgressDialog';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useRestoreBackup } from '@/hooks/backup/useRestoreSteps';
import { useTransactionCount } from '@/hooks/settings/useTransactionCount';
import type { BackupSummary } from '@/lib/domain/backup/backupContents';
import { formatCount } from '@/lib/domain/formatCount';
import { BackupContents } from './BackupContents';

type Props = { contents: Uint8Array; summary: BackupSummary; onBack: () => void };

export function RestoreReviewStep({ contents, summary, onBack }: Props) {
  const { onboarded } = useAppEnvironment().settings;
  const { data: transactionCount } = useTransactionCount();
  const { startRestore, cancelRestore, isRestoring, progress } = useRestoreBackup();
  const [isConfirming, setIsConfirming] = useState(false);
  const countText = transactionCount
    ? `, with its ${formatCount(transactionCount, 'transaction')},`
    : '';

  function restoreContents() {
    setIsConfirming(false);
    startRestore(contents);
  }

  function openBackup() {
    setIsConfirming(false);
    router.navigate('/backup');
  }

  return (
    <StackScreen
      title="Restore"
      onBack={onBack}
      footer={
        <Button
          label="Restore this backup"
          isLoading={isRestoring}
          onPress={onboarded ? () => setIsConfirming(true) : restoreContents}
        />
      }
    >
      <ContentScrollView>
        <BackupContents summary={summary} />
      </ContentScrollView>
      {isConfirming && (
        <ConfirmDialog
          icon="refresh-outline"
          title="Replace your current budget?"
          message={`The budget on this phone${countText} will be replaced by the backup. That can’t be undone.`}
          confirmLabel="Replace and restore"
          isDestructive
          alternative={{ label: 'Back up first', onPress: openBackup }}
          onConfirm={restoreContents}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {progress !== undefined && (
        <ProgressDialog
          title="Restoring your budget"
          progress={progress}
          onCancel={cancelRestore}
        />
      )}
    </StackScreen>
  );
}
