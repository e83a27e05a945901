import { getRatio } from '../../statistics';
import { isTransactionType } from '../vocabulary/transactionTypeWords';
import { getFillRatio, hasRole, isConstant, type ColumnProfile } from './columnProfiles';
import { hasWord, isPhrase } from './textColumns';

const MAX_HOLDER_COUNT = 3;
const MAX_CODE_LENGTH = 4;
const WORD_SAMPLE_SIZE = 40;
const MAX_INSPECTED_LENGTH = 80;

/** Scores the header name from -3 to 6. `counterparty` is the column that is named as the payee. */
export function scorePayeeHeader(
  column: ColumnProfile,
  counterparty: ColumnProfile | undefined,
): number {
  if (isPartyName(column)) {
    if (hasRole(column, 'payee')) return hasRole(column, 'name') ? 6 : 5.5;
    return !counterparty && getFillRatio(column) > 0.9 ? 4 : 2;
  }
  if (hasRole(column, 'attribute')) return -3;
  if (hasRole(column, 'category') && !hasRole(column, 'memo')) return -1;
  if (hasRole(column, 'identifier')) return hasRole(column, 'description') ? 1 : -3;
  if (hasRole(column, 'name') && !listsHolders(column, counterparty)) return 4.5;
  if (hasRole(column, 'description')) return hasRole(column, 'memo') ? 2.5 : 3.5;
  if (hasRole(column, 'memo')) return 1.75;
  if (hasRole(column, 'reference')) return 1;
  return hasRole(column, 'status', 'direction', 'date') ? -2 : 0.5;
}

/** Scores the values up to 7, for a full column of varied names. */
export function scorePayeeValues(column: ColumnProfile): number {
  if (column.kind !== 'text') return column.kind === 'blank' ? -1.5 : 0;
  const values = sampleValues(column);
  return (
    scoreFill(column) +
    scoreWords(values) +
    scoreVariety(column) -
    2 * getRatio(values, isTransactionType) ** 2
  );
}

/**
 * Returns whether the header names a payee or a payer, and not their account, address or category.
 */
export function isPartyName(column: ColumnProfile): boolean {
  if (!hasRole(column, 'payee', 'payer') || hasRole(column, 'category', 'foreign')) return false;
  return (
    hasRole(column, 'name') || !hasRole(column, 'identifier', 'attribute', 'memo', 'reference')
  );
}

/**
 * Returns whether most values could be names, as codes, references and transaction types cannot.
 */
export function hasMostlyNames(column: ColumnProfile): boolean {
  const isName = (value: string) =>
    value.length > MAX_CODE_LENGTH &&
    hasWord(value) &&
    !isMostlyDigits(value) &&
    !isTransactionType(value);
  return getRatio(sampleValues(column), isName) > 0.5;
}

function sampleValues({ filledValues }: ColumnProfile): string[] {
  return filledValues
    .slice(0, WORD_SAMPLE_SIZE)
    .map((value) => value.slice(0, MAX_INSPECTED_LENGTH));
}

/**
 * A "Name" column lists the account's holders when it repeats a few, or another names the payee.
 */
function listsHolders(
  { distinctCount, filledValues }: ColumnProfile,
  counterparty: ColumnProfile | undefined,
): boolean {
  if (counterparty && (counterparty.kind === 'text' || distinctCount <= 1)) return true;
  return distinctCount <= MAX_HOLDER_COUNT && filledValues.length > 2 * distinctCount;
}

/** Every row has a description, but fees and cash withdrawals have no counterparty. */
function scoreFill(column: ColumnProfile): number {
  const fillRatio = getFillRatio(column);
  const isDescription = hasRole(column, 'description', 'memo', 'reference') && !isPartyName(column);
  if (isDescription) return 3.5 * fillRatio;
  return (fillRatio >= 0.5 ? 3 : 0) + fillRatio / 2;
}

function scoreWords(values: string[]): number {
  return (
    2 * getRatio(values, hasWord) +
    getRatio(values, isPhrase) / 2 -
    getRatio(values, isMostlyDigits)
  );
}

/** Matches a labeled number, such as "Reference: 320123456789". */
function isMostlyDigits(value: string): boolean {
  return 2 * value.replace(/[\d\s:/.-]/g, '').length < value.replaceAll(' ', '').length;
}

/** Two rows can have the same payee by chance. Twenty rows with one name state the account. */
function scoreVariety(column: ColumnProfile): number {
  const { distinctCount, filledValues } = column;
  const penalty = isConstant(column) ? Math.min(3, 0.4 + filledValues.length / 10) : 0;
  return Math.sqrt(distinctCount / filledValues.length) - penalty;
}
