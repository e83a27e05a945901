import { selectAccountWithBalance } from '@/lib/db/repositories/ledger/accounts';
import { selectRecurringRules } from '@/lib/db/repositories/ledger/recurringRules';
import {
  TRANSACTION_COLUMNS,
  toStoredTransaction,
} from '@/lib/db/repositories/ledger/transactions';
import type { SqlRow } from '@/lib/db/sqlConnection';
import type { StoredTransaction } from '@/lib/domain/ledger/transaction';
import type { Dependencies } from '@/lib/services/dependencies';

export async function readBalance({ database, clock }: Dependencies, accountId: string) {
  const account = await database.runExclusive((connection) =>
    selectAccountWithBalance(connection, accountId, clock.getToday()),
  );
  return account.balance;
}

/** Returns every transaction, oldest first. */
export async function readTransactions({ database }: Dependencies) {
  const rows = await database.runExclusive((connection) =>
    connection.getAllAsync<SqlRow<StoredTransaction>>(
      `SELECT ${TRANSACTION_COLUMNS} FROM transactions ORDER BY date, sequence`,
    ),
  );
  return rows.map(toStoredTransaction);
}

export function readRules({ database }: Dependencies) {
  return database.runExclusive(selectRecurringRules);
}

/** Returns the date of every transaction, oldest first. */
export async function readTransactionDates(dependencies: Dependencies) {
  return (await readTransactions(dependencies)).map(({ date }) => date);
}
