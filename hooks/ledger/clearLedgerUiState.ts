import { setDraft, setSelectedMonth } from '@/hooks/budget/budgetStore';
import { clearToasts } from '@/hooks/ui/toastStore';

/** A pending undo or draft would write its rows or amounts into a ledger that has been replaced. */
export function clearLedgerUiState(): void {
  clearToasts();
  setDraft(undefined);
  setSelectedMonth(undefined);
}
