import { toCategoryChoice, type CategoryChoice } from '../ledger/categoryChoice';
import type { Transaction } from '../ledger/transaction';
import { toPayeeKey } from '../payeeKey';
import { getCommonPayeeName } from '../payeeName';
import { normalizeSearchText } from '../searchText';
import { findMode, getRatio } from '../statistics';

/** One recent transaction of a payee. An archived category or account is null. */
export type PayeeHistoryRow = Pick<Transaction, 'payee' | 'amount' | 'kind' | 'categoryId'> & {
  payeeKey: string;
  accountId: string | null;
  transferAccountId: string | null;
};

/** A payee with the values that its transactions usually have. */
export type KnownPayee = {
  payeeKey: string;
  payee: string;
  isInflow: boolean;
  categoryChoice: CategoryChoice | null;
  accountId: string | null;
  transferAccountId: string | null;
};

/** Ignores nulls. Of equally frequent values, the first wins. */
function findMostFrequent(values: readonly (string | null)[]): string | null {
  return findMode(values.filter((value) => value !== null)) ?? null;
}

/** `rows` belong to one payee, newest first. */
export function summarizePayee(rows: readonly PayeeHistoryRow[]): KnownPayee {
  const categoryChoices = rows
    .map(toCategoryChoice)
    .filter((choice) => choice !== 'uncategorized' && choice !== 'split');
  return {
    payeeKey: rows[0].payeeKey,
    payee: getCommonPayeeName(rows.map((row) => row.payee)),
    isInflow: getRatio(rows, ({ amount }) => amount > 0) > 0.5,
    categoryChoice: findMostFrequent(categoryChoices),
    accountId: findMostFrequent(rows.map((row) => row.accountId)),
    transferAccountId: findMostFrequent(rows.map((row) => row.transferAccountId)),
  };
}

export function findExactPayee(
  payees: readonly KnownPayee[],
  text: string,
): KnownPayee | undefined {
  const typedKey = toPayeeKey(text);
  return payees.find(({ payeeKey }) => payeeKey === typedKey);
}

/** Returns the payee whose spelling replaces `text` on Next. A trailing space disables it. */
export function findPayeeCompletion(
  payees: readonly KnownPayee[],
  text: string,
): KnownPayee | undefined {
  const prefix = normalizeSearchText(text);
  if (prefix === '' || text.endsWith(' ')) return undefined;
  const exactPayee = findExactPayee(payees, text);
  if (exactPayee) return normalizeSearchText(exactPayee.payee) === prefix ? exactPayee : undefined;
  return payees.find(({ payee }) => normalizeSearchText(payee).startsWith(prefix));
}
