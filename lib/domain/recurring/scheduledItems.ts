import type { IsoDate } from '../dates/dates';
import type { RecurringRule } from '../ledger/recurringRule';
import type { MinorUnits } from '../money/money';
import { listRuleOccurrences } from './occurrences';

/** The effect of one occurrence on one account. */
export type ScheduledItem = {
  rule: RecurringRule;
  date: IsoDate;
  /** `rule.accountId`, or `rule.transferAccountId` for the other side of a transfer. */
  accountId: string;
  /** Signed for `accountId`. */
  amount: MinorUnits;
};

/** Returns the active rules' occurrences from `nextDate` through `maxDate`, by date. */
export function listScheduledItems(
  rules: readonly RecurringRule[],
  maxDate: IsoDate,
): ScheduledItem[] {
  return listRuleOccurrences(rules, maxDate).flatMap(({ rule, date }) => {
    const item = { rule, date, accountId: rule.accountId, amount: rule.amount };
    if (rule.transferAccountId === null) return [item];
    return [item, { rule, date, accountId: rule.transferAccountId, amount: -rule.amount }];
  });
}
