import { toAccountOption, UNTRACKED_ACCOUNT_DISPLAY } from '@/components/ledger/accountDisplay';
import { getCategoryDisplay } from '@/components/ledger/categoryDisplay';
import type { Option } from '@/components/ui/fields/OptionList';
import type { EntryData, EntryOptions } from '@/lib/domain/quickEntry/entryContext';
import { UNTRACKED_ACCOUNT } from '@/lib/domain/quickEntry/entryValues';
import type { ResolvedEntry } from '@/lib/domain/quickEntry/resolveEntry';

export type DisplayOptions = EntryOptions<Option<string>>;

export const BUILT_IN_CHOICES = ['income', 'transfer', 'split'];

/** Omits archived categories, except those that the edited transaction uses. */
export function listEntryOptions({
  accounts,
  categories,
  editedTransaction,
}: EntryData): DisplayOptions {
  const editedRows = editedTransaction ? [editedTransaction, ...editedTransaction.parts] : [];
  const categoryIds = categories
    .filter(({ id, archived }) => !archived || editedRows.some((row) => row.categoryId === id))
    .map(({ id }) => id);
  const toCategoryOption = (value: string) => ({ value, ...getCategoryDisplay(value, categories) });
  const accountOptions = accounts.map(toAccountOption);
  return {
    category: [...categoryIds, ...BUILT_IN_CHOICES, 'uncategorized'].map(toCategoryOption),
    partCategory: [...categoryIds, 'uncategorized'].map(toCategoryOption),
    account: accountOptions,
    transferAccount: [
      ...accountOptions,
      { value: UNTRACKED_ACCOUNT, ...UNTRACKED_ACCOUNT_DISPLAY },
    ],
  };
}

/** Returns the noun in the sheet's title. */
export function getEntryNoun({ categoryChoice, isInflow }: ResolvedEntry): string {
  if (categoryChoice === 'income' || categoryChoice === 'transfer') return categoryChoice;
  if (!isInflow) return 'expense';
  return categoryChoice === 'uncategorized' ? 'transaction' : 'refund';
}
