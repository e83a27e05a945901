import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/ui/controls/Button';
import { FormTextField } from '@/components/ui/fields/FormFields';
import { RowGroup } from '@/components/ui/layout/Card';
import { ContentScrollView } from '@/components/ui/layout/ContentScrollView';
import { Row } from '@/components/ui/layout/Row';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { ProgressDialog } from '@/components/ui/overlays/ProgressDialog';
import { useDecryptBackup } from '@/hooks/backup/useRestoreSteps';
import type { OpenedBackup } from '@/lib/domain/backup/backupContents';
import { recoveryCodeSchema } from '@/lib/domain/backup/recoveryCode';

type Props = {
  fileName: string;
  payload: Uint8Array;
  onOpened: (backup: OpenedBackup) => void;
  onBack: () => void;
};

const formSchema = z.object({ code: recoveryCodeSchema });

const WRONG_KEY_MESSAGE = 'That code belongs to a different backup. Each backup has its own.';

export function RestoreCodeStep({ fileName, payload, onOpened, onBack }: Props) {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { code: '' } });
  const decryptTask = useDecryptBackup();

  const submitCode = form.handleSubmit(({ code: key }) =>
    decryptTask.startTask({ payload, key }, (result) => {
      if (result.status === 'wrongKey') form.setError('code', { message: WRONG_KEY_MESSAGE });
      else onOpened(result);
    }),
  );

  return (
    <StackScreen
      title="Restore"
      onBack={onBack}
      footer={
        <Button label="Unlock backup" isLoading={decryptTask.isRunning} onPress={submitCode} />
      }
    >
      <ContentScrollView>
        <RowGroup>
          <Row icon="lock-closed-outline" title="This backup is locked" subtitle={fileName} />
        </RowGroup>
        <FormTextField
          control={form.control}
          name="code"
          label="Recovery code"
          placeholder="Type or paste the code"
          hint="32 letters and digits. Capitals, spaces and dashes don’t matter."
          autoFocus
          autoCapitalize="characters"
          autoCorrect={false}
          multiline
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          onSubmitEditing={() => submitCode()}
        />
      </ContentScrollView>
      {decryptTask.progress !== undefined && (
        <ProgressDialog
          title="Checking your backup"
          progress={decryptTask.progress}
          onCancel={decryptTask.cancelTask}
        />
      )}
    </StackScreen>
  );
}
