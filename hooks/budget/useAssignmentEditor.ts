import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useServiceMutation } from '@/hooks/app/useServiceMutation';
import { playHaptic } from '@/hooks/ui/haptics';
import { useAndroidBack } from '@/hooks/ui/navigation';
import { parseDraftAmount, type AssignmentDraft } from '@/lib/domain/budget/assignmentDraft';
import type { BudgetMonth } from '@/lib/domain/budget/budgetMonth';
import { isListedInBudget } from '@/lib/domain/budget/categoryStatus';
import { assignAmounts } from '@/lib/services/budget/assignAmounts';
import { setDraft, setSelectedMonth, useBudgetStore } from './budgetStore';

export type AssignmentEditor = ReturnType<typeof useAssignmentEditor>;

function restoreDraft(draft: AssignmentDraft) {
  setSelectedMonth(draft.month);
  setDraft(draft);
}

/** Edits one assigned amount at a time. Leaving it in any way but `cancelEditing` saves it. */
export function useAssignmentEditor(budget: BudgetMonth | undefined) {
  const { amountNotation } = useFormatters();
  const { mutateAsync } = useServiceMutation(assignAmounts);
  const editedCategoryId = useBudgetStore(({ draft }) => draft?.categoryId);
  const categories = budget?.categories.filter(isListedInBudget) ?? [];
  const editedCategory = categories.find(({ id }) => id === editedCategoryId);

  /** Returns false when the text is invalid. A failed write reopens the draft with its text. */
  function saveDraft(): boolean {
    const { draft } = useBudgetStore.getState();
    const result = draft && parseDraftAmount(draft, amountNotation);
    if (!result) return true;
    if ('error' in result) {
      // The keypad refuses every other kind of invalid text.
      setDraft({ ...draft, error: 'That amount is too large.' });
      return false;
    }
    // The write is not awaited, so that the next key press goes to the next category.
    mutateAsync([
      { categoryId: draft.categoryId, month: draft.month, assigned: result.amount },
    ]).then(
      () => playHaptic('save'),
      () => restoreDraft(draft),
    );
    return true;
  }

  /** Returns false when the editor stays open because its text is invalid. */
  function finishEditing(): boolean {
    const isValid = saveDraft();
    if (isValid) setDraft(undefined);
    return isValid;
  }

  function editCategory(categoryId: string) {
    if (budget && saveDraft()) setDraft({ categoryId, month: budget.month });
  }

  function editCategoryAfter(categoryId: string) {
    const nextCategory = categories.at(categories.findIndex(({ id }) => id === categoryId) + 1);
    if (nextCategory) editCategory(nextCategory.id);
    else finishEditing();
  }

  const isFocused = useIsFocused();
  const finishEditingOnBlur = useEffectEvent(finishEditing);
  useEffect(() => {
    if (!isFocused) finishEditingOnBlur();
  }, [isFocused]);
  useAndroidBack(editedCategory && finishEditing);

  return {
    editedCategory,
    editCategory,
    editCategoryAfter,
    finishEditing,
    cancelEditing: () => setDraft(undefined),
  };
}
