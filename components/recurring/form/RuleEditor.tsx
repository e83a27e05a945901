import { Button } from '@/components/ui/controls/Button';
import { FormTextField } from '@/components/ui/fields/FormFields';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { usePendingSchedule } from '@/hooks/recurring/usePendingSchedule';
import { useRuleForm } from '@/hooks/recurring/useRuleForm';
import { useSaveRule } from '@/hooks/recurring/useRuleMutations';
import { closeScreen } from '@/hooks/ui/navigation';
import { showToast } from '@/hooks/ui/toastStore';
import { useFormSubmit } from '@/hooks/ui/useFormSubmit';
import { formatCount } from '@/lib/domain/formatCount';
import { countOccurrences } from '@/lib/domain/recurring/occurrences';
import type { RuleEditorData, RuleSource } from '@/lib/domain/recurring/ruleDraft';
import { BackfillPreview } from './BackfillPreview';
import { DeleteRuleButton } from './DeleteRuleButton';
import { PaymentFields } from './PaymentFields';
import { RuleAccountFields } from './RuleAccountFields';
import { RuleActions } from './RuleActions';
import { ScheduleFields } from './ScheduleFields';
import { UpcomingDates } from './UpcomingDates';

type Props = { source: RuleSource; editorData: RuleEditorData };

function closeAfterSave({ createdCount }: { createdCount: number }) {
  closeScreen();
  const countText = formatCount(createdCount, 'transaction');
  showToast({
    message: createdCount > 0 ? `Saved, and ${countText} added` : 'Recurring transaction saved',
  });
}

export function RuleEditor({ source, editorData }: Props) {
  const { draft, accounts } = editorData;
  const { storedRule } = draft;
  const { today } = useAppEnvironment();
  const form = useRuleForm(editorData);
  const schedule = usePendingSchedule(form, draft);
  const saveMutation = useSaveRule(source);
  const submitForm = useFormSubmit(form, saveMutation, closeAfterSave);
  const isPaused = storedRule !== null && !storedRule.active;
  const dueCount = isPaused ? 0 : countOccurrences(schedule, today);
  const saveLabel = dueCount > 0 ? `Save and add ${formatCount(dueCount, 'transaction')}` : 'Save';
  return (
    <Sheet
      title={storedRule ? 'Edit recurring' : 'New recurring'}
      isFullHeight
      hasUnsavedInput={form.formState.isDirty}
      actions={storedRule && <DeleteRuleButton ruleId={storedRule.id} />}
      footer={<Button label={saveLabel} isLoading={saveMutation.isPending} onPress={submitForm} />}
    >
      {storedRule && <RuleActions rule={storedRule} accounts={accounts} />}
      <PaymentFields form={form} />
      <RuleAccountFields form={form} editorData={editorData} />
      <ScheduleFields form={form} />
      <UpcomingDates schedule={schedule} />
      {dueCount > 0 && (
        <BackfillPreview form={form} schedule={schedule} dueCount={dueCount} accounts={accounts} />
      )}
      <FormTextField
        control={form.control}
        name="memo"
        label="Memo"
        placeholder="Optional"
        enterKeyHint="done"
      />
    </Sheet>
  );
}
