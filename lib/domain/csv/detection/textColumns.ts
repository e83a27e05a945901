import { memoizeByText } from '../../memoizeByText';
import { findMaxItem, getRatio } from '../../statistics';
import { parseStatus, parseStatusField } from '../vocabulary/statusWords';
import { getFillRatio, hasRole, isConstant, type ColumnProfile } from './columnProfiles';

/**
 * Three letters with at most a short number after them, or one character of a script without
 * spaces.
 */
const WORD_PATTERN = /(?:^|\W)[a-z\u00c0-\u1fff]{3,}\d{0,3}(?!\w)|[\u2e80-\ufffd]/i;
const PHRASE_PATTERN = /\S\s+\S|[\u2e80-\ufffd]{3}/;
const IBAN_PATTERN = /^[A-Z]{2}\d\d[\dA-Z ]{10,}$/;
const MAX_INSPECTED_LENGTH = 80;
const MAX_STATUS_COUNT = 12;

/** Returns whether `value` contains a word, as a code or an account number does not. */
export function hasWord(value: string): boolean {
  const text = value.slice(0, MAX_INSPECTED_LENGTH);
  return WORD_PATTERN.test(text) && !IBAN_PATTERN.test(text);
}

export function isPhrase(value: string): boolean {
  return hasWord(value) && PHRASE_PATTERN.test(value.slice(0, MAX_INSPECTED_LENGTH));
}

function isProseColumn(column: ColumnProfile): boolean {
  return (
    column.kind === 'text' && !isConstant(column) && getRatio(column.filledValues, isPhrase) >= 0.5
  );
}

export function findMemoColumn(columns: ColumnProfile[]): ColumnProfile | undefined {
  const candidates = columns.filter((column) => {
    if (hasRole(column, 'memo')) return true;
    if (hasRole(column, 'identifier', 'attribute', 'category')) return false;
    if (hasRole(column, 'description')) return true;
    return (column.name === '' || hasRole(column, 'reference')) && isProseColumn(column);
  });
  return findMaxItem(
    candidates,
    (column) => Math.min(1, 2 * getFillRatio(column)) + (hasRole(column, 'memo') ? 0.75 : 0),
  );
}

export function findStatusColumn(columns: ColumnProfile[]): ColumnProfile | undefined {
  const candidates = columns.filter((column) => {
    if (column.distinctCount > MAX_STATUS_COUNT || hasRole(column, 'attribute')) return false;
    if (hasRole(column, 'status') || isUnpostedFlagColumn(column)) return true;
    return getStatusRatio(column) > 0.5 && !hasRole(column, 'memo', 'description');
  });
  return findMaxItem(candidates, getStatusRatio);
}

/** Some files write "Pending" instead of the date on which a row will be booked. */
export function findPendingDateColumn(columns: ColumnProfile[]): ColumnProfile | undefined {
  return columns.find(
    (column) => hasRole(column, 'date', 'valueDate') && getStatusRatio(column) > 0,
  );
}

function isUnpostedFlagColumn(column: ColumnProfile): boolean {
  const status = parseStatus(column.name);
  return (status === 'pending' || status === 'declined') && getStatusRatio(column) > 0;
}

function getStatusRatio(column: ColumnProfile): number {
  const readStatus = memoizeByText((text) => parseStatusField(text, column.name));
  return getRatio(column.filledValues.map(readStatus), Boolean);
}
