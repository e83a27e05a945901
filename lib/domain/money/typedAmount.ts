import { getMinorUnitDigits } from './currencies';
import {
  joinAmountDigits,
  negateAmount,
  toDecimalText,
  type AmountResult,
  type MinorUnits,
} from './money';

export type DecimalSeparator = '.' | ',';

/** How the user writes amounts: the currency's precision and the device's decimal separator. */
export type AmountNotation = { minorUnitDigits: number; decimalSeparator: DecimalSeparator };

export const OTHER_SEPARATORS = { '.': ',', ',': '.' } as const;

const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  ',': /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};

export function getAmountNotation(
  currency: string,
  decimalSeparator: DecimalSeparator,
): AmountNotation {
  return { minorUnitDigits: getMinorUnitDigits(currency), decimalSeparator };
}

/**
 * Parses the text of an amount field. Both "." and "," work as the decimal key. "1,234" is digit
 * grouping only where the device groups that way and the currency has fewer than 3 decimals.
 */
export function parseTypedAmount(text: string, amountNotation: AmountNotation): AmountResult {
  const { minorUnitDigits, decimalSeparator } = amountNotation;
  const compactText = text.normalize('NFKC').replace(/[\s'’]/g, '');
  const unsignedText = compactText.replace(/^[-−+]/, '');
  const groupedMatch = GROUPED_PATTERNS[decimalSeparator].exec(unsignedText);
  const ungroupedMatch = UNGROUPED_PATTERN.exec(unsignedText);
  const match =
    minorUnitDigits < 3 ? (groupedMatch ?? ungroupedMatch) : (ungroupedMatch ?? groupedMatch);
  if (!match || !/\d/.test(unsignedText)) return { error: 'invalid' };

  const fractionDigits = match[2] ?? '';
  // Rejects "1.000" in a 2-digit currency, which could mean one or one thousand.
  if (fractionDigits.length > Math.max(minorUnitDigits, 2)) return { error: 'tooManyDecimals' };
  const result = joinAmountDigits(match[1].replace(/\D/g, ''), fractionDigits, minorUnitDigits);
  if ('error' in result) return result;
  return { amount: /^[-−]/.test(compactText) ? negateAmount(result.amount) : result.amount };
}

/** Returns the text that an amount field starts with when it edits `amount`. */
export function toTypedAmount(amount: MinorUnits, amountNotation: AmountNotation): string {
  const { minorUnitDigits, decimalSeparator } = amountNotation;
  return toDecimalText(amount, minorUnitDigits).replace('.', decimalSeparator);
}

/**
 * Returns the unsigned keypad text after an edit to `nextText`, or `currentText` when the edit
 * adds a second separator, a surplus decimal or another character.
 */
export function applyKeypadEdit(
  currentText: string,
  nextText: string,
  { minorUnitDigits, decimalSeparator }: AmountNotation,
): string {
  // 13 integer digits exceed MAX_AMOUNT in every currency, so the form can report the limit.
  const match = /^(\d{0,13})(?:([.,])(\d*))?$/.exec(nextText);
  if (!match) return currentText;
  const [, integerDigits, separator, fractionDigits] = match;
  const trimmedDigits = integerDigits.replace(/^0+(?=\d)/, '');
  if (!separator) return trimmedDigits;
  if (minorUnitDigits === 0 || fractionDigits.length > minorUnitDigits) return currentText;
  return `${trimmedDigits || '0'}${decimalSeparator}${fractionDigits}`;
}
