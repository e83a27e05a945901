import { joinAmountDigits, type MinorUnits } from '../../money/money';
import type { DecimalSeparator } from '../../money/typedAmount';
import { parseDirection, type Direction } from '../vocabulary/directionWords';
import { isCurrencyWord } from './currencyText';
import { normalizeNumberText } from './numberText';

/** An amount's parts, before the decimal separator is known. */
export type AmountText = {
  /** Digits with their group and decimal separators. */
  numeral: string;
  sign: '+' | '-' | undefined;
  /** The meaning of a marker such as CR or DR. */
  direction: Direction | undefined;
};

const MAX_AMOUNT_LENGTH = 48;
const PLAIN_AMOUNT_PATTERN = /^-?\d+(?:[.,]\d+)*$/;
const AMOUNT_PATTERN = /^(\D*)(\d+(?:[.,'’\s]\d+)*)(\D*)$/;
const MARKER_PATTERN = /^(?:cr|dr|db|c|d|h|s|af|bij|credit|debit)$/i;
/** U+FFFD is a currency symbol in the wrong encoding, which is a separate ambiguity. */
const CURRENCY_SYMBOL_PATTERN =
  /(?:\b[A-Z]{1,2})?[$¥](?: ?(?:US|CA)\b)?|[¢-¥฿֏\u20a0-\u20bf\ufffd\\]|S\//g;
const AFFIX_WORD_PATTERN = /[^\s+\-().'*]+/g;
/** Some exporters negate a value by prefixing a minus sign, whatever its own sign. */
const DOUBLE_MINUS_PATTERN = /^--/;
/** The dash in "12,-" stands for zero cents. */
const ZERO_CENTS_PATTERN = /^[.,:/]-+/;
/** The separator in "$.50", but not the period in "Rs.50". */
const LEADING_SEPARATOR_PATTERN = /(?:^|[\s+\-($£€])([.,])$/;
/** The parentheses in "12.50 (EUR)" are not a sign. */
const PARENTHESIZED_WORD_PATTERN = /\(([^+\-)]+)\)/;
const BLANK_AMOUNT_PATTERN = /^(?:[\s$£€\-–—/]*|n\/a|null)$/i;

const SIGNS = new Map<string, AmountText['sign']>([
  ['', undefined],
  ['+', '+'],
  ['-', '-'],
  ['()', '-'],
  ['(-)', '-'],
  ['(+)', '+'],
]);

const NUMERAL_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:[,'’\s]\d{2,3})*[,'’\s]\d{3})(?:\.(\d+))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.'’\s]\d{3})+)(?:,(\d+))?$/,
};

/** Returns whether a debit, credit or fee field is empty or a placeholder such as "N/A". */
export function isBlankAmount(text: string): boolean {
  return text === '' || BLANK_AMOUNT_PATTERN.test(text);
}

/** Returns undefined unless `text` is one number with at most a sign, a currency and a marker. */
export function splitAmountText(text: string): AmountText | undefined {
  if (text.length > MAX_AMOUNT_LENGTH) return undefined;
  if (!PLAIN_AMOUNT_PATTERN.test(text)) return splitDecoratedAmount(text);
  return text.startsWith('-')
    ? { numeral: text.slice(1), sign: '-', direction: undefined }
    : { numeral: text, sign: undefined, direction: undefined };
}

function splitDecoratedAmount(text: string): AmountText | undefined {
  const match = AMOUNT_PATTERN.exec(normalizeNumberText(text).replace(DOUBLE_MINUS_PATTERN, '+'));
  if (!match) return undefined;
  const [, prefix, digits, suffix] = match;
  const leadingSeparator = LEADING_SEPARATOR_PATTERN.exec(prefix)?.[1] ?? '';
  const affixes = [
    prefix.slice(0, prefix.length - leadingSeparator.length),
    suffix.replace(ZERO_CENTS_PATTERN, '').replace(PARENTHESIZED_WORD_PATTERN, ' $1'),
  ].join(' ');

  const signs = affixes.replace(/[^+\-()]/g, '');
  if (!SIGNS.has(signs)) return undefined;

  const words = affixes.replace(CURRENCY_SYMBOL_PATTERN, ' ').match(AFFIX_WORD_PATTERN) ?? [];
  const markers = words.filter((word) => MARKER_PATTERN.test(word));
  const hasOtherWord = words.some((word) => !markers.includes(word) && !isCurrencyWord(word));
  if (hasOtherWord || markers.length > 1) return undefined;

  return {
    numeral: leadingSeparator + digits,
    sign: SIGNS.get(signs),
    direction: markers.length > 0 ? parseDirection(markers[0]) : undefined,
  };
}

/** Returns the unsigned value of `numeral`, or undefined when it is malformed or out of range. */
export function parseNumeral(
  numeral: string,
  decimalSeparator: DecimalSeparator,
  minorUnitDigits: number,
): MinorUnits | undefined {
  const match = NUMERAL_PATTERNS[decimalSeparator].exec(numeral);
  if (!match) return undefined;
  const [, integerPart, fraction = ''] = match;
  // A spreadsheet writes 45.5 as 45.4999999999 or 45.5000000001.
  const excessDigits = fraction.slice(minorUnitDigits);
  const roundsUp = excessDigits.startsWith('99999');
  const isFloatError = roundsUp || excessDigits.startsWith('00000');
  const result = joinAmountDigits(
    integerPart.replace(/\D/g, ''),
    isFloatError ? fraction.slice(0, minorUnitDigits) : fraction,
    minorUnitDigits,
  );
  return 'amount' in result ? result.amount + Number(roundsUp) : undefined;
}

/** Returns whether the separators of `numeral` are in valid positions for `decimalSeparator`. */
export function isWellFormedNumeral(numeral: string, decimalSeparator: DecimalSeparator): boolean {
  return NUMERAL_PATTERNS[decimalSeparator].test(numeral);
}
