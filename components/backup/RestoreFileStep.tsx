import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { RowGroup } from '@/components/ui/layout/Card';
import { ContentScrollView } from '@/components/ui/layout/ContentScrollView';
import { Row } from '@/components/ui/layout/Row';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { ProgressDialog } from '@/components/ui/overlays/ProgressDialog';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { Headline } from '@/components/ui/text/Headline';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { useOpenBackup } from '@/hooks/backup/useRestoreSteps';
import { closeScreen } from '@/hooks/ui/navigation';
import type { OpenedBackup } from '@/lib/domain/backup/backupContents';
import type { BackupProblem } from '@/lib/domain/backup/backupError';
import { MAX_BACKUP_MEGABYTES } from '@/lib/domain/backup/backupFile';

type Props = { problem?: BackupProblem; onOpened: (backup: OpenedBackup) => void };

const PROBLEM_TEXTS: Record<BackupProblem, { title: string; message: string }> = {
  notBackup: {
    title: 'That isn’t a backup',
    message: 'A backup’s name ends in “.tallyfern”. CSV and ZIP exports can’t be restored.',
  },
  truncated: {
    title: 'That backup is incomplete',
    message: 'The end of the file is missing. Download or copy it again, then choose it.',
  },
  altered: {
    title: 'That backup is damaged',
    message: 'The file has changed since it was saved. Try another copy or an earlier backup.',
  },
  newerVersion: {
    title: 'Update Tallyfern first',
    message: 'A newer version of the app made that backup. Update, then choose it again.',
  },
  tooLarge: {
    title: 'That file is too large',
    message: `A backup holds up to ${MAX_BACKUP_MEGABYTES} MB. Check that you chose the right file.`,
  },
};

const INSTRUCTIONS = [
  {
    icon: 'document-outline',
    title: 'Choose your backup',
    subtitle: 'Its name ends in “.tallyfern”.',
  },
  {
    icon: 'key-outline',
    title: 'Enter its recovery code',
    subtitle: 'Only if you locked it with one.',
  },
  {
    icon: 'eye-outline',
    title: 'Check what’s inside',
    subtitle: 'Nothing changes until you confirm.',
  },
] as const;

export function RestoreFileStep({ problem, onOpened }: Props) {
  const openTask = useOpenBackup();

  function chooseFile() {
    openTask.startTask(undefined, (result) => {
      if (result.status !== 'cancelled') onOpened(result);
    });
  }

  return (
    <StackScreen
      title="Restore"
      hasGradient={!problem}
      onBack={closeScreen}
      footer={
        <Button
          label={problem ? 'Choose another file' : 'Choose a backup file'}
          isLoading={openTask.isRunning}
          onPress={chooseFile}
        />
      }
    >
      {problem ? (
        <ContentScrollView>
          <EmptyState icon="document-outline" tone="warning" {...PROBLEM_TEXTS[problem]}>
            <Text variant="label" color="textMuted" align="center">
              Nothing on this phone changed.
            </Text>
          </EmptyState>
        </ContentScrollView>
      ) : (
        <ContentScrollView>
          <View style={styles.introduction}>
            <Headline
              firstLine="Pick up where"
              secondLine="you left off."
              description="A backup brings back your accounts, transactions, budget and saved banks."
            />
            <RowGroup>
              {INSTRUCTIONS.map(({ icon, ...texts }) => (
                <Row key={icon} icon={icon} iconTone="positive" {...texts} />
              ))}
            </RowGroup>
          </View>
        </ContentScrollView>
      )}
      {openTask.progress !== undefined && (
        <ProgressDialog
          title="Checking your backup"
          progress={openTask.progress}
          onCancel={openTask.cancelTask}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
});
