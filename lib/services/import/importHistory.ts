import { deleteImportBatch, selectImportHistory } from '@/lib/db/repositories/import/importBatches';
import { revertRuleChanges } from '@/lib/db/repositories/import/ruleChanges';
import {
  deleteImportedTransactions,
  revertMatches,
  revertTransferLinks,
  updateOtherSideAmounts,
} from '@/lib/db/repositories/import/transactionChanges';
import { updateAccountFields } from '@/lib/db/repositories/ledger/accounts';
import type { ImportHistoryEntry } from '@/lib/domain/banks/importBatch';
import { commitChange } from '../commitChange';
import type { Dependencies } from '../dependencies';

export function listImportHistory({ database }: Dependencies): Promise<ImportHistoryEntry[]> {
  return database.runExclusive(selectImportHistory);
}

/** Returns false, and changes nothing, unless the batch is its account's newest. */
export function undoImport(dependencies: Dependencies, batchId: string): Promise<boolean> {
  return commitChange(dependencies, async (connection) => {
    const batch = (await selectImportHistory(connection)).find(({ id }) => id === batchId);
    if (!batch?.canUndo) return false;

    await revertTransferLinks(connection, batchId);
    await deleteImportedTransactions(connection, batchId);
    await revertMatches(connection, batchId);
    await updateOtherSideAmounts(connection, batchId);
    await revertRuleChanges(connection, batchId, dependencies.clock.getToday());
    if (batch.previousOpeningBalance !== null) {
      await updateAccountFields(connection, batch.accountId, {
        openingBalance: batch.previousOpeningBalance,
      });
    }
    await deleteImportBatch(connection, batchId);
    return true;
  });
}
