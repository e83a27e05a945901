import { selectAccounts } from '@/lib/db/repositories/ledger/accounts';
import {
  deleteRecurringRule,
  selectRecurringRule,
  updateRecurringRule,
} from '@/lib/db/repositories/ledger/recurringRules';
import { insertDismissedSuggestion } from '@/lib/db/repositories/recurring/suggestions';
import type { SqlConnection } from '@/lib/db/sqlConnection';
import type { IsoDate } from '@/lib/domain/dates/dates';
import type { RecurringRule } from '@/lib/domain/ledger/recurringRule';
import { toPayeeKey } from '@/lib/domain/payeeKey';
import { findResumeDate } from '@/lib/domain/recurring/nextDate';
import { findOccurrenceAfter, findOccurrenceOnOrAfter } from '@/lib/domain/recurring/occurrences';
import { findArchivedAccount } from '@/lib/domain/recurring/ruleDraft';
import { commitChange } from '../commitChange';
import type { Dependencies } from '../dependencies';
import { insertDueOccurrences } from './createDueTransactions';

type OccurrenceKey = { ruleId: string; date: IsoDate };

/** Does nothing for a deleted rule, because an undo toast can outlive its rule. */
function commitRuleChange(
  dependencies: Dependencies,
  ruleId: string,
  writeChange: (connection: SqlConnection, rule: RecurringRule) => Promise<void>,
): Promise<void> {
  return commitChange(dependencies, async (connection) => {
    const rule = await selectRecurringRule(connection, ruleId);
    if (rule) await writeChange(connection, rule);
  });
}

export function pauseRule(dependencies: Dependencies, ruleId: string): Promise<void> {
  return commitRuleChange(dependencies, ruleId, (connection, rule) =>
    updateRecurringRule(connection, { ...rule, active: false }),
  );
}

/** Skips the dates that passed while paused. The rule of an archived account stays paused. */
export function resumeRule(dependencies: Dependencies, ruleId: string): Promise<void> {
  return commitRuleChange(dependencies, ruleId, async (connection, rule) => {
    if (rule.active || findArchivedAccount(rule, await selectAccounts(connection))) return;
    const nextDate = findResumeDate(rule, dependencies.clock.getToday());
    const resumedRule = { ...rule, nextDate, active: true };
    await updateRecurringRule(connection, resumedRule);
    await insertDueOccurrences(connection, dependencies, [resumedRule]);
  });
}

/** Does nothing unless `date` is the next date, so that a double tap skips one occurrence. */
export function skipOccurrence(
  dependencies: Dependencies,
  { ruleId, date }: OccurrenceKey,
): Promise<void> {
  return commitRuleChange(dependencies, ruleId, async (connection, rule) => {
    if (rule.nextDate !== date) return;
    await updateRecurringRule(connection, { ...rule, nextDate: findOccurrenceAfter(rule, date) });
  });
}

/** Undoes skipOccurrence. Does nothing when `nextDate` has moved again since. */
export function restoreOccurrence(
  dependencies: Dependencies,
  { ruleId, date }: OccurrenceKey,
): Promise<void> {
  return commitRuleChange(dependencies, ruleId, async (connection, rule) => {
    if (rule.nextDate !== findOccurrenceAfter(rule, date)) return;
    const restoredRule = { ...rule, nextDate: findOccurrenceOnOrAfter(rule, date) };
    await updateRecurringRule(connection, restoredRule);
    await insertDueOccurrences(connection, dependencies, [restoredRule]);
  });
}

/** Preserves the rule's transactions, and dismisses the suggestion that they would now produce. */
export function deleteRule(dependencies: Dependencies, ruleId: string): Promise<void> {
  return commitRuleChange(dependencies, ruleId, async (connection, { accountId, payee }) => {
    await insertDismissedSuggestion(connection, { accountId, payeeKey: toPayeeKey(payee) });
    await deleteRecurringRule(connection, ruleId);
  });
}
