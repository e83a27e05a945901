import type { AccountType } from '@/lib/domain/ledger/account';
import type { Frequency } from '@/lib/domain/ledger/recurringRule';

// A naive in-memory ledger. It takes only types from the app, so that no fault can be in both.

export type ModelAccount = {
  id: string;
  type: AccountType;
  openingBalance: number;
  openingDate: string;
  isBudgeted: boolean;
  isArchived: boolean;
};

/** `choice` is a category id, "income", "transfer" or "uncategorized". */
type Posting = { choice: string; amount: number };

export type ModelRow = {
  /** Copied from the app's row after the action that creates it. */
  id?: string;
  accountId: string;
  date: string;
  payee: string;
  /** Names the action that created the row, which distinguishes identical new rows. */
  memo: string;
  /** A split has several. */
  postings: Posting[];
  isIncluded: boolean;
  otherSide?: ModelRow;
  ruleId?: string;
  /** The date, amount, payee and account of the bank line that created or matched the row. */
  bankKey?: string;
};

export type ModelRule = Posting & {
  id: string;
  accountId: string;
  transferAccountId: string | null;
  payee: string;
  memo: string;
  frequency: Frequency;
  startDate: string;
  endDate: string | null;
  /** The count of occurrences that were created or skipped. */
  nextIndex: number;
  isActive: boolean;
};

/** `thousandths` does not depend on the currency, as the text of a file does not. */
export type BankLine = { accountId: string; date: string; payee: string; thousandths: number };

/** What an import changed, with the earlier values. */
export type ModelImport = {
  id: string;
  account: ModelAccount;
  openingBalance?: number;
  addedRows: ModelRow[];
  matches: { row: ModelRow; date: string; amount: number; isIncluded: boolean }[];
  links: { row: ModelRow; choice: string }[];
  earlyOccurrences: { row: ModelRow; rule: ModelRule; index: number }[];
};

export type Model = {
  minorUnitDigits: number;
  accounts: ModelAccount[];
  /** The assigned amount by category id and then by month. */
  assignments: Record<string, Record<string, number>>;
  /** In the order of their creation. */
  rows: ModelRow[];
  rules: ModelRule[];
  imports: ModelImport[];
  deletedBankRows: { accountId: string; bankKey: string }[];
};

export function sumValues(values: number[]) {
  return values.reduce((total, value) => total + value, 0);
}

export function getRowId({ id, memo }: ModelRow) {
  if (id === undefined) throw new Error(`the row with memo "${memo}" has no id in the app`);
  return id;
}

export function getRowAmount(row: ModelRow) {
  return sumValues(row.postings.map(({ amount }) => amount));
}

export function getRowChoice({ postings }: ModelRow) {
  return postings.length > 1 ? 'split' : postings[0].choice;
}

export function getAccount(model: Model, accountId: string) {
  const account = model.accounts.find(({ id }) => id === accountId);
  if (!account) throw new RangeError(`accountId ${accountId} is not in the model`);
  return account;
}

export function linkRows(first: ModelRow, second: ModelRow) {
  first.otherSide = second;
  second.otherSide = first;
  first.postings[0].choice = 'transfer';
  second.postings[0].choice = 'transfer';
}

export function addOtherSide(
  model: Model,
  row: ModelRow,
  fields: Partial<ModelRow> & { accountId: string },
) {
  const { date, payee, memo } = row;
  const postings = [{ choice: 'transfer', amount: -getRowAmount(row) }];
  const otherSide = { date, payee, memo, postings, isIncluded: false, ...fields };
  linkRows(row, otherSide);
  model.rows.push(otherSide);
  return otherSide;
}

/** The other side of a removed row stays, unlinked. */
export function removeRows(model: Model, rows: (ModelRow | undefined)[]) {
  model.rows = model.rows.filter((row) => !rows.includes(row));
  for (const row of model.rows) if (rows.includes(row.otherSide)) row.otherSide = undefined;
}

export function removeDeletedBankRow(model: Model, { accountId, bankKey }: ModelRow) {
  const index = model.deletedBankRows.findIndex(
    (record) => record.accountId === accountId && record.bankKey === bankKey,
  );
  if (index !== -1) model.deletedBankRows.splice(index, 1);
}

/** Returns whether `row` may become the other side of a transfer. */
export function isLinkable(model: Model, row: ModelRow) {
  const hasRule = model.rules.some(({ id }) => id === row.ruleId);
  const hasNoCategory = ['income', 'transfer', 'uncategorized'].includes(getRowChoice(row));
  return hasNoCategory && !hasRule && !row.otherSide;
}
