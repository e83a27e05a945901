import { selectDailyCashFlows } from '@/lib/db/repositories/accounts/accountReads';
import { selectRecurringRules } from '@/lib/db/repositories/ledger/recurringRules';
import { listNextItems, type AccountSummary } from '@/lib/domain/accounts/accountSummary';
import { buildBalanceHistory, getBalanceHistoryRange } from '@/lib/domain/accounts/balanceHistory';
import type { Dependencies } from '../dependencies';
import { loadProjectedAccounts } from '../forecast/loadProjectedAccounts';

/** Returns null when `accountId` does not exist. */
export function getAccountSummary(
  { database, clock }: Dependencies,
  accountId: string,
): Promise<AccountSummary | null> {
  return database.runExclusive(async (connection) => {
    const today = clock.getToday();
    const accounts = await loadProjectedAccounts(connection, today);
    const account = accounts.find(({ id }) => id === accountId);
    if (!account) return null;
    const historyRange = getBalanceHistoryRange(today);
    const cashFlows = await selectDailyCashFlows(connection, [accountId], historyRange);
    return {
      account,
      history: buildBalanceHistory(account.balance, cashFlows, historyRange),
      nextItems: listNextItems(await selectRecurringRules(connection), accountId),
    };
  });
}
