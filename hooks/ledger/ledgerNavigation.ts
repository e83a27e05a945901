import { router } from 'expo-router';
import type { DateRange } from '@/lib/domain/dates/dates';
import type { TransactionFilter } from '@/lib/domain/transactionList/transactionFilter';

type ActivityFilter = Omit<TransactionFilter, 'accountId' | 'searchText'>;

/** Opens the transactions behind a figure. */
export function openActivity(title: string, filter: ActivityFilter): void {
  router.navigate({ pathname: '/activity', params: { title, ...filter } });
}

export function openSpendingActivity(range: DateRange): void {
  openActivity('All spending', { ...range, categoryChoice: 'spending' });
}

export function openIncomeActivity(range: DateRange): void {
  openActivity('Income', { ...range, categoryChoice: 'income' });
}

export function openTransactionEditor(transactionId: string): void {
  router.navigate({ pathname: '/quick-entry', params: { transactionId } });
}

/** Without `ruleId`, the editor adds a rule. */
export function openRuleEditor(ruleId?: string): void {
  router.navigate({ pathname: '/rule', params: { ruleId } });
}
