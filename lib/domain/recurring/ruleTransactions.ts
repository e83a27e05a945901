import { buildTransaction, buildTransferPair, type Transaction } from '../ledger/transaction';
import type { OpeningBalanceChoice } from './backfill';
import type { RuleOccurrence } from './occurrences';

type BuildOptions = {
  createId: () => string;
  createdAt: string;
  openingBalanceChoices?: readonly OpeningBalanceChoice[];
};

/** Returns one row, or both linked rows of a transfer between two accounts. */
export function buildOccurrenceTransactions(
  { rule, date }: RuleOccurrence,
  { createId, createdAt, openingBalanceChoices = [] }: BuildOptions,
): Transaction[] {
  const buildSide = (accountId: string) => ({
    id: createId(),
    accountId,
    isIncludedInOpeningBalance: openingBalanceChoices.some(
      (choice) =>
        choice.isIncluded &&
        choice.accountId === accountId &&
        date >= choice.startDate &&
        date <= choice.endDate,
    ),
  });
  const { amount, payee, memo, kind, categoryId, transferAccountId } = rule;
  const transaction = buildTransaction({
    ...buildSide(rule.accountId),
    date,
    amount,
    payee,
    memo,
    kind,
    categoryId,
    source: 'recurring',
    recurringRuleId: rule.id,
    createdAt,
  });
  if (transferAccountId === null) return [transaction];
  return buildTransferPair(transaction, buildSide(transferAccountId));
}
