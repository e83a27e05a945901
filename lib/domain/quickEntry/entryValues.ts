import { toCategoryChoice } from '../ledger/categoryChoice';
import { isUncategorized, type SplitPart, type Transaction } from '../ledger/transaction';
import { toTypedAmount, type AmountNotation } from '../money/typedAmount';
import type { KnownPayee } from './knownPayee';

/** The transfer account of a transfer with one side. */
export const UNTRACKED_ACCOUNT = 'untracked';

export type ChoiceValue = {
  /** Null until the user chooses, so that a default applies. */
  selection: string | null;
  /** What the user is typing. Its best match replaces `selection` when the focus moves. */
  text: string;
};

export type PartValues = {
  category: ChoiceValue;
  amountText: string;
  /** The part's sign is opposite to the transaction's, as for a return on a receipt. */
  isReversed: boolean;
};

export type EntryValues = {
  amountText: string;
  /** Null until the user chooses, so that the category or payee decides. */
  isInflow: boolean | null;
  payee: string;
  /** Supplies the defaults while `payee` names it. */
  knownPayee: KnownPayee | null;
  category: ChoiceValue;
  /** Read while the category is "split". */
  parts: PartValues[];
  date: ChoiceValue;
  account: ChoiceValue;
  /** Read while the category is "transfer". */
  transferAccount: ChoiceValue;
  memo: string;
  isIncludedInOpeningBalance: boolean;
};

export type EditedTransaction = Transaction & {
  parts: SplitPart[];
  transferAccountId: string | null;
};

export function createChoiceValue(selection: string | null = null): ChoiceValue {
  return { selection, text: '' };
}

export function createBlankPart(): PartValues {
  return { category: createChoiceValue(), amountText: '', isReversed: false };
}

export function createBlankValues(accountId: string | undefined): EntryValues {
  return {
    amountText: '',
    isInflow: null,
    payee: '',
    knownPayee: null,
    category: createChoiceValue(),
    parts: [createBlankPart(), createBlankPart()],
    date: createChoiceValue(),
    account: createChoiceValue(accountId),
    transferAccount: createChoiceValue(),
    memo: '',
    isIncludedInOpeningBalance: false,
  };
}

export function toEntryValues(
  transaction: EditedTransaction,
  amountNotation: AmountNotation,
): EntryValues {
  const { amount, kind, payee, memo, isIncludedInOpeningBalance } = transaction;
  const blankValues = createBlankValues(transaction.accountId);
  const parts = transaction.parts.map((part) => ({
    category: createChoiceValue(part.categoryId),
    amountText: toTypedAmount(Math.abs(part.amount), amountNotation),
    isReversed: Math.sign(part.amount) !== Math.sign(amount),
  }));
  const transferAccountId = transaction.transferAccountId ?? UNTRACKED_ACCOUNT;
  return {
    ...blankValues,
    amountText: toTypedAmount(Math.abs(amount), amountNotation),
    isInflow: amount > 0,
    payee,
    category: createChoiceValue(
      isUncategorized(transaction) ? null : toCategoryChoice(transaction),
    ),
    parts: kind === 'split' ? parts : blankValues.parts,
    date: createChoiceValue(transaction.date),
    transferAccount: createChoiceValue(kind === 'transfer' ? transferAccountId : null),
    memo,
    isIncludedInOpeningBalance,
  };
}
