import { addDays, type IsoDate } from '@/lib/domain/dates/dates';
import type { RecurringRule } from '@/lib/domain/ledger/recurringRule';
import {
  buildTransaction,
  buildTransferPair,
  type Transaction,
} from '@/lib/domain/ledger/transaction';
import { findOccurrenceOnOrAfter, listOccurrences } from '@/lib/domain/recurring/occurrences';
import { UNSCHEDULED_TEMPLATES, type RuleTemplate } from './householdTemplates';

export type SampleContext = {
  startDate: IsoDate;
  today: IsoDate;
  createId: () => string;
  accountIds: Record<string, string>;
  categoryIds: Record<string, string>;
};

export function buildRow(
  { createId }: SampleContext,
  fields: Pick<Transaction, 'accountId' | 'date' | 'amount'> & Partial<Transaction>,
): Transaction {
  return buildTransaction({
    id: createId(),
    source: 'manual',
    createdAt: `${fields.date}T12:00:00.000Z`,
    ...fields,
  });
}

function getRuleKind({ category, transferAccount }: RuleTemplate): RecurringRule['kind'] {
  if (transferAccount) return 'transfer';
  return category ? 'standard' : 'income';
}

export function buildRule(context: SampleContext, template: RuleTemplate): RecurringRule {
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
    nextDate: findOccurrenceOnOrAfter({ frequency, startDate }, addDays(context.today, 1)),
    active: true,
  };
}

export function buildRuleHistory(context: SampleContext, rule: RecurringRule): Transaction[] {
  const { accountId, amount, payee, kind, categoryId, transferAccountId } = rule;
  return listOccurrences({ ...rule, nextDate: rule.startDate }, context.today).flatMap((date) => {
    const row = buildRow(context, {
      accountId,
      date,
      amount,
      payee,
      kind,
      categoryId,
      source: 'recurring',
      recurringRuleId: rule.id,
    });
    return transferAccountId
      ? buildTransferPair(row, { id: context.createId(), accountId: transferAccountId })
      : [row];
  });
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
