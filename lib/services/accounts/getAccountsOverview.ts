import { selectDailyCashFlows } from '@/lib/db/repositories/accounts/accountReads';
import { buildAccountGroup, type AccountsOverview } from '@/lib/domain/accounts/accountsOverview';
import { buildBalanceHistory, getBalanceHistoryRange } from '@/lib/domain/accounts/balanceHistory';
import { sumField } from '@/lib/domain/money/money';
import type { Dependencies } from '../dependencies';
import { loadProjectedAccounts } from '../forecast/loadProjectedAccounts';

export function getAccountsOverview({ database, clock }: Dependencies): Promise<AccountsOverview> {
  return database.runExclusive(async (connection) => {
    const today = clock.getToday();
    const accounts = await loadProjectedAccounts(connection, today);
    const activeAccounts = accounts.filter(({ archived }) => !archived);
    const activeAccountIds = activeAccounts.map(({ id }) => id);
    const historyRange = getBalanceHistoryRange(today);
    const cashFlows = await selectDailyCashFlows(connection, activeAccountIds, historyRange);

    const cash = buildAccountGroup(activeAccounts.filter(({ type }) => type !== 'credit'));
    const credit = buildAccountGroup(activeAccounts.filter(({ type }) => type === 'credit'));
    const netBalance = cash.balance + credit.balance;
    return {
      cash,
      credit,
      archived: buildAccountGroup(accounts.filter(({ archived }) => archived)),
      netBalance,
      monthEndBalance: sumField(activeAccounts, 'monthEndBalance'),
      history: buildBalanceHistory(netBalance, cashFlows, historyRange),
    };
  });
}
