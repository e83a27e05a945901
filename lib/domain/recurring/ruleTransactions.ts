import type { IsoDate } from '../dates/dates';
import { buildTransaction, buildTransferPair, type Transaction } from '../ledger/transaction';
import type { RuleOccurrence } from './occurrences';

type BuildOptions = {
  createId: () => string;
  createdAt: string;
  /** By account id. A row dated before its account's entry is included in the opening balance. */
  openingDates?: ReadonlyMap<string, IsoDate>;
};

/** Returns one row, or both linked rows of a transfer between two accounts. */
export function buildOccurrenceTransactions(
  { rule, date }: RuleOccurrence,
  { createId, createdAt, openingDates }: BuildOptions,
): Transaction[] {
  const buildSide = (accountId: string) => ({
    id: createId(),
    accountId,
    isIncludedInOpeningBalance: date < (openingDates?.get(accountId) ?? date),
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
