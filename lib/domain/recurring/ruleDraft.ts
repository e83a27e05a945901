import type { IsoDate } from '../dates/dates';
import type { Account, AccountWithBalance } from '../ledger/account';
import type { Category } from '../ledger/category';
import { affectsAccount, type RecurringRule } from '../ledger/recurringRule';

/** The fields of a rule that the user chooses. */
export type RuleTemplate = Omit<RecurringRule, 'id' | 'nextDate' | 'active'>;

/** The rule to edit, or the transaction to repeat. With neither, the rule is blank. */
export type RuleSource = { ruleId?: string; transactionId?: string };

/** What a RuleSource resolves to. */
export type RuleDraft = {
  template: RuleTemplate | null;
  storedRule: RecurringRule | null;
  lastRecordedDate: IsoDate | null;
  /** The existing transactions that saving links to the rule. */
  transactionIds: string[];
  /** A rule has one category, so it takes that of the largest part of a split. */
  isFromSplit: boolean;
};

export type RuleEditorData = {
  draft: RuleDraft;
  accounts: AccountWithBalance[];
  categories: Category[];
};

export function findArchivedAccount(
  template: RuleTemplate,
  accounts: readonly Account[],
): Account | undefined {
  return accounts.find(({ id, archived }) => archived && affectsAccount(template, id));
}
