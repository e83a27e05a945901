import { selectRecurringRules } from '@/lib/db/repositories/ledger/recurringRules';
import type { Dependencies } from '@/lib/services/dependencies';
import { readTransactions } from './ledgerState';

export function readRules({ database }: Dependencies) {
  return database.runExclusive(selectRecurringRules);
}

/** Returns the date of every transaction, oldest first. */
export async function readTransactionDates(dependencies: Dependencies) {
  return (await readTransactions(dependencies)).map(({ date }) => date);
}
