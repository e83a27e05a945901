import { addDays, type IsoDate } from '@/lib/domain/dates/dates';
import type { RecurringRule } from '@/lib/domain/ledger/recurringRule';
import { buildTransaction, type Transaction } from '@/lib/domain/ledger/transaction';
import { findOccurrenceAfter, listOccurrences } from '@/lib/domain/recurring/occurrences';
import { buildOccurrenceTransactions } from '@/lib/domain/recurring/ruleTransactions';
import { UNSCHEDULED_TEMPLATES, type SampleRuleTemplate } from './householdTemplates';

export type SampleContext = {
  startDate: IsoDate;
  today: IsoDate;
  createId: () => string;
  accountIds: Record<string, string>;
  categoryIds: Record<string, string>;
};

function toNoonTimestamp(date: IsoDate): string {
  return `${date}T12:00:00.000Z`;
}

export function buildRow(
  { createId }: SampleContext,
  fields: Pick<Transaction, 'accountId' | 'date' | 'amount'> & Partial<Transaction>,
): Transaction {
  return buildTransaction({
    id: createId(),
    source: 'manual',
    createdAt: toNoonTimestamp(fields.date),
    ...fields,
  });
}

function getRuleKind({ category, transferAccount }: SampleRuleTemplate): RecurringRule['kind'] {
  if (transferAccount) return 'transfer';
  return category ? 'standard' : 'income';
}

export function buildRule(context: SampleContext, template: SampleRuleTemplate): RecurringRule {
  const { payee, amount, frequency, account, category, transferAccount, day } = template;
  const startDate = addDays(context.startDate, day - 1);
  return {
    id: context.createId(),
    accountId: context.accountIds[account],
    kind: getRuleKind(template),
    categoryId: category ? context.categoryIds[category] : null,
    transferAccountId: transferAccount ? context.accountIds[transferAccount] : null,
    payee,
    memo: '',
    amount,
    frequency,
    startDate,
    endDate: null,
    nextDate: findOccurrenceAfter({ frequency, startDate }, context.today),
    active: true,
  };
}

export function buildRuleHistory(
  { today, createId }: SampleContext,
  rule: RecurringRule,
): Transaction[] {
  return listOccurrences({ ...rule, nextDate: rule.startDate }, today).flatMap((date) =>
    buildOccurrenceTransactions({ rule, date }, { createId, createdAt: toNoonTimestamp(date) }),
  );
}

export function buildUnscheduledHistory(context: SampleContext): Transaction[] {
  return UNSCHEDULED_TEMPLATES.flatMap((template) =>
    buildRuleHistory(context, buildRule(context, template)),
  ).map((row) => ({
    ...row,
    source: 'manual',
    recurringRuleId: null,
  }));
}
