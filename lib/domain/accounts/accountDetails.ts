import type { AccountWithBalance } from '../ledger/account';

export type AccountUsage = {
  transactionCount: number;
  /** Includes the rules of other accounts that transfer into this one. */
  ruleCount: number;
};

export type AccountDetails = AccountWithBalance & AccountUsage;

/** A negative balance is normal for a credit account. */
export function isOverdrawn({ type, balance }: AccountWithBalance): boolean {
  return type !== 'credit' && balance < 0;
}
