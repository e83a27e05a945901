import type { IsoDate } from '../dates/dates';
import type { MinorUnits } from '../money/money';
import type { TransactionKind } from './transaction';

export const FREQUENCIES = ['weekly', 'biweekly', 'monthly', 'yearly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export type RecurringRule = {
  id: string;
  accountId: string;
  kind: Exclude<TransactionKind, 'split'>;
  categoryId: string | null;
  /** The account that receives the opposite amount. Null for a transfer with one side. */
  transferAccountId: string | null;
  payee: string;
  memo: string;
  amount: MinorUnits;
  frequency: Frequency;
  startDate: IsoDate;
  /** Inclusive. */
  endDate: IsoDate | null;
  /** The first occurrence without a transaction. It is after `endDate` once the rule has ended. */
  nextDate: IsoDate;
  /** False while paused. */
  active: boolean;
};

export function affectsAccount(
  rule: Pick<RecurringRule, 'accountId' | 'transferAccountId'>,
  accountId: string,
): boolean {
  return rule.accountId === accountId || rule.transferAccountId === accountId;
}

/** Returns the signed amount of one occurrence in `accountId`, which `rule` must affect. */
export function getAmountInAccount(rule: RecurringRule, accountId: string): MinorUnits {
  return rule.accountId === accountId ? rule.amount : -rule.amount;
}
