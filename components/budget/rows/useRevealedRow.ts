import { use, useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { FocusedFieldContext } from '@/components/ui/layout/ContentScrollView';
import type { BudgetMonth } from '@/lib/domain/budget/budgetMonth';

/** react-native-sortables first moves a row by a transform, which measureLayout ignores. */
const LAYOUT_DELAY_MS = 200;

/**
 * Returns the ref of a row that is scrolled into view while `isEdited`. That repeats when `budget`
 * changes, because saving the previous row can change the height of the content above.
 */
export function useRevealedRow(isEdited: boolean, budget: BudgetMonth) {
  const rowRef = useRef<View>(null);
  const revealField = use(FocusedFieldContext);
  useEffect(() => {
    if (!isEdited || !revealField) return;
    revealField(rowRef.current);
    const timeoutId = setTimeout(() => revealField(rowRef.current), LAYOUT_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      revealField(null);
    };
  }, [isEdited, budget, revealField]);
  return rowRef;
}
