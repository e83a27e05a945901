import type { ChunkedTask } from '../chunkedTask';
import { addDays, type IsoDate } from '../dates/dates';
import type { RecurringRule } from '../ledger/recurringRule';
import type { Transaction } from '../ledger/transaction';
import { toPayeeKey } from '../payeeKey';
import { listScheduledItems } from '../recurring/scheduledItems';
import type { BankRow } from './bankRow';
import { createPairing, MAX_PAIRING_DAYS, type Criterion } from './datePairing';

/** A ledger row that no import has matched, or the next occurrence of a rule. */
export type MatchCandidate = Pick<
  Transaction,
  'date' | 'amount' | 'payee' | 'recurringRuleId' | 'isIncludedInOpeningBalance'
> & {
  /** Null for an occurrence, which has no transaction yet. */
  transactionId: string | null;
  payeeKey: string;
  /** True for a split, and for a transfer whose other side a bank has confirmed. */
  isAmountFixed: boolean;
};

/** A payee key under which the bank has shown a rule's transaction. */
export type RulePayee = { recurringRuleId: string; payeeKey: string };

export type MatchSources = {
  unmatchedRows: readonly MatchCandidate[];
  nextOccurrences: readonly MatchCandidate[];
  rulePayees: readonly RulePayee[];
};

const SAME_AMOUNT: Criterion<MatchCandidate> = {
  getRowKey: (row) => row.amount,
  listCandidateKeys: (candidate) => [candidate.amount],
};

const SAME_AMOUNT_AND_PAYEE: Criterion<MatchCandidate> = {
  getRowKey: (row) => `${row.amount} ${row.payeeKey}`,
  listCandidateKeys: (candidate) => [`${candidate.amount} ${candidate.payeeKey}`],
};

/** Returns each rule's occurrence on its `nextDate` that a row dated `lastDate` could match. */
export function listNextOccurrences(
  rules: readonly RecurringRule[],
  accountId: string,
  lastDate: IsoDate,
): MatchCandidate[] {
  return listScheduledItems(rules, addDays(lastDate, MAX_PAIRING_DAYS))
    .filter((item) => item.accountId === accountId && item.date === item.rule.nextDate)
    .map(({ rule, date, amount }) => ({
      transactionId: null,
      date,
      amount,
      payee: rule.payee,
      payeeKey: toPayeeKey(rule.payee),
      recurringRuleId: rule.id,
      isIncludedInOpeningBalance: false,
      isAmountFixed: false,
    }));
}

/**
 * Pairs bank rows with the ledger rows, then the occurrences, that record the same payment. A rule
 * whose bank payee is known takes that payee at any amount before another payee at its own amount.
 */
export function* findMatches(
  rows: readonly BankRow[],
  { unmatchedRows, nextOccurrences, rulePayees }: MatchSources,
): ChunkedTask<ReadonlyMap<BankRow, MatchCandidate>> {
  const payeeKeysByRule = new Map<string | null, Set<string>>();

  function addRulePayee(ruleId: string | null, payeeKey: string) {
    if (ruleId === null || payeeKey === '') return;
    payeeKeysByRule.set(ruleId, (payeeKeysByRule.get(ruleId) ?? new Set<string>()).add(payeeKey));
  }

  function createRulePayeeCriterion(
    getAmountKey: (amount: number) => number,
  ): Criterion<MatchCandidate> {
    return {
      getRowKey: (row) => `${getAmountKey(row.amount)} ${row.payeeKey}`,
      listCandidateKeys: ({ recurringRuleId, amount }) =>
        [...(payeeKeysByRule.get(recurringRuleId) ?? [])].map(
          (payeeKey) => `${getAmountKey(amount)} ${payeeKey}`,
        ),
    };
  }

  const rulePayeeWithSameAmount = createRulePayeeCriterion((amount) => amount);
  const rulePayeeWithSameSign = createRulePayeeCriterion(Math.sign);
  const { pairs, addPairs } = createPairing<MatchCandidate>();
  rulePayees.forEach(({ recurringRuleId, payeeKey }) => addRulePayee(recurringRuleId, payeeKey));

  for (const candidates of [unmatchedRows, nextOccurrences]) {
    const unknownPayeeCandidates = candidates.filter(
      ({ recurringRuleId }) => !payeeKeysByRule.has(recurringRuleId),
    );
    yield* addPairs(rows, candidates, [rulePayeeWithSameAmount]);
    yield* addPairs(rows, unknownPayeeCandidates, [SAME_AMOUNT_AND_PAYEE, SAME_AMOUNT]);

    // Matches in this file count as earlier ones, so one long file equals several short ones.
    pairs.forEach(({ recurringRuleId }, row) => addRulePayee(recurringRuleId, row.payeeKey));
    const variableCandidates = candidates.filter(({ isAmountFixed }) => !isAmountFixed);
    yield* addPairs(rows, variableCandidates, [rulePayeeWithSameSign]);
    yield* addPairs(rows, candidates, [SAME_AMOUNT]);
  }
  return pairs;
}
