import { visitInChunks, type ChunkedTask } from '../chunkedTask';
import type { AccountType } from '../ledger/account';
import { toClassification, type CategoryChoice } from '../ledger/categoryChoice';
import type { BankRow } from './bankRow';
import { suggestCategory, type PayeeHistory } from './categorySuggestions';
import { findMatches, type MatchCandidate, type MatchSources } from './matches';
import {
  findTransfers,
  isProbableCandidate,
  isProbableTransfer,
  type TransferCandidate,
} from './transferSuggestions';

/** What confirming does with a row: add a transaction, update its match, or nothing. */
export type RowAction = 'import' | 'match' | 'skip';

export type ReviewRow = {
  bankRow: BankRow;
  /** Whether the ledger has, or once had, a row with this fingerprint. */
  status: 'new' | 'duplicate' | 'deleted';
  action: RowAction;
  match: MatchCandidate | null;
  /** Applies when the row is imported and is not linked to `transfer`. */
  categoryChoice: CategoryChoice;
  transfer: TransferCandidate | null;
  isTransferLinked: boolean;
};

/** The parts of the ledger that the rows of one file are compared with. */
export type LedgerSnapshot = MatchSources & {
  accountType: AccountType;
  storedFingerprints: readonly string[];
  deletedFingerprints: readonly string[];
  payeeHistory: PayeeHistory;
  transferCandidates: readonly TransferCandidate[];
};

/** Returns the existing transaction that confirming updates instead of adding one. */
export function getStoredMatch({ action, match }: ReviewRow): MatchCandidate | null {
  return action === 'match' && match?.transactionId ? match : null;
}

/** Returns a function that is true once for each occurrence of its argument in `fingerprints`. */
function* createFingerprintCounter(fingerprints: readonly string[]) {
  const counts = new Map<string, number>();
  yield* visitInChunks(fingerprints, (fingerprint) => {
    counts.set(fingerprint, (counts.get(fingerprint) ?? 0) + 1);
  });
  return function consumeFingerprint(fingerprint: string): boolean {
    const count = counts.get(fingerprint) ?? 0;
    if (count > 0) counts.set(fingerprint, count - 1);
    return count > 0;
  };
}

function* flagDuplicates(
  bankRows: readonly BankRow[],
  snapshot: LedgerSnapshot,
): ChunkedTask<ReviewRow[]> {
  const consumeStored = yield* createFingerprintCounter(snapshot.storedFingerprints);
  const consumeDeleted = yield* createFingerprintCounter(snapshot.deletedFingerprints);

  function consumeStatus({ fingerprint }: BankRow): ReviewRow['status'] {
    if (consumeStored(fingerprint)) return 'duplicate';
    return consumeDeleted(fingerprint) ? 'deleted' : 'new';
  }

  const rows: ReviewRow[] = [];
  yield* visitInChunks(bankRows, (bankRow) => {
    const status = consumeStatus(bankRow);
    rows.push({
      bankRow,
      status,
      action: status === 'new' ? 'import' : 'skip',
      match: null,
      categoryChoice: suggestCategory(bankRow, snapshot.payeeHistory, snapshot.accountType),
      transfer: null,
      isTransferLinked: false,
    });
  });
  return rows;
}

function* assignMatches(rows: readonly ReviewRow[], snapshot: LedgerSnapshot) {
  const newRows: BankRow[] = [];
  yield* visitInChunks(rows, ({ status, bankRow }) => {
    if (status === 'new') newRows.push(bankRow);
  });
  const matches = yield* findMatches(newRows, snapshot);
  yield* visitInChunks(rows, (row) => {
    row.match = matches.get(row.bankRow) ?? null;
    if (row.match) row.action = 'match';
  });
}

function* assignTransfers(
  rows: readonly ReviewRow[],
  { transferCandidates, accountType }: LedgerSnapshot,
) {
  const isProbableRow = ({ categoryChoice, bankRow }: ReviewRow) =>
    isProbableTransfer(categoryChoice === 'transfer', bankRow.amount, accountType);

  const eligibleRows: BankRow[] = [];
  const probableRows: BankRow[] = [];
  yield* visitInChunks(rows, (row) => {
    if (row.action !== 'import' || toClassification(row.categoryChoice).categoryId !== null) return;
    eligibleRows.push(row.bankRow);
    if (isProbableRow(row)) probableRows.push(row.bankRow);
  });
  const transfers = yield* findTransfers({
    rows: eligibleRows,
    probableRows,
    candidates: transferCandidates,
  });
  yield* visitInChunks(rows, (row) => {
    row.transfer = transfers.get(row.bankRow) ?? null;
    row.isTransferLinked =
      row.transfer !== null && (isProbableRow(row) || isProbableCandidate(row.transfer));
  });
}

/** Returns one review row for each of `bankRows`, in order, with its preselected choices. */
export function* buildReviewRows(
  bankRows: readonly BankRow[],
  snapshot: LedgerSnapshot,
): ChunkedTask<ReviewRow[]> {
  const rows = yield* flagDuplicates(bankRows, snapshot);
  yield* assignMatches(rows, snapshot);
  yield* assignTransfers(rows, snapshot);
  return rows;
}
