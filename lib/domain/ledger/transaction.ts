import type { IsoDate } from '../dates/dates';
import type { MinorUnits } from '../money/money';
import type { AccountType } from './account';

/**
 * What a transaction counts as. Only a standard one has a `categoryId`, and it is uncategorized
 * without one. A split counts through its parts.
 */
export type TransactionKind = 'standard' | 'income' | 'transfer' | 'split';

export type Transaction = {
  id: string;
  accountId: string;
  date: IsoDate;
  amount: MinorUnits;
  payee: string;
  memo: string;
  kind: TransactionKind;
  categoryId: string | null;
  /** The other side of a transfer. Null for a transfer with one side. */
  linkedTransactionId: string | null;
  isIncludedInOpeningBalance: boolean;
  source: 'manual' | 'import' | 'recurring';
  /** The import that created the row. An import that only matched it does not set this. */
  importBatchId: string | null;
  recurringRuleId: string | null;
  /**
   * Identifies the bank's row. Set when an import creates or matches this one, never by an edit.
   */
  fingerprint: string | null;
  /** The payee key of the bank's text. Set together with `fingerprint`; edits preserve it. */
  bankPayeeKey: string | null;
  /** The date that the bank wrote. Set together with `fingerprint`; edits preserve it. */
  bankDate: IsoDate | null;
  /** An ISO 8601 timestamp. */
  createdAt: string;
};

export type StoredTransaction = Transaction & {
  /** The insertion order, which orders the rows of one date. */
  sequence: number;
};

export type SplitPart = {
  transactionId: string;
  partIndex: number;
  categoryId: string | null;
  amount: MinorUnits;
};

type RequiredFields = Pick<
  Transaction,
  'id' | 'accountId' | 'date' | 'amount' | 'source' | 'createdAt'
>;

export function buildTransaction(fields: RequiredFields & Partial<Transaction>): Transaction {
  return {
    payee: '',
    memo: '',
    kind: 'standard',
    categoryId: null,
    linkedTransactionId: null,
    isIncludedInOpeningBalance: false,
    importBatchId: null,
    recurringRuleId: null,
    fingerprint: null,
    bankPayeeKey: null,
    bankDate: null,
    ...fields,
  };
}

/** Returns `transaction` as a transfer, and its linked opposite in `otherSide.accountId`. */
export function buildTransferPair(
  transaction: Transaction,
  otherSide: Pick<Transaction, 'id' | 'accountId'> & Partial<Transaction>,
): [Transaction, Transaction] {
  const { id, date, amount, payee, memo, source, recurringRuleId, createdAt } = transaction;
  return [
    { ...transaction, kind: 'transfer', categoryId: null, linkedTransactionId: otherSide.id },
    buildTransaction({
      date,
      amount: -amount,
      payee,
      memo,
      kind: 'transfer',
      linkedTransactionId: id,
      source,
      recurringRuleId,
      createdAt,
      ...otherSide,
    }),
  ];
}

/** Returns the kind of a new row without a category. A credit inflow is a payment or a refund. */
export function getDefaultKind(
  amount: MinorUnits,
  accountType: AccountType,
): 'standard' | 'income' {
  return amount > 0 && accountType !== 'credit' ? 'income' : 'standard';
}

export function isUncategorized({
  kind,
  categoryId,
}: Pick<Transaction, 'kind' | 'categoryId'>): boolean {
  return kind === 'standard' && categoryId === null;
}
