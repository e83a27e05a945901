import { sortByDate } from '../dates/sortByDate';
import type { ProjectedAccount } from '../forecast/projectedAccount';
import type { RecurringRule } from '../ledger/recurringRule';
import { listScheduledItems, type ScheduledItem } from '../recurring/scheduledItems';
import type { BalanceHistory } from './balanceHistory';

export type AccountSummary = {
  account: ProjectedAccount;
  history: BalanceHistory;
  nextItems: ScheduledItem[];
};

/** Returns the next occurrence of each active rule that affects `accountId`, by date. */
export function listNextItems(rules: readonly RecurringRule[], accountId: string): ScheduledItem[] {
  const items = rules.flatMap((rule) => listScheduledItems([rule], rule.nextDate));
  return sortByDate(items.filter((item) => item.accountId === accountId));
}
