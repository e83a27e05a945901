import type { IsoDate } from '../dates/dates';
import type { StoredTransaction } from '../ledger/transaction';
import type { MinorUnits } from '../money/money';

export const PAGE_SIZE = 50;

export type MatchedTransaction = Pick<
  StoredTransaction,
  'sequence' | 'id' | 'date' | 'amount' | 'payee' | 'memo' | 'kind' | 'categoryId'
> & {
  /** The total of a split's parts in the filtered category. Otherwise equal to `amount`. */
  matchedAmount: MinorUnits;
  accountName: string;
  /** The account of a transfer's other side. */
  transferAccountName: string | null;
};

export type ListedTransaction = MatchedTransaction & {
  /** One per part of a split. Null for a part without a category. */
  partCategoryIds: (string | null)[];
  /** The account's balance after this row. Null unless the list is one whole account. */
  runningBalance: MinorUnits | null;
};

/** The position of a page's last row, and the account's balance before that row. */
export type PageCursor = { date: IsoDate; sequence: number; balance: MinorUnits | null };

export type TransactionPage = {
  /** Newest first. */
  transactions: ListedTransaction[];
  /** The total of the rows that share the last row's date and belong to later pages. */
  lastDayRemainder: MinorUnits;
  /** Null on the last page. */
  nextCursor: PageCursor | null;
};

export type TransactionTotals = { transactionCount: number; total: MinorUnits };
