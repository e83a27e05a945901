import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { deflateRawSync } from 'node:zlib';
import { restoreBackup } from '@/lib/services/backup/restoreBackup';
import type { Dependencies } from '@/lib/services/dependencies';

/** Has a value in every column of every table. Never edit it after a release. */
export const VERSION_1_LINES = readFileSync(join(__dirname, 'backupVersion1.jsonl'), 'utf8');

/** Replaces the ledger with VERSION_1_LINES, which is dated 2027-05-15. */
export function seedFullLedger(dependencies: Dependencies) {
  return restoreBackup(dependencies, new Uint8Array(deflateRawSync(VERSION_1_LINES)));
}

/** Returns the rows of every table in the schema, by table name. */
export function readAllTables({ database }: Dependencies) {
  return database.runExclusive(async (connection) => {
    const tables = await connection.getAllAsync<{ name: string }>(
      `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'`,
    );
    const rowsByTable: Record<string, Record<string, string | number | null>[]> = {};
    for (const { name } of tables)
      rowsByTable[name] = await connection.getAllAsync(`SELECT * FROM ${name}`);
    return rowsByTable;
  });
}

export async function readLedgerTables(dependencies: Dependencies) {
  const { settings, ...ledgerTables } = await readAllTables(dependencies);
  return ledgerTables;
}
