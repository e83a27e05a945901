import {
  selectAccountsWithBalances,
  updateAccountFields,
} from '@/lib/db/repositories/ledger/accounts';
import type { AccountWithStartingBalance } from '@/lib/domain/budget/budgetOverview';
import { MIN_DATE } from '@/lib/domain/dates/dates';
import type { Dependencies } from '../dependencies';

/** Lists the accounts whose starting balance is not zero, archived ones too. */
export async function listStartingBalances({
  database,
}: Dependencies): Promise<AccountWithStartingBalance[]> {
  // startingBalance does not depend on the date, and the earliest date sums the fewest rows.
  const accounts = await database.runExclusive((connection) =>
    selectAccountsWithBalances(connection, MIN_DATE),
  );
  return accounts.filter(({ startingBalance }) => startingBalance !== 0);
}

export function setStartingBalanceBudgeted(
  { database }: Dependencies,
  { accountId, isBudgeted }: { accountId: string; isBudgeted: boolean },
): Promise<void> {
  return database.runTransaction((connection) =>
    updateAccountFields(connection, accountId, { isOpeningBalanceBudgeted: isBudgeted }),
  );
}
