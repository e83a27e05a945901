import type { CsvRow } from '../csv/csvRow';
import { toDecimalText, type MinorUnits } from '../money/money';
import { toPayeeKey } from '../payeeKey';

/** A row of the file, identified for one account. */
export type BankRow = Omit<CsvRow, 'balance'> & { fingerprint: string; payeeKey: string };

const MAX_PAYEE_LENGTH = 200;
const TRAILING_ZEROS_PATTERN = /\.?0+$/;
const WHITE_SPACE_PATTERN = /\s+/g;

/** Has no trailing zeros, so it is the same in currencies with different minor unit digits. */
function toCanonicalAmount(amount: MinorUnits, minorUnitDigits: number): string {
  const text = toDecimalText(amount, minorUnitDigits);
  return minorUnitDigits === 0 ? text : text.replace(TRAILING_ZEROS_PATTERN, '');
}

/** Returns the text whose SHA-256 digest is the fingerprint. Digests are stored: never change it. */
export function buildFingerprintText(
  { date, amount, payee }: CsvRow,
  accountId: string,
  minorUnitDigits: number,
): string {
  const payeeText = payee.normalize('NFKC').toLowerCase().replace(WHITE_SPACE_PATTERN, ' ').trim();
  return `${date}\n${toCanonicalAmount(amount, minorUnitDigits)}\n${payeeText}\n${accountId}`;
}

/** Drops a surrogate that the cut would leave without its pair. */
function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

/** A row with an empty payee takes its memo as the payee. */
export function buildBankRow(row: CsvRow, fingerprint: string): BankRow {
  const { lineNumber, date, amount, memo } = row;
  const payee = truncateText(
    (row.payee || memo).replace(WHITE_SPACE_PATTERN, ' '),
    MAX_PAYEE_LENGTH,
  );
  return { lineNumber, date, amount, payee, memo, fingerprint, payeeKey: toPayeeKey(payee) };
}
