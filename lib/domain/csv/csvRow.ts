import type { IsoDate } from '../dates/dates';
import type { MinorUnits } from '../money/money';

export type CsvRow = {
  lineNumber: number;
  date: IsoDate;
  /** Includes the fee. Never 0. */
  amount: MinorUnits;
  payee: string;
  memo: string;
  /** The bank's balance after this row. Debt is negative. */
  balance: MinorUnits | null;
};

export type SkipReason =
  | 'unclosedQuote'
  | 'invalidDate'
  | 'invalidAmount'
  | 'unknownDirection'
  | 'zeroAmount'
  | 'pending'
  | 'declined'
  | 'otherCurrency';

export type SkippedRow = {
  lineNumber: number;
  reason: SkipReason;
  /** The text of the field that caused `reason`. */
  fieldValue: string;
};

/** Both lists are in file order. */
export type CsvRows = { rows: CsvRow[]; skippedRows: SkippedRow[] };
