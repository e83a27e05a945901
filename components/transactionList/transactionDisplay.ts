import { getCategoryDisplay } from '@/components/ledger/categoryDisplay';
import type { IconName } from '@/components/ui/text/Icon';
import type { Category } from '@/lib/domain/ledger/category';
import { toCategoryChoice } from '@/lib/domain/ledger/categoryChoice';
import { isUncategorized } from '@/lib/domain/ledger/transaction';
import type { ListedTransaction } from '@/lib/domain/transactionList/transactionPage';

type TransactionDisplay = {
  icon: IconName;
  title: string;
  /** Defined when the transaction, or a part of it, has no category. */
  prompt?: string;
  details: string[];
};

function describeClassification(
  transaction: ListedTransaction,
  categories: readonly Category[],
): string {
  const { kind, amount, partCategoryIds, transferAccountName } = transaction;
  if (transferAccountName !== null) return `${amount < 0 ? 'To' : 'From'} ${transferAccountName}`;
  if (kind !== 'split') return getCategoryDisplay(toCategoryChoice(transaction), categories).label;
  return [...new Set(partCategoryIds)]
    .map((categoryId) => getCategoryDisplay(categoryId ?? 'uncategorized', categories).label)
    .join(', ');
}

/** A transaction without a payee takes its category, or its other account, as the title. */
export function getTransactionDisplay(
  transaction: ListedTransaction,
  categories: readonly Category[],
  showsAccount: boolean,
): TransactionDisplay {
  const { payee, memo, accountName, partCategoryIds } = transaction;
  const { icon } = getCategoryDisplay(toCategoryChoice(transaction), categories);
  const details = (showsAccount ? [accountName, memo] : [memo]).filter((text) => text !== '');
  if (isUncategorized(transaction) || partCategoryIds.includes(null))
    return { icon, title: payee || 'No payee', prompt: 'Choose a category', details };

  const classification = describeClassification(transaction, categories);
  if (payee === '') return { icon, title: classification, details };
  return { icon, title: payee, details: [classification, ...details] };
}
