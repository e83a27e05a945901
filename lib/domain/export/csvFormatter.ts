import { getMinorUnitDigits } from '../money/currencies';
import { toDecimalText, type MinorUnits } from '../money/money';
import type { DecimalSeparator } from '../money/typedAmount';

/** Excel reads a file without it in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
/** Includes every common delimiter, because a spreadsheet may split on any of them. */
const NEEDS_QUOTES_PATTERN = /[",;\t\r\n]/;

export type CsvFormatter = {
  formatAmount: (amount: MinorUnits) => string;
  /** Returns the start of a file. */
  formatHeader: (columnNames: readonly string[]) => string;
  /** `fields` must already be formatted or escaped. */
  formatLine: (fields: readonly string[]) => string;
};

/** With a leading apostrophe, a spreadsheet treats the field as text instead of a formula. */
export function escapeCsvText(text: string): string {
  const literalText = FORMULA_PATTERN.test(text) ? `'${text}` : text;
  return NEEDS_QUOTES_PATTERN.test(text) ? `"${literalText.replaceAll('"', '""')}"` : literalText;
}

/** Spreadsheets in a region with a decimal comma expect semicolons between fields. */
export function createCsvFormatter(
  currency: string,
  decimalSeparator: DecimalSeparator,
): CsvFormatter {
  const minorUnitDigits = getMinorUnitDigits(currency);
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  const formatLine = (fields: readonly string[]) => `${fields.join(delimiter)}\r\n`;
  return {
    formatAmount: (amount) => toDecimalText(amount, minorUnitDigits).replace('.', decimalSeparator),
    formatHeader: (columnNames) => BYTE_ORDER_MARK + formatLine(columnNames),
    formatLine,
  };
}
