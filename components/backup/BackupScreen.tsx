import { useRef } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Button } from '@/components/ui/controls/Button';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { RowGroup } from '@/components/ui/layout/Card';
import { ContentScrollView } from '@/components/ui/layout/ContentScrollView';
import { Notice } from '@/components/ui/layout/Notice';
import { Row } from '@/components/ui/layout/Row';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { ConfirmDialog } from '@/components/ui/overlays/Dialog';
import { ProgressDialog } from '@/components/ui/overlays/ProgressDialog';
import { Headline } from '@/components/ui/text/Headline';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useBackupFlow } from '@/hooks/backup/useBackupFlow';
import { closeScreen } from '@/hooks/ui/navigation';
import { MAX_BACKUP_MEGABYTES } from '@/lib/domain/backup/backupFile';
import { BackupTooLargeScreen } from './BackupTooLargeScreen';
import { getLastBackupDisplay } from './lastBackupDisplay';
import { RecoveryCodeCard } from './RecoveryCodeCard';

export function BackupScreen() {
  const lastBackup = getLastBackupDisplay(useAppEnvironment(), useFormatters());
  const flow = useBackupFlow();
  const scrollViewRef = useRef<ScrollView>(null);

  if (flow.outcome === 'tooLarge') return <BackupTooLargeScreen />;

  return (
    <StackScreen
      title="Back up"
      hasGradient
      onBack={closeScreen}
      footer={
        <Button
          label="Save backup file"
          icon="share-outline"
          isLoading={flow.isSharing}
          onPress={flow.startSharing}
        />
      }
    >
      <ContentScrollView ref={scrollViewRef}>
        <Headline
          firstLine="Your budget,"
          secondLine="in one file."
          description="Keep it off this phone, such as on a computer or in your own cloud drive."
        />
        <RowGroup style={styles.options}>
          <Row
            icon="archive-outline"
            iconTone={lastBackup.tone}
            title={lastBackup.label}
            subtitle="Nothing is backed up automatically"
          />
          <SwitchRow
            icon="key-outline"
            title="Lock with a code"
            subtitle={
              flow.isEncrypted ? 'Only the code below opens it' : 'Without one, anyone can read it'
            }
            disabled={flow.isSharing}
            value={flow.isEncrypted}
            onChange={flow.setIsEncrypted}
          />
        </RowGroup>
        {flow.isEncrypted && (
          // On a small phone the code would otherwise appear outside the viewport.
          <View
            style={styles.code}
            onLayout={({ nativeEvent }) =>
              scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y })
            }
          >
            <RecoveryCodeCard recoveryCode={flow.recoveryCode} />
            <Notice
              tone="warning"
              icon="warning-outline"
              title="Save this code now"
              message="Put it in a password manager or on paper. Each backup gets a new code, and nobody can recover a lost one."
            />
          </View>
        )}
        <Text variant="label" color="textMuted">
          A backup holds up to {MAX_BACKUP_MEGABYTES} MB: decades of transactions.
        </Text>
      </ContentScrollView>

      {flow.progress !== undefined && (
        <ProgressDialog
          title="Preparing your backup"
          progress={flow.progress}
          onCancel={flow.cancelSharing}
        />
      )}
      {flow.outcome === 'offered' && (
        <ConfirmDialog
          icon={flow.isEncrypted ? 'key-outline' : 'archive-outline'}
          title={
            flow.isEncrypted ? 'Did you save the file and its code?' : 'Did you save the file?'
          }
          message={
            flow.isEncrypted
              ? 'You need both to restore, and the code won’t be shown again.'
              : 'Tallyfern can’t see where it went, so it counts as a backup once you say so.'
          }
          confirmLabel={flow.isEncrypted ? 'Yes, I saved both' : 'Yes, I saved it'}
          cancelLabel="Not yet"
          onConfirm={flow.confirmSaved}
          onClose={flow.dismissOutcome}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  options: { marginTop: SPACING.sm },
  code: { gap: SPACING.md },
});
