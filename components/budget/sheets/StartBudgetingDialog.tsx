import { ConfirmDialog } from '@/components/ui/overlays/Dialog';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useAssignmentToast, useStartBudgeting } from '@/hooks/budget/useBudgetMutations';
import { playHaptic } from '@/hooks/ui/haptics';
import type { IsoMonth } from '@/lib/domain/dates/months';
import type { MinorUnits } from '@/lib/domain/money/money';

type Props = { month: IsoMonth; spent: MinorUnits; onClose: () => void };

export function StartBudgetingDialog({ month, spent, onClose }: Props) {
  const { formatMoney, formatMonth } = useFormatters();
  const startMutation = useStartBudgeting();
  const showAssignmentToast = useAssignmentToast();

  function startBudgeting() {
    startMutation.mutate(month, {
      onSuccess: (result) => {
        playHaptic('save');
        onClose();
        showAssignmentToast(result, `Budgeting from ${formatMonth(month)}`);
      },
    });
  }

  return (
    <ConfirmDialog
      icon="time-outline"
      title={`Start from ${formatMonth(month)}?`}
      message={`Each earlier month with no budget is assigned exactly what it spent, so nothing carries over from it. That takes ${formatMoney(spent)} from “To assign”.`}
      confirmLabel="Start budgeting"
      isLoading={startMutation.isPending}
      onConfirm={startBudgeting}
      onClose={onClose}
    />
  );
}
