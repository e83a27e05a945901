import { Button } from '@/components/ui/controls/Button';
import { ContentScrollView } from '@/components/ui/layout/ContentScrollView';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { ProgressDialog } from '@/components/ui/overlays/ProgressDialog';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { useExport } from '@/hooks/settings/useExport';
import { closeScreen } from '@/hooks/ui/navigation';

export function BackupTooLargeScreen() {
  const { startExport, cancelExport, progress } = useExport();
  return (
    <StackScreen title="Back up" onBack={closeScreen}>
      <ContentScrollView>
        <EmptyState
          icon="archive-outline"
          tone="warning"
          title="Too large to back up"
          message="A backup this large couldn’t be restored, so none was made. An export keeps a readable copy."
        >
          <Button label="Export all data" onPress={() => startExport('allData')} />
        </EmptyState>
      </ContentScrollView>
      {progress !== undefined && (
        <ProgressDialog title="Preparing your file" progress={progress} onCancel={cancelExport} />
      )}
    </StackScreen>
  );
}
