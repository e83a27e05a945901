import { create } from 'zustand';
import type { IsoMonth } from '@/lib/domain/dates/months';

/** The assigned amount that is being typed. */
export type AssignmentDraft = {
  categoryId: string;
  month: IsoMonth;
  /** Undefined until the first key press. Empty text is zero. */
  text?: string;
  error?: string;
};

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

export function setDraftText(text: string): void {
  useBudgetStore.setState(({ draft }) => ({
    draft: draft && { ...draft, text, error: undefined },
  }));
}
