import { clearOpeningBalanceFlagsAfter } from '@/lib/db/repositories/accounts/accountWrites';
import { clearPreviousOpeningBalances } from '@/lib/db/repositories/import/importBatches';
import { insertAccount, selectAccount, updateAccount } from '@/lib/db/repositories/ledger/accounts';
import type { AccountInput } from '@/lib/domain/accounts/accountInput';
import { buildAccount } from '@/lib/domain/ledger/account';
import { commitChange } from '../commitChange';
import type { Dependencies } from '../dependencies';

/** Creates an account when `accountId` is undefined. Returns the account's id. */
export function saveAccount(
  dependencies: Dependencies,
  { accountId, ...input }: AccountInput & { accountId?: string },
): Promise<string> {
  return commitChange(dependencies, async (connection) => {
    if (accountId === undefined) {
      const account = buildAccount({ ...input, id: dependencies.crypto.createId() });
      await insertAccount(connection, account);
      return account.id;
    }
    const storedAccount = await selectAccount(connection, accountId);
    await updateAccount(connection, { ...storedAccount, ...input });
    if (input.openingBalance !== storedAccount.openingBalance)
      await clearPreviousOpeningBalances(connection, accountId);
    await clearOpeningBalanceFlagsAfter(connection, accountId, input.openingDate);
    return accountId;
  });
}
