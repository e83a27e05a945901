import { router } from 'expo-router';
import { getLastBackupDisplay } from '@/components/backup/lastBackupDisplay';
import { RowGroup } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/SectionHeading';
import { ProgressDialog } from '@/components/ui/overlays/ProgressDialog';
import { Icon } from '@/components/ui/text/Icon';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useExport } from '@/hooks/settings/useExport';
import { SettingsRow } from './SettingsRow';

export function DataSection() {
  const lastBackup = getLastBackupDisplay(useAppEnvironment(), useFormatters());
  const { startExport, cancelExport, progress } = useExport();
  const shareIcon = <Icon name="share-outline" size={18} color="textMuted" />;
  return (
    <Section title="Backup and export">
      <RowGroup>
        <SettingsRow
          icon="archive-outline"
          iconTone={lastBackup.tone}
          title="Back up"
          subtitle={lastBackup.label}
          onPress={() => router.navigate('/backup')}
        />
        <SettingsRow
          icon="refresh-outline"
          title="Restore"
          subtitle="From a backup file"
          onPress={() => router.navigate('/restore')}
        />
        <SettingsRow
          icon="document-text-outline"
          title="Export transactions"
          subtitle="As one CSV file"
          hasChevron={false}
          trailing={shareIcon}
          onPress={() => startExport('transactions')}
        />
        <SettingsRow
          icon="folder-outline"
          title="Export all data"
          subtitle="As CSV files in a ZIP"
          hasChevron={false}
          trailing={shareIcon}
          onPress={() => startExport('allData')}
        />
      </RowGroup>
      {progress !== undefined && (
        <ProgressDialog title="Preparing your file" progress={progress} onCancel={cancelExport} />
      )}
    </Section>
  );
}
