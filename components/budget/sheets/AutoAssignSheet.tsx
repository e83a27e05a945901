import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { SegmentedControl } from '@/components/ui/controls/SegmentedControl';
import { ModalSheet } from '@/components/ui/overlays/Sheet';
import { QueryBoundary } from '@/components/ui/states/QueryBoundary';
import { useAssignAmounts, useAssignmentToast } from '@/hooks/budget/useBudgetMutations';
import { useAutoAssignPlans } from '@/hooks/budget/useBudgetQueries';
import { playHaptic } from '@/hooks/ui/haptics';
import { sumAssignmentChanges, type AutoAssignStrategy } from '@/lib/domain/budget/autoAssign';
import type { BudgetMonth } from '@/lib/domain/budget/budgetMonth';
import { formatCount } from '@/lib/domain/formatCount';
import { AutoAssignPreview } from './AutoAssignPreview';
import { ToAssignLine } from './ToAssignLine';

type Props = { budget: BudgetMonth; onClose: () => void };

const STRATEGY_OPTIONS: { value: AutoAssignStrategy; label: string }[] = [
  { value: 'targets', label: 'Fill targets' },
  { value: 'previousMonth', label: 'Last month' },
  { value: 'averageSpent', label: 'Average' },
];

export function AutoAssignSheet({ budget: { month, toAssign }, onClose }: Props) {
  const plansQuery = useAutoAssignPlans(month);
  const assignMutation = useAssignAmounts();
  const showAssignmentToast = useAssignmentToast();
  const [selectedStrategy, setSelectedStrategy] = useState<AutoAssignStrategy>();
  const firstEffectiveOption = STRATEGY_OPTIONS.find(
    ({ value }) => plansQuery.data?.[value].length,
  );
  const strategy = selectedStrategy ?? firstEffectiveOption?.value ?? 'targets';
  const changes = plansQuery.data?.[strategy] ?? [];
  const countText = formatCount(changes.length, 'category', 'categories');

  function applyChanges() {
    const assignments = changes.map(({ category, nextAmount }) => ({
      categoryId: category.id,
      month,
      assigned: nextAmount,
    }));
    assignMutation.mutate(assignments, {
      onSuccess: (result) => {
        playHaptic('save');
        onClose();
        showAssignmentToast(result, `Assigned to ${countText}`);
      },
    });
  }

  function openCategories() {
    onClose();
    router.navigate('/categories');
  }

  return (
    <ModalSheet
      title="Auto-assign"
      isFullHeight
      onClose={onClose}
      footer={
        changes.length > 0 && (
          <>
            <ToAssignLine
              label="Left to assign"
              amount={toAssign - sumAssignmentChanges(changes)}
            />
            <Button
              label={`Assign to ${countText}`}
              isLoading={assignMutation.isPending}
              onPress={applyChanges}
            />
          </>
        )
      }
    >
      <QueryBoundary query={plansQuery}>
        {() => (
          <>
            <SegmentedControl
              label="How to assign"
              options={STRATEGY_OPTIONS}
              value={strategy}
              onChange={setSelectedStrategy}
            />
            <AutoAssignPreview
              strategy={strategy}
              changes={changes}
              onSetTargets={openCategories}
            />
          </>
        )}
      </QueryBoundary>
    </ModalSheet>
  );
}
