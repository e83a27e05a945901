import { getRatio } from '../../../statistics';
import { findCurrencyCode } from '../../values/currencyText';
import { isDateInAnyOrder } from '../../values/dateText';
import { normalizeNumberText } from '../../values/numberText';
import { hasRole, isConstant, type ColumnProfile } from '../columnProfiles';

/** One way to read the amounts: a single column, or a debit and a credit column in that order. */
export type AmountCandidate = {
  columns: [ColumnProfile] | [ColumnProfile, ColumnProfile];
  /** One item per sampled transaction, in the unit of `ColumnProfile.numbers`. */
  amounts: (number | undefined)[];
  isNamedByHeader: boolean;
  score: number;
};

const CENTS_PATTERN = /[.,]\d\d?$/;
/** Zero-padded or very long digits without a separator. */
const REFERENCE_PATTERN = /^(?:0\d+|\d{9,})$/;
const DIGITS_PATTERN = /^\d+$/;
const MAX_PAIR_DISTANCE = 2;

/** Scores each candidate: about 4 points for its name, 4 for filling every row, 3 for its shape. */
export function listAmountCandidates(
  columns: ColumnProfile[],
  currencyCode: string,
): AmountCandidate[] {
  const moneyColumns = columns.filter(({ kind }) => kind === 'number' || kind === 'blank');
  const hasFeeColumn = moneyColumns.some((column) => hasRole(column, 'fee'));
  const singles = moneyColumns.map((column) =>
    createSingleCandidate(column, currencyCode, hasFeeColumn),
  );
  const pairs = moneyColumns.flatMap((debit) =>
    moneyColumns
      .filter((credit) => isNamedPair(debit, credit) || isUnnamedPair(debit, credit))
      .map((credit) => createPairCandidate(debit, credit, currencyCode)),
  );
  const distinctSingles = singles.filter(
    (single) => !pairs.some((pair) => isUnsignedCopy(single, pair)),
  );
  return [...distinctSingles, ...pairs].filter((candidate) =>
    candidate.columns.some(({ kind }) => kind === 'number'),
  );
}

/** Returns whether `single` repeats the amounts of a named `pair`, but not their direction. */
function isUnsignedCopy(single: AmountCandidate, pair: AmountCandidate): boolean {
  return (
    pair.isNamedByHeader &&
    single.amounts.every((amount = 0, index) => amount === Math.abs(pair.amounts[index] ?? 0))
  );
}

function createSingleCandidate(
  column: ColumnProfile,
  currencyCode: string,
  hasFeeColumn: boolean,
): AmountCandidate {
  const isNamedByHeader = hasRole(column, 'amount', 'debit', 'credit');
  const nameScore = getHeaderSide(column) ? 2.5 : 4;
  const score =
    (isNamedByHeader ? nameScore : 0) +
    scoreQualifiers(column, currencyCode) +
    scoreNetAmount(column, hasFeeColumn) +
    scoreCoverage(column.numbers) +
    scoreValueFormat(column.filledValues) +
    scoreSigns(column) -
    (isConstant(column) ? 1 : 0);
  return { columns: [column], amounts: column.numbers, isNamedByHeader, score };
}

function createPairCandidate(
  debit: ColumnProfile,
  credit: ColumnProfile,
  currencyCode: string,
): AmountCandidate {
  const amounts = debit.numbers.map(
    (debitNumber, index) => Math.abs(credit.numbers[index] ?? 0) - Math.abs(debitNumber ?? 0),
  );
  const isNamedByHeader = isNamedPair(debit, credit);
  const nonZeroValues = [debit, credit].flatMap((column) =>
    column.values.filter((_, index) => column.numbers[index]),
  );
  const score =
    (isNamedByHeader ? 4.8 : 1) +
    Math.min(scoreQualifiers(debit, currencyCode), scoreQualifiers(credit, currencyCode)) +
    scoreCoverage(amounts) +
    scoreValueFormat(nonZeroValues) -
    4 * getOverlapRatio(debit, credit) -
    Math.abs(debit.index - credit.index) / 100;
  return { columns: [debit, credit], amounts, isNamedByHeader, score };
}

