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
 * Undoes a deletion. Skips the rows of an account that was deleted since, and clears each reference
 * to a deleted category, rule, import or linked row. A repeated call does nothing.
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
