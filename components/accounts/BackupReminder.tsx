import { router } from 'expo-router';
import { Chip } from '@/components/ui/controls/Chip';
import { Notice } from '@/components/ui/layout/Notice';
import { useDismissBackupReminder } from '@/hooks/accounts/useDisplayPreferences';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import { isBackupReminderDue } from '@/lib/domain/accounts/backupReminder';

export function BackupReminder() {
  const { settings, today } = useAppEnvironment();
  const { formatDate } = useFormatters();
  const { mutate: dismissReminder } = useDismissBackupReminder();
  if (!isBackupReminderDue(settings, today)) return null;
  const { lastBackupDate } = settings;
  return (
    <Notice
      icon="shield-checkmark-outline"
      title={lastBackupDate ? `No backup since ${formatDate(lastBackupDate)}` : 'No backup yet'}
      message="Your budget is only on this phone. A backup file protects it if the phone is lost."
      actions={
        <>
          <Chip label="Back up now" isEmphasized onPress={() => router.navigate('/backup')} />
          <Chip label="Not now" onPress={() => dismissReminder()} />
        </>
      }
    />
  );
}
