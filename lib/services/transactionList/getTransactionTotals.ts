import { selectMatchTotals } from '@/lib/db/repositories/transactionList/matchedTransactions';
import type { TransactionFilter } from '@/lib/domain/transactionList/transactionFilter';
import type { TransactionTotals } from '@/lib/domain/transactionList/transactionPage';
import type { Dependencies } from '../dependencies';
import { loadMatchCriteria } from './loadMatchCriteria';

/** Under a category filter, a split counts with its parts in that category. */
export function getTransactionTotals(
  { database, getLocale }: Dependencies,
  filter: TransactionFilter,
): Promise<TransactionTotals> {
  return database.runExclusive(async (connection) =>
    selectMatchTotals(connection, await loadMatchCriteria(connection, filter, getLocale())),
  );
}
