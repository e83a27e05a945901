import type { AccountWithBalance } from '../ledger/account';

export type AccountUsage = {
  transactionCount: number;
  /** Includes the rules of other accounts that transfer into this one. */
  ruleCount: number;
};

export type AccountDetails = AccountWithBalance & AccountUsage;
