import { pauseAccountRules } from '@/lib/db/repositories/accounts/accountWrites';
import { updateAccountFields } from '@/lib/db/repositories/ledger/accounts';
import { commitChange } from '../commitChange';
import type { Dependencies } from '../dependencies';

export function archiveAccount(dependencies: Dependencies, accountId: string): Promise<void> {
  return commitChange(dependencies, async (connection) => {
    await updateAccountFields(connection, accountId, { archived: true });
    await pauseAccountRules(connection, accountId);
  });
}

/** Leaves the rules paused, because the user may have paused some of them before archiving. */
export function unarchiveAccount(dependencies: Dependencies, accountId: string): Promise<void> {
  return commitChange(dependencies, (connection) =>
    updateAccountFields(connection, accountId, { archived: false }),
  );
}
