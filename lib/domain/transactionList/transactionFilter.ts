import type { DateRange } from '../dates/dates';
import type { CategoryChoice } from '../ledger/categoryChoice';

/** A transaction must match every field that is defined. */
export type TransactionFilter = Partial<DateRange> & {
  accountId?: string;
  /** "spending" matches every standard and split transaction, with or without a category. */
  categoryChoice?: CategoryChoice | 'spending';
  payeeKey?: string;
  /** As the user typed it. Matches the payee, the memo or the amount. */
  searchText?: string;
};

/** Returns whether `filter` lists all of one account, or all of the ledger. */
export function isWholeHistory({ accountId: _accountId, ...criteria }: TransactionFilter): boolean {
  return Object.values(criteria).every((value) => value === undefined);
}
