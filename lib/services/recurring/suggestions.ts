import { selectAccounts } from '@/lib/db/repositories/ledger/accounts';
import { insertRecurringRule } from '@/lib/db/repositories/ledger/recurringRules';
import { selectTransactionsByIds } from '@/lib/db/repositories/ledger/transactions';
import { linkTransactionsToRule } from '@/lib/db/repositories/recurring/ruleHistory';
import {
  deleteDismissedSuggestion,
  insertDismissedSuggestion,
  selectDismissedSuggestions,
} from '@/lib/db/repositories/recurring/suggestions';
import { findArchivedAccount } from '@/lib/domain/recurring/ruleDraft';
import type { RuleSuggestion, SuggestionKey } from '@/lib/domain/recurring/suggestions';
import { commitChange } from '../commitChange';
import type { Dependencies } from '../dependencies';
import { insertDueOccurrences } from './createDueTransactions';
import { loadSuggestions } from './loadSuggestions';

export function listSuggestions({ database, clock }: Dependencies): Promise<RuleSuggestion[]> {
  return database.runExclusive(async (connection) => {
    const suggestions = await loadSuggestions(connection, clock.getToday());
    const dismissedKeys = await selectDismissedSuggestions(connection);
    const accounts = await selectAccounts(connection);
    const isDismissed = ({ accountId, payeeKey }: RuleSuggestion) =>
      dismissedKeys.some((key) => key.accountId === accountId && key.payeeKey === payeeKey);
    return suggestions.filter(
      (suggestion) =>
        !isDismissed(suggestion) && !findArchivedAccount(suggestion.template, accounts),
    );
  });
}

/** Does nothing when the suggestion's transactions already have a rule, as after a double tap. */
export function acceptSuggestion(
  dependencies: Dependencies,
  { template, nextDate, transactionIds }: RuleSuggestion,
): Promise<void> {
  return commitChange(dependencies, async (connection) => {
    const transactions = await selectTransactionsByIds(connection, transactionIds);
    if (transactions.some(({ recurringRuleId }) => recurringRuleId !== null)) return;

    const rule = { ...template, id: dependencies.crypto.createId(), nextDate, active: true };
    await insertRecurringRule(connection, rule);
    await linkTransactionsToRule(connection, transactionIds, rule.id);
    await insertDueOccurrences(connection, dependencies, [rule]);
  });
}

export function dismissSuggestion({ database }: Dependencies, key: SuggestionKey): Promise<void> {
  return database.runTransaction((connection) => insertDismissedSuggestion(connection, key));
}

export function restoreSuggestion({ database }: Dependencies, key: SuggestionKey): Promise<void> {
  return database.runTransaction((connection) => deleteDismissedSuggestion(connection, key));
}
