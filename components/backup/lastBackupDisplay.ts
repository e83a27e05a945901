import type { Tone } from '@/constants/colors';
import { isBackupReminderDue } from '@/lib/domain/accounts/backupReminder';
import type { AppEnvironment, Formatters } from '@/lib/domain/appEnvironment';

export function getLastBackupDisplay(
  { settings: { lastBackupDate }, today }: AppEnvironment,
  { formatDate }: Formatters,
): { label: string; tone: Tone } {
  if (lastBackupDate === null) return { label: 'No backup yet', tone: 'warning' };
  // Dismissing the reminder does not change the age of the backup.
  const isStale = isBackupReminderDue(
    { lastBackupDate, backupReminderBaseDate: lastBackupDate },
    today,
  );
  return {
    label: `Last backup ${lastBackupDate === today ? 'today' : `on ${formatDate(lastBackupDate)}`}`,
    tone: isStale ? 'warning' : 'positive',
  };
}
