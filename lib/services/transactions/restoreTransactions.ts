import { insertSplitParts } from '@/lib/db/repositories/ledger/splitParts';
import {
  insertTransactions,
  selectTransactionsByIds,
} from '@/lib/db/repositories/ledger/transactions';
import { removeDeletedFingerprints } from '@/lib/db/repositories/transactions/deletedFingerprints';
import { selectReferenceableIds } from '@/lib/db/repositories/transactions/referenceableIds';
import { commitChange } from '../commitChange';
import type { Dependencies } from '../dependencies';
import type { DeletedRows } from './deleteTransactions';

function getIdIfExists(id: string | null, existingIds: ReadonlySet<string>): string | null {
  return id !== null && existingIds.has(id) ? id : null;
}

/**
 * Undoes a deletion. Whatever was deleted since has the effect that it would have had on the rows:
 * they stay deleted with their account, and lose their category, rule, import or link. A repeated call, as
 * after a double tap, does nothing.
 */
export function restoreTransactions(
  dependencies: Dependencies,
  deletedRows: DeletedRows,
): Promise<void> {
  return commitChange(dependencies, async (connection) => {
    const existingIds = await selectReferenceableIds(connection);
    const rows = deletedRows.transactions.filter(({ accountId }) => existingIds.has(accountId));
    const restoredIds = new Set(rows.map(({ id }) => id));
    if ((await selectTransactionsByIds(connection, [...restoredIds])).length > 0) return;

    await insertTransactions(
      connection,
      rows.map((row) => ({
        ...row,
        categoryId: getIdIfExists(row.categoryId, existingIds),
        recurringRuleId: getIdIfExists(row.recurringRuleId, existingIds),
        importBatchId: getIdIfExists(row.importBatchId, existingIds),
        linkedTransactionId: getIdIfExists(row.linkedTransactionId, restoredIds),
      })),
    );
    await insertSplitParts(
      connection,
      deletedRows.splitParts
        .filter(({ transactionId }) => restoredIds.has(transactionId))
        .map((part) => ({ ...part, categoryId: getIdIfExists(part.categoryId, existingIds) })),
    );
    await removeDeletedFingerprints(connection, [...restoredIds]);
  });
}
