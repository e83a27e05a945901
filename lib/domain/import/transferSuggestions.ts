import type { ChunkedTask } from '../chunkedTask';
import type { AccountType } from '../ledger/account';
import type { Transaction } from '../ledger/transaction';
import type { MinorUnits } from '../money/money';
import type { BankRow } from './bankRow';
import { createPairing, type Criterion } from './datePairing';

/** A row of another account that has no category, rule or linked transfer. */
export type TransferCandidate = Pick<Transaction, 'date' | 'amount' | 'kind'> & {
  transactionId: string;
  accountName: string;
  accountType: AccountType;
};

type TransferSources = {
  /** The rows that have neither a match nor a category. */
  rows: readonly BankRow[];
  /** The subset of `rows` that are probably transfers, which choose first. */
  probableRows: readonly BankRow[];
  candidates: readonly TransferCandidate[];
};

const OPPOSITE_AMOUNT: Criterion<TransferCandidate> = {
  getRowKey: (row) => -row.amount,
  listCandidateKeys: (candidate) => [candidate.amount],
};

/** A transfer is preselected when this holds for either side. */
export function isProbableTransfer(
  isTransferPayee: boolean,
  amount: MinorUnits,
  accountType: AccountType,
): boolean {
  return isTransferPayee || (amount > 0 && accountType === 'credit');
}

export function isProbableCandidate({ kind, amount, accountType }: TransferCandidate): boolean {
  return isProbableTransfer(kind === 'transfer', amount, accountType);
}

/** Probable transfers pair first, so a nearer purchase of the same amount does not displace one. */
export function* findTransfers({
  rows,
  probableRows,
  candidates,
}: TransferSources): ChunkedTask<ReadonlyMap<BankRow, TransferCandidate>> {
  const { pairs, addPairs } = createPairing<TransferCandidate>();
  yield* addPairs(probableRows, candidates.filter(isProbableCandidate), [OPPOSITE_AMOUNT]);
  yield* addPairs(probableRows, candidates, [OPPOSITE_AMOUNT]);
  yield* addPairs(rows, candidates, [OPPOSITE_AMOUNT]);
  return pairs;
}
