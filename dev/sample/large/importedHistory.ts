import { splitIntoChunks } from '@/lib/domain/collections';
import { createBankRowBuilder } from '@/lib/domain/import/bankRow';
import type { Transaction } from '@/lib/domain/ledger/transaction';
import type { Crypto } from '@/lib/services/ports/crypto';

const ROWS_PER_CHUNK = 1000;

/** Returns one account's `transactions` with the fingerprints that importing them would store. */
export async function toImportedHistory(
  transactions: readonly Transaction[],
  { accountId, minorUnitDigits }: { accountId: string; minorUnitDigits: number },
  crypto: Crypto,
): Promise<Transaction[]> {
  const { buildFingerprintText, buildBankRow } = createBankRowBuilder(accountId, minorUnitDigits);
  const importedRows: Transaction[] = [];
  for (const chunk of splitIntoChunks(transactions, ROWS_PER_CHUNK)) {
    const csvRows = chunk.map((row) => ({ ...row, lineNumber: 0, balance: null }));
    const fingerprints = await crypto.hashTexts(csvRows.map(buildFingerprintText));
    for (const [index, row] of chunk.entries()) {
      const { fingerprint, payeeKey } = buildBankRow(csvRows[index], fingerprints[index]);
      const source = row.recurringRuleId === null ? 'import' : row.source;
      importedRows.push({
        ...row,
        source,
        fingerprint,
        bankPayeeKey: payeeKey,
        bankDate: row.date,
      });
    }
  }
  return importedRows;
}
