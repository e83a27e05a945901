import type { Account } from '../ledger/account';
import type { Category } from '../ledger/category';
import type { SplitPart, StoredTransaction, TransactionKind } from '../ledger/transaction';
import { escapeCsvText, type CsvFormatter } from './csvFormatter';

export type ExportedTransaction = Pick<
  StoredTransaction,
  'sequence' | 'id' | 'date' | 'accountId' | 'payee' | 'memo' | 'amount' | 'kind' | 'categoryId'
> & { transferAccountId: string | null };

type Context = {
  formatter: CsvFormatter;
  currency: string;
  accounts: readonly Account[];
  categories: readonly Category[];
};

// prettier-ignore
export const TRANSACTION_COLUMN_NAMES = [
  'Date', 'Account', 'Payee', 'Category', 'Memo', 'Amount', 'Currency', 'Transfer account', 'Split',
];

const LABELS_WITHOUT_CATEGORY: Record<TransactionKind, string> = {
  standard: 'Uncategorized',
  split: 'Uncategorized',
  income: 'Income',
  transfer: 'Transfer',
};

function indexEscapedNames(items: readonly (Account | Category)[]): Map<string | null, string> {
  return new Map(items.map(({ id, name }) => [id, escapeCsvText(name)]));
}

/** A split has one line per part and none for its total, so the Amount column sums correctly. */
export function createTransactionFormatter({
  formatter,
  currency,
  accounts,
  categories,
}: Context): (transaction: ExportedTransaction, parts: SplitPart[] | undefined) => string {
  const accountNames = indexEscapedNames(accounts);
  const categoryNames = indexEscapedNames(categories);

  function formatLine(transaction: ExportedTransaction, splitLabel: string): string {
    return formatter.formatLine([
      transaction.date,
      accountNames.get(transaction.accountId) ?? '',
      escapeCsvText(transaction.payee),
      categoryNames.get(transaction.categoryId) ?? LABELS_WITHOUT_CATEGORY[transaction.kind],
      escapeCsvText(transaction.memo),
      formatter.formatAmount(transaction.amount),
      currency,
      accountNames.get(transaction.transferAccountId) ?? '',
      splitLabel,
    ]);
  }

  return function formatTransaction(transaction, parts) {
    if (!parts) return formatLine(transaction, '');
    return parts
      .map(({ categoryId, amount }, index) =>
        formatLine({ ...transaction, categoryId, amount }, `${index + 1} of ${parts.length}`),
      )
      .join('');
  };
}
