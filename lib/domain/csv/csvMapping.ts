import type { DateOrder } from '../dates/dateOrder';
import type { DecimalSeparator } from '../money/typedAmount';
import type { CsvEncoding } from './csvEncodings';
import type { CsvRow } from './csvRow';

/**
 * Which values of `amountCol` are outflows. With `unsignedIsOutflow`, only a value with a plus sign
 * is an inflow. A value marked CR or DR follows its marker under every rule.
 */
export type SignRule = 'negativeIsOutflow' | 'positiveIsOutflow' | 'unsignedIsOutflow';

export const DATE_FORMATS = ['DMY', 'MDY', 'YMD'] as const satisfies DateOrder[];

/** `amountOwed` is a balance after the row that states debt as a positive number. */
export type BalanceKind = 'afterRow' | 'beforeRow' | 'amountOwed';

/** How to read one bank's files. Column indexes count from 0. */
export type CsvMapping = {
  encoding: CsvEncoding;
  hasHeader: boolean;
  /** Empty without a header. Together with `columnCount`, identifies the layout. */
  headerNames: string[];
  columnCount: number;
  dateCol: number;
  dateFormat: DateOrder;
  /** Null when the file has `debitCol` and `creditCol`. */
  amountCol: number | null;
  debitCol: number | null;
  creditCol: number | null;
  decimalSep: DecimalSeparator;
  /** Applies to `amountCol` when `directionCol` is null. */
  signRule: SignRule;
  /** States whether `amountCol` is an inflow or an outflow. */
  directionCol: number | null;
  /** The value of `directionCol` that means inflow. When null, values are read as words. */
  inflowLabel: string | null;
  /** A fee that the amount does not include yet. */
  feeCol: number | null;
  payeeCol: number;
  /** Replaces `payeeCol` for inflows, in a file that has a sender and a recipient column. */
  payerCol: number | null;
  memoCol: number | null;
  balanceCol: number | null;
  balanceKind: BalanceKind;
  statusCol: number | null;
  currencyCol: number | null;
};

/**
 * One answer to a question: the mapping fields that it sets, and the sample row as it then reads.
 */
export type CsvReading = { changes: Partial<CsvMapping>; row: CsvRow };

export type CsvQuestion = {
  kind: 'dateOrder' | 'sign' | 'decimalSeparator';
  /** The sample row's date or amount as the file writes it. */
  fieldValue: string;
  /** The first reading is the preselected one. */
  readings: CsvReading[];
};

/** `columns` prompts the user to check the mapped columns, and `encoding` to pick an encoding. */
export type CsvAmbiguity = CsvQuestion | { kind: 'columns' } | { kind: 'encoding' };
