import { selectAccount } from '@/lib/db/repositories/ledger/accounts';
import {
  insertRecurringRule,
  selectRecurringRules,
  updateRecurringRule,
} from '@/lib/db/repositories/ledger/recurringRules';
import { linkTransactionsToRule } from '@/lib/db/repositories/recurring/ruleHistory';
import type { RecurringRule } from '@/lib/domain/ledger/recurringRule';
import { isUncategorized } from '@/lib/domain/ledger/transaction';
import {
  listOpeningBalanceChoices,
  type OpeningBalanceAnswers,
} from '@/lib/domain/recurring/backfill';
import { findNextDate } from '@/lib/domain/recurring/nextDate';
import {
  findArchivedAccount,
  type RuleSource,
  type RuleTemplate,
} from '@/lib/domain/recurring/ruleDraft';
import { defaultsToIncome } from '@/lib/domain/transactions/transactionInput';
import { commitChange } from '../commitChange';
import type { Dependencies } from '../dependencies';
import { insertDueOccurrences } from './createDueTransactions';
import { loadRuleDraft } from './loadRuleDraft';

type RuleInput = RuleSource & {
  template: RuleTemplate;
  openingBalanceAnswers?: OpeningBalanceAnswers;
};

/** Creates or edits a rule, then creates its due occurrences, which `createdCount` counts. */
export function saveRule(
  dependencies: Dependencies,
  { template, openingBalanceAnswers = {}, ...source }: RuleInput,
): Promise<{ ruleId: string; createdCount: number }> {
  return commitChange(dependencies, async (connection) => {
    const today = dependencies.clock.getToday();
    // An occurrence that was already due takes the values from before the edit.
    await insertDueOccurrences(connection, dependencies, await selectRecurringRules(connection));
    const draft = await loadRuleDraft(connection, source, today);
    if (!draft) throw new RangeError(`source ${JSON.stringify(source)} does not exist`);

    const account = await selectAccount(connection, template.accountId);
    const affectedAccounts = [account];
    if (template.transferAccountId !== null) {
      affectedAccounts.push(await selectAccount(connection, template.transferAccountId));
    }
    const wasActive = draft.storedRule?.active ?? true;
    const isDefaultIncome =
      isUncategorized(template) &&
      defaultsToIncome(template.amount, account.type, draft.template ?? undefined);
    const rule: RecurringRule = {
      ...template,
      id: draft.storedRule?.id ?? dependencies.crypto.createId(),
      kind: isDefaultIncome ? 'income' : template.kind,
      nextDate: findNextDate(template, draft, today),
      active: wasActive && !findArchivedAccount(template, affectedAccounts),
    };
    if (draft.storedRule) await updateRecurringRule(connection, rule);
    else await insertRecurringRule(connection, rule);
    await linkTransactionsToRule(connection, draft.transactionIds, rule.id);

    const choices = affectedAccounts.flatMap((affectedAccount) =>
      listOpeningBalanceChoices(rule, affectedAccount, openingBalanceAnswers, today),
    );
    const createdCount = await insertDueOccurrences(connection, dependencies, [rule], choices);
    return { ruleId: rule.id, createdCount };
  });
}
