import type { IsoDate } from '../dates/dates';
import type { MinorUnits } from '../money/money';
import { addAmountOnDate } from './amountsByDate';
import { findInclusion, type OpeningPeriod } from './openingBalance';
import { getStoredMatch, type ReviewRow } from './reviewRows';

/** An imported row adds a transaction, a matched row updates one, and the others do nothing. */
export type RowCounts = Record<
  'imported' | 'matched' | 'duplicate' | 'deleted' | 'unselected',
  number
>;

/** The effect of the rows on the account, before any opening balance choice. */
export type ReviewTotals = {
  rowCounts: RowCounts;
  /** This count and the two amounts cover the imported rows. */
  inflowCount: number;
  moneyIn: MinorUnits;
  moneyOut: MinorUnits;
  changesByDate: Map<IsoDate, MinorUnits>;
  /** The rows whose inclusion in the opening balance the user decides. */
  periods: Record<OpeningPeriod, { rowCount: number; amount: MinorUnits }>;
  /** The effect of matches on the total that the opening balance includes. */
  includedChange: MinorUnits;
};

function addRow(totals: ReviewTotals, row: ReviewRow, openingDate: IsoDate) {
  const { date, amount } = row.bankRow;
  addAmountOnDate(totals.changesByDate, date, amount);

  const storedMatch = getStoredMatch(row);
  if (storedMatch) {
    totals.rowCounts.matched += 1;
    addAmountOnDate(totals.changesByDate, storedMatch.date, -storedMatch.amount);
    if (storedMatch.isIncludedInOpeningBalance) totals.includedChange -= storedMatch.amount;
  } else {
    totals.rowCounts.imported += 1;
    totals.inflowCount += amount > 0 ? 1 : 0;
    totals[amount > 0 ? 'moneyIn' : 'moneyOut'] += amount;
  }

  const inclusion = findInclusion(row, openingDate);
  if (typeof inclusion === 'string') {
    totals.periods[inclusion].rowCount += 1;
    totals.periods[inclusion].amount += amount;
  } else if (inclusion) {
    totals.includedChange += amount;
  }
}

export function sumReviewRows(rows: readonly ReviewRow[], openingDate: IsoDate): ReviewTotals {
  const totals: ReviewTotals = {
    rowCounts: { imported: 0, matched: 0, duplicate: 0, deleted: 0, unselected: 0 },
    inflowCount: 0,
    moneyIn: 0,
    moneyOut: 0,
    changesByDate: new Map(),
    periods: { before: { rowCount: 0, amount: 0 }, on: { rowCount: 0, amount: 0 } },
    includedChange: 0,
  };
  rows.forEach((row) => {
    if (row.action !== 'skip') addRow(totals, row, openingDate);
    else totals.rowCounts[row.status === 'new' ? 'unselected' : row.status] += 1;
  });
  return totals;
}
