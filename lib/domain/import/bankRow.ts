import type { CsvRow } from '../csv/csvRow';
import { memoizeByText } from '../memoizeByText';
import { toDecimalText, type MinorUnits } from '../money/money';
import { toPayeeKey } from '../payeeKey';

/** A row of the file, identified for one account. */
export type BankRow = Omit<CsvRow, 'balance'> & { fingerprint: string; payeeKey: string };

type BankRowBuilder = {
  /**
   * Returns the text whose SHA-256 digest is the fingerprint. Digests are stored: never change it.
   */
  buildFingerprintText: (row: CsvRow) => string;
  /** A row with an empty payee takes its memo as the payee. */
  buildBankRow: (row: CsvRow, fingerprint: string) => BankRow;
};

const MAX_BANK_PAYEE_LENGTH = 200;
const TRAILING_ZEROS_PATTERN = /\.?0+$/;
const WHITE_SPACE_PATTERN = /\s+/g;

/** Has no trailing zeros, so it is the same in currencies with different minor unit digits. */
function toCanonicalAmount(amount: MinorUnits, minorUnitDigits: number): string {
  const text = toDecimalText(amount, minorUnitDigits);
  return minorUnitDigits === 0 ? text : text.replace(TRAILING_ZEROS_PATTERN, '');
}

function toCanonicalPayee(payee: string): string {
  return payee.normalize('NFKC').toLowerCase().replace(WHITE_SPACE_PATTERN, ' ').trim();
}

/** Drops a surrogate that the cut would leave without its pair. */
function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

function toPayeeFields(text: string): Pick<BankRow, 'payee' | 'payeeKey'> {
  const payee = truncateText(text.replace(WHITE_SPACE_PATTERN, ' '), MAX_BANK_PAYEE_LENGTH);
  return { payee, payeeKey: toPayeeKey(payee) };
}

/** One builder serves one file, and normalizes each distinct payee once. */
export function createBankRowBuilder(accountId: string, minorUnitDigits: number): BankRowBuilder {
  const getCanonicalPayee = memoizeByText(toCanonicalPayee);
  const getPayeeFields = memoizeByText(toPayeeFields);
  return {
    buildFingerprintText: ({ date, amount, payee }) =>
      [date, toCanonicalAmount(amount, minorUnitDigits), getCanonicalPayee(payee), accountId].join(
        '\n',
      ),
    buildBankRow(row, fingerprint) {
      const { lineNumber, date, amount, memo } = row;
      const { payee, payeeKey } = getPayeeFields(row.payee || memo);
      return { lineNumber, date, amount, payee, memo, fingerprint, payeeKey };
    },
  };
}
