import { getLaterDate, type DateRange, type IsoDate } from '../dates/dates';
import type { Frequency, RecurringRule } from '../ledger/recurringRule';
import type { MinorUnits } from '../money/money';
import { listScheduledItems } from '../recurring/scheduledItems';

/** One expected change to one account's balance. */
export type ForecastItem = {
  accountId: string;
  date: IsoDate;
  amount: MinorUnits;
  payee: string;
  /** The other side of a transfer between two accounts. */
  otherSide: { accountId: string; date: IsoDate } | null;
  source:
    | { kind: 'rule'; ruleId: string; frequency: Frequency }
    | { kind: 'transaction'; transactionId: string }
    | { kind: 'simulation' };
};

/** An overdue occurrence, whose transaction does not exist yet, counts on `startDate`. */
export function listRuleItems(
  rules: readonly RecurringRule[],
  { startDate, endDate }: DateRange,
): ForecastItem[] {
  return listScheduledItems(rules, endDate).map(({ rule, date: dueDate, accountId, amount }) => {
    const date = getLaterDate(dueDate, startDate);
    const otherAccountId = accountId === rule.accountId ? rule.transferAccountId : rule.accountId;
    return {
      accountId,
      date,
      amount,
      payee: rule.payee,
      otherSide: otherAccountId === null ? null : { accountId: otherAccountId, date },
      source: { kind: 'rule', ruleId: rule.id, frequency: rule.frequency },
    };
  });
}
