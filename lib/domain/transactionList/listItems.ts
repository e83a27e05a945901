import { groupItems } from '../collections';
import type { IsoDate } from '../dates/dates';
import { sumField, type MinorUnits } from '../money/money';
import type { ListedTransaction, TransactionPage } from './transactionPage';

export type TransactionListItem = { key: string } & (
  | { type: 'day'; date: IsoDate; total: MinorUnits }
  | { type: 'transaction'; transaction: ListedTransaction; isFirst: boolean; isLast: boolean }
);

/** Puts a heading before each date's rows. Its total includes the rows that are not loaded yet. */
export function buildListItems(pages: readonly TransactionPage[]): TransactionListItem[] {
  const transactions = pages.flatMap((page) => page.transactions);
  const lastDate = transactions.at(-1)?.date;
  const lastDayRemainder = pages.at(-1)?.lastDayRemainder ?? 0;
  const items: TransactionListItem[] = [];
  for (const [date, dayTransactions] of groupItems(transactions, (row) => row.date)) {
    const loadedTotal = sumField(dayTransactions, 'matchedAmount');
    const total = date === lastDate ? loadedTotal + lastDayRemainder : loadedTotal;
    items.push({ type: 'day', key: date, date, total });
    for (const [index, transaction] of dayTransactions.entries()) {
      items.push({
        type: 'transaction',
        key: transaction.id,
        transaction,
        isFirst: index === 0,
        isLast: index === dayTransactions.length - 1,
      });
    }
  }
  return items;
}
