import { useExclusiveMutation } from '@/hooks/app/useExclusiveMutation';
import { useServiceMutation } from '@/hooks/app/useServiceMutation';
import { showToast, showUndoToast } from '@/hooks/ui/toastStore';
import type { AssignmentResult } from '@/lib/domain/budget/assignment';
import { assignAmounts } from '@/lib/services/budget/assignAmounts';
import { moveMoney } from '@/lib/services/budget/moveMoney';
import { startBudgetingFrom } from '@/lib/services/budget/startBudgeting';
import { setStartingBalanceBudgeted } from '@/lib/services/budget/startingBalances';

export function useAssignAmounts() {
  return useExclusiveMutation(assignAmounts);
}

export function useMoveMoney() {
  return useServiceMutation(moveMoney);
}

export function useStartBudgeting() {
  return useExclusiveMutation(startBudgetingFrom);
}

export function useSetStartingBalanceBudgeted() {
  return useServiceMutation(setStartingBalanceBudgeted);
}

/** Returns the function that reports a change of assignments in a toast that can undo it. */
export function useAssignmentToast() {
  const { mutate: restoreAssignments } = useServiceMutation(assignAmounts);
  return function showAssignmentToast(result: AssignmentResult, message: string) {
    if (result.status === 'tooLarge') {
      showToast({ message: 'That’s too much to assign, so nothing changed.', isError: true });
      return;
    }
    showUndoToast(message, () => restoreAssignments(result.previousAssignments));
  };
}
