import { create } from 'zustand';
import type { AssignmentDraft } from '@/lib/domain/budget/assignmentDraft';
import type { IsoMonth } from '@/lib/domain/dates/months';

type BudgetState = {
  /** Undefined follows the current month. */
  selectedMonth?: IsoMonth;
  draft?: AssignmentDraft;
};

// The draft is in a store so that a keystroke renders the input and the keypad, and not the list.
export const useBudgetStore = create<BudgetState>(() => ({}));

export function setSelectedMonth(selectedMonth: IsoMonth | undefined): void {
  useBudgetStore.setState({ selectedMonth });
}

export function setDraft(draft: AssignmentDraft | undefined): void {
  useBudgetStore.setState({ draft });
}

export function updateDraft(changes: Pick<AssignmentDraft, 'text' | 'isNegative'>): void {
  useBudgetStore.setState(({ draft }) => ({
    draft: draft && { ...draft, ...changes, error: undefined },
  }));
}
