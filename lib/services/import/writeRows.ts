import { applyRuleChange } from '@/lib/db/repositories/import/ruleChanges';
import {
  applyMatches,
  applyTransferLinks,
  type MatchChange,
  type TransferLinkChange,
} from '@/lib/db/repositories/import/transactionChanges';
import { selectRecurringRule } from '@/lib/db/repositories/ledger/recurringRules';
import { insertTransactions } from '@/lib/db/repositories/ledger/transactions';
import { removeDeletedFingerprints } from '@/lib/db/repositories/transactions/deletedFingerprints';
import type { SqlConnection } from '@/lib/db/sqlConnection';
import { findInclusion } from '@/lib/domain/import/openingBalance';
import type { ImportReview } from '@/lib/domain/import/review';
import type { ReviewRow } from '@/lib/domain/import/reviewRows';
import { toClassification } from '@/lib/domain/ledger/categoryChoice';
import type { Transaction } from '@/lib/domain/ledger/transaction';
import { findOccurrenceAfter } from '@/lib/domain/recurring/occurrences';
import { buildOccurrenceTransactions } from '@/lib/domain/recurring/ruleTransactions';

type WriteContext = {
  connection: SqlConnection;
  review: ImportReview;
  createId: () => string;
  createdAt: string;
};

function isRowIncluded(row: ReviewRow, { account, openingInclusion }: ImportReview): boolean {
  const inclusion = findInclusion(row, account.openingDate);
  return typeof inclusion === 'string' ? openingInclusion[inclusion] : inclusion;
}

function buildImportedTransaction(
  { review, createId, createdAt }: WriteContext,
  row: ReviewRow,
): Transaction {
  const { date, amount, payee, memo, fingerprint, payeeKey } = row.bankRow;
  const transfer = row.isTransferLinked ? row.transfer : null;
  const { kind, categoryId } = toClassification(transfer ? 'transfer' : row.categoryChoice);
  return {
    id: createId(),
    accountId: review.account.id,
    date,
    amount,
    payee,
    memo,
    kind,
    categoryId,
    linkedTransactionId: transfer?.transactionId ?? null,
    isIncludedInOpeningBalance: isRowIncluded(row, review),
    source: 'import',
    importBatchId: review.batchId,
    recurringRuleId: null,
    fingerprint,
    bankPayeeKey: payeeKey,
    bankDate: date,
    createdAt,
  };
}

/**
 * Creates a rule's next occurrence early, and returns the id of its row in the review's account.
 */
async function insertNextOccurrence(context: WriteContext, ruleId: string | null): Promise<string> {
  const { connection, review } = context;
  const rule = ruleId === null ? undefined : await selectRecurringRule(connection, ruleId);
  if (!rule) throw new RangeError(`ruleId ${ruleId} does not exist`);
  const transactions = buildOccurrenceTransactions({ rule, date: rule.nextDate }, context);
  const transactionId = transactions[rule.accountId === review.account.id ? 0 : 1].id;
  await insertTransactions(connection, transactions);
  await applyRuleChange(connection, {
    batchId: review.batchId,
    ruleId: rule.id,
    transactionId,
    previousNextDate: rule.nextDate,
    advancedNextDate: findOccurrenceAfter(rule, rule.nextDate),
  });
  return transactionId;
}

/** Writes one chunk of the review's rows. The batch must exist. */
export async function writeRows(context: WriteContext, rows: readonly ReviewRow[]): Promise<void> {
  const { connection, review } = context;
  const transactions: Transaction[] = [];
  const links: TransferLinkChange[] = [];
  const matches: MatchChange[] = [];
  const undeletedIds: string[] = [];

  for (const row of rows) {
    if (row.action === 'import') {
      const transaction = buildImportedTransaction(context, row);
      const { id, linkedTransactionId: otherSideId } = transaction;
      transactions.push(transaction);
      if (row.status === 'deleted') undeletedIds.push(id);
      if (otherSideId) links.push({ transactionId: otherSideId, linkedTransactionId: id });
    } else if (row.action === 'match' && row.match) {
      const { date, amount, fingerprint, payeeKey } = row.bankRow;
      const transactionId =
        row.match.transactionId ?? (await insertNextOccurrence(context, row.match.recurringRuleId));
      const isIncludedInOpeningBalance = isRowIncluded(row, review);
      matches.push({
        transactionId,
        date,
        amount,
        fingerprint,
        payeeKey,
        isIncludedInOpeningBalance,
      });
    }
  }

  await insertTransactions(connection, transactions);
  if (undeletedIds.length > 0) await removeDeletedFingerprints(connection, undeletedIds);
  if (links.length > 0) await applyTransferLinks(connection, review.batchId, links);
  if (matches.length > 0) await applyMatches(connection, review.batchId, matches);
}
