import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { StepDots } from '@/components/ui/layout/StepDots';
import { ConfirmDialog } from '@/components/ui/overlays/Dialog';
import { ProgressDialog } from '@/components/ui/overlays/ProgressDialog';
import type { ImportFlow } from '@/hooks/import/useImportFlow';
import { closeScreen, useAndroidBack } from '@/hooks/ui/navigation';

type Props = {
  flow: ImportFlow;
  title: string;
  buttonLabel: string;
  onPressButton: () => void;
  children: ReactNode;
};

const STEP_NAMES = ['file', 'mapping', 'review'];

/** The header, primary button, progress and back navigation of one step of an import. */
export function StepScreen({ flow, title, buttonLabel, onPressButton, children }: Props) {
  const { step, hasEdits, runningTask, isSaving, showStep } = flow;
  const [pendingExit, setPendingExit] = useState<{ exitStep: () => void }>();
  const isFirstStep = step.name === 'file';

  function requestExit(exitStep: () => void) {
    if (hasEdits) setPendingExit({ exitStep });
    else exitStep();
  }

  function confirmExit() {
    setPendingExit(undefined);
    pendingExit?.exitStep();
  }

  function showPreviousStep() {
    if (isFirstStep) closeScreen();
    else if (runningTask) runningTask.cancelTask();
    else if (step.name === 'review') showStep({ ...step, name: 'mapping' });
    else requestExit(() => showStep({ name: 'file' }));
  }

  useAndroidBack(showPreviousStep);

  return (
    <StackScreen
      title={title}
      subtitle={
        <StepDots stepIndex={STEP_NAMES.indexOf(step.name)} stepCount={STEP_NAMES.length} />
      }
      hasGradient={isFirstStep && !step.error}
      onBack={showPreviousStep}
      actions={
        !isFirstStep && (
          <IconButton icon="close" label="Cancel import" onPress={() => requestExit(closeScreen)} />
        )
      }
      footer={
        <Button label={buttonLabel} isLoading={runningTask !== undefined} onPress={onPressButton} />
      }
    >
      {/* The iOS back swipe would close every step at once. */}
      <Stack.Screen options={{ gestureEnabled: isFirstStep }} />
      {children}
      {runningTask?.progress !== undefined && (
        <ProgressDialog
          title={isSaving ? 'Importing' : 'Reading your file'}
          progress={runningTask.progress}
          onCancel={runningTask.cancelTask}
        />
      )}
      {pendingExit && (
        <ConfirmDialog
          icon="document-text-outline"
          title="Discard this import?"
          message="Nothing has been imported, and your choices won’t be kept."
          confirmLabel="Discard"
          cancelLabel="Keep going"
          isDestructive
          onConfirm={confirmExit}
          onClose={() => setPendingExit(undefined)}
        />
      )}
    </StackScreen>
  );
}
