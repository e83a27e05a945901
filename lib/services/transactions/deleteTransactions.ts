import { selectSplitParts } from '@/lib/db/repositories/ledger/splitParts';
import {
  deleteTransactionsByIds,
  selectTransactionsByIds,
} from '@/lib/db/repositories/ledger/transactions';
import { insertDeletedFingerprints } from '@/lib/db/repositories/transactions/deletedFingerprints';
import type { SplitPart, StoredTransaction } from '@/lib/domain/ledger/transaction';
import { commitChange } from '../commitChange';
import type { Dependencies } from '../dependencies';

/** Everything that `restoreTransactions` needs to undo a deletion. */
export type DeletedRows = { transactions: StoredTransaction[]; splitParts: SplitPart[] };

/** Also deletes the other side of each transfer. Ignores ids that do not exist. */
export function deleteTransactions(
  dependencies: Dependencies,
  transactionIds: readonly string[],
): Promise<DeletedRows> {
  return commitChange(dependencies, async (connection) => {
    const requestedRows = await selectTransactionsByIds(connection, transactionIds);
    const linkedIds = requestedRows.flatMap(({ linkedTransactionId }) => linkedTransactionId ?? []);
    const deletedIds = [...transactionIds, ...linkedIds];
    const transactions = await selectTransactionsByIds(connection, deletedIds);
    const splitParts = await selectSplitParts(connection, deletedIds);

    await insertDeletedFingerprints(connection, deletedIds);
    await deleteTransactionsByIds(connection, deletedIds);
    return { transactions, splitParts };
  });
}
