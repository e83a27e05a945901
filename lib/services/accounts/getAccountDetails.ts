import { selectAccountUsage } from '@/lib/db/repositories/accounts/accountReads';
import { selectAccountWithBalance } from '@/lib/db/repositories/ledger/accounts';
import type { AccountDetails } from '@/lib/domain/accounts/accountDetails';
import type { Dependencies } from '../dependencies';

/** Returns null when `accountId` does not exist. */
export function getAccountDetails(
  { database, clock }: Dependencies,
  accountId: string,
): Promise<AccountDetails | null> {
  return database.runExclusive(async (connection) => {
    const usage = await selectAccountUsage(connection, accountId);
    if (!usage) return null;
    const account = await selectAccountWithBalance(connection, accountId, clock.getToday());
    return { ...account, ...usage };
  });
}