/** Returns the one side of the account that the column's name refers to. */
export function getHeaderSide(column: ColumnProfile): 'debit' | 'credit' | undefined {
  if (hasRole(column, 'debit') === hasRole(column, 'credit')) return undefined;
  return hasRole(column, 'debit') ? 'debit' : 'credit';
}

function isNamedPair(debit: ColumnProfile, credit: ColumnProfile): boolean {
  const isDebitNamed = getHeaderSide(debit) === 'debit';
  const isCreditNamed = getHeaderSide(credit) === 'credit';
  if (isDebitNamed && isCreditNamed) return true;
  // "Payments" is the debit beside "Deposits", and the credit beside "Purchases".
  const isOneNamed =
    (isDebitNamed && !getHeaderSide(credit)) || (isCreditNamed && !getHeaderSide(debit));
  return isOneNamed && areComplementary(debit, credit);
}

function isUnnamedPair(first: ColumnProfile, second: ColumnProfile): boolean {
  if (first.index >= second.index || getHeaderSide(first) || getHeaderSide(second)) return false;
  return areComplementary(first, second);
}

/** Returns whether two nearby columns both have amounts, but never in the same row. */
function areComplementary(first: ColumnProfile, second: ColumnProfile): boolean {
  return (
    Math.abs(first.index - second.index) <= MAX_PAIR_DISTANCE &&
    first.numbers.some(Boolean) &&
    second.numbers.some(Boolean) &&
    getOverlapRatio(first, second) === 0
  );
}

function getOverlapRatio(first: ColumnProfile, second: ColumnProfile): number {
  return getRatio(first.numbers, (number, index) => Boolean(number && second.numbers[index]));
}

/** Scores the header words that distinguish the account's amount from other figures. */
function scoreQualifiers(column: ColumnProfile, currencyCode: string): number {
  if (hasRole(column, 'balance')) return -7;
  if (hasRole(column, 'fee', 'otherFigure')) return -4;
  const isMoney = hasRole(column, 'amount', 'debit', 'credit');
  if (!isMoney && hasRole(column, 'identifier', 'reference', 'date', 'attribute')) return -4;
  if (hasRole(column, 'date') && getRatio(column.filledValues, isDateInAnyOrder) === 1) return -6;
  const namedCode = findCurrencyCode(column.name);
  if (namedCode) return namedCode === currencyCode ? 1.5 : -1;
  if (hasRole(column, 'billed')) return 1.5;
  return hasRole(column, 'foreign') ? -2 : 0;
}

/** Without a fee column, "Total" can be a balance and "Net" an amount before tax. */
function scoreNetAmount(column: ColumnProfile, hasFeeColumn: boolean): number {
  return hasFeeColumn && hasRole(column, 'net') && !hasRole(column, 'foreign') ? 1.5 : 0;
}

/** A column of only negative numbers can also be an overdrawn balance. */
function scoreSigns({ numbers }: ColumnProfile): number {
  if (!numbers.some((number = 0) => number < 0)) return 0;
  return numbers.some((number = 0) => number > 0) ? 1 : 0.7;
}

function scoreCoverage(amounts: (number | undefined)[]): number {
  return 4 * getRatio(amounts, Boolean);
}

function scoreValueFormat(values: string[]): number {
  const hasCents = values.some((value) => CENTS_PATTERN.test(value.replace(/\D+$/, '')));
  const hasPunctuation = values.some((value) => !DIGITS_PATTERN.test(normalizeNumberText(value)));
  const referenceRatio = getRatio(values, (value) => REFERENCE_PATTERN.test(value));
  return Number(hasCents) + Number(hasPunctuation) - 2 * referenceRatio;
}
