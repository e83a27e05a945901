import { NewerDatabaseError } from '@/lib/domain/newerDatabaseError';
import type { SqlConnection } from '../sqlConnection';
import { executeTransaction } from '../sqlTransactions';
import { BUDGET_TABLES } from './001/budgetTables';
import { IMPORT_TABLES } from './001/importTables';
import { LEDGER_TABLES } from './001/ledgerTables';
import { RECURRING_TABLES } from './001/recurringTables';
import { SETTINGS_TABLE } from './001/settingsTable';

/** The script at index N takes `user_version` from N to N + 1. Never edit a released one. */
const MIGRATIONS: readonly string[] = [
  SETTINGS_TABLE + LEDGER_TABLES + BUDGET_TABLES + RECURRING_TABLES + IMPORT_TABLES,
];

async function selectUserVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version');
  return row.user_version;
}

export async function assertSupportedVersion(connection: SqlConnection): Promise<void> {
  const userVersion = await selectUserVersion(connection);
  if (userVersion > MIGRATIONS.length) throw new NewerDatabaseError(userVersion, MIGRATIONS.length);
}

export async function applyMigrations(connection: SqlConnection): Promise<void> {
  const userVersion = await selectUserVersion(connection);
  for (let index = userVersion; index < MIGRATIONS.length; index += 1) {
    await executeTransaction(connection, () =>
      connection.execAsync(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`),
    );
  }
}
