import type { AccountType } from '../ledger/account';
import type { CategoryChoice } from '../ledger/categoryChoice';
import { getDefaultKind, type SplitPart, type Transaction } from '../ledger/transaction';
import { sumField, type MinorUnits } from '../money/money';

export const MIN_SPLIT_PART_COUNT = 2;

export type SplitPartInput = Pick<SplitPart, 'categoryId' | 'amount'>;

export type TransactionInput = Pick<
  Transaction,
  'accountId' | 'date' | 'amount' | 'payee' | 'memo'
> & {
  /** The transaction to edit. Without it, a transaction is created. */
  transactionId?: string;
  /** Also accepts "split", which requires `parts`. */
  categoryChoice: CategoryChoice;
  /** Read for "transfer" only. Without it, the transfer has one side. */
  transferAccountId?: string;
  /** Read for "split" only. */
  parts?: SplitPartInput[];
  /** Ignored when `date` is after the account's opening date. */
  isIncludedInOpeningBalance?: boolean;
};

/**
 * Returns whether a row that is saved without a category becomes income. A stored inflow does not,
 * because it can be a refund whose category was deleted.
 */
export function defaultsToIncome(
  amount: MinorUnits,
  accountType: AccountType,
  storedTransaction: Pick<Transaction, 'amount'> | undefined,
): boolean {
  const wasInflow = storedTransaction !== undefined && storedTransaction.amount > 0;
  return !wasInflow && getDefaultKind(amount, accountType) === 'income';
}

export function assertValidSplit(amount: MinorUnits, parts: readonly SplitPartInput[]): void {
  if (parts.length < MIN_SPLIT_PART_COUNT) {
    throw new RangeError(
      `parts must have at least ${MIN_SPLIT_PART_COUNT} items, received ${parts.length}`,
    );
  }
  const partTotal = sumField(parts, 'amount');
  if (partTotal !== amount) {
    throw new RangeError(`parts must total amount ${amount}, received ${partTotal}`);
  }
}
