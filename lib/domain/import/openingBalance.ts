import type { IsoDate } from '../dates/dates';
import type { Account } from '../ledger/account';
import { getStoredMatch, type ReviewRow } from './reviewRows';

/** The rows dated before an account's `openingDate`, and those dated on it. */
export type OpeningPeriod = 'before' | 'on';

/** Whether the opening balance already includes the rows of each period. */
export type OpeningInclusion = Record<OpeningPeriod, boolean>;

/** A balance that includes a day's rows also includes every earlier row. */
export const CONSISTENT_INCLUSIONS: readonly OpeningInclusion[] = [
  { before: true, on: false },
  { before: true, on: true },
  { before: false, on: false },
];

export function getDefaultInclusion(account: Account, today: IsoDate): OpeningInclusion {
  const hasOpeningBalance = account.openingBalance !== 0;
  return { before: hasOpeningBalance, on: hasOpeningBalance && today === account.openingDate };
}

function findPeriod(date: IsoDate, openingDate: IsoDate): OpeningPeriod | undefined {
  if (date > openingDate) return undefined;
  return date === openingDate ? 'on' : 'before';
}

/**
 * Returns whether the opening balance includes `row`, or the period whose choice decides that. A
 * matched transaction retains its own flag unless the bank's date moves it into another period.
 */
export function findInclusion(row: ReviewRow, openingDate: IsoDate): boolean | OpeningPeriod {
  const period = findPeriod(row.bankRow.date, openingDate);
  if (!period) return false;
  const storedMatch = getStoredMatch(row);
  if (storedMatch && findPeriod(storedMatch.date, openingDate) === period) {
    return storedMatch.isIncludedInOpeningBalance;
  }
  return period;
}
