import { memoizeByText } from '../memoizeByText';
import { findMaxItem, getRatio } from '../statistics';
import { parseStatus } from '../vocabulary/statusWords';
import { getFillRatio, hasRole, isConstant, type ColumnProfile } from './columnProfiles';

/** Three letters in a row, or one character of a script without spaces. */
const WORD_PATTERN = /(?:^|[^\w])[a-z\u00c0-\u2000]{3,}(?![\w])|[\u2e80-\ufffd]/i;
const PHRASE_PATTERN = /\S\s+\S|[\u2e80-\ufffd]{3}/;
const IBAN_PATTERN = /^[A-Z]{2}\d\d[\dA-Z ]{10,}$/;
const MAX_STATUS_COUNT = 12;

/** `columns` excludes the date and money columns, as it does for the other functions here. */
export function findPayeeColumn(columns: ColumnProfile[]): ColumnProfile | undefined {
  // Without a header, a counterparty's name usually precedes the longer remittance text.
  const firstNameColumn = columns.find((column) => column.roles.size === 0 && isProse(column));
  return findMaxItem(
    columns,
    (column) =>
      scoreHeaderName(column) + scoreValues(column) + (column === firstNameColumn ? 0.6 : 0),
  );
}

function scoreHeaderName(column: ColumnProfile): number {
  const isParty = hasRole(column, 'payee', 'payer');
  const isName = hasRole(column, 'name');
  if (hasRole(column, 'attribute') && !(isParty && isName)) return -3;
  if (hasRole(column, 'category') && !hasRole(column, 'memo')) return -1;
  if (hasRole(column, 'identifier') && !(isParty && isName)) {
    return hasRole(column, 'description') ? 1 : -2;
  }
  if (hasRole(column, 'payee')) return 5;
  if (isName) return 4.5;
  if (hasRole(column, 'description')) return 3.25;
  if (hasRole(column, 'memo', 'payer')) return 2;
  if (hasRole(column, 'reference')) return 1;
  return hasRole(column, 'status', 'direction', 'date') ? -2 : 0.5;
}

function scoreValues(column: ColumnProfile): number {
  const { filledValues, distinctCount } = column;
  if (filledValues.length === 0) return -1;
  const fillRatio = getFillRatio(column);
  // Fees and cash withdrawals have no counterparty, so a half-filled column is nearly complete.
  const fillScore = 3 * Math.min(1, 2 * fillRatio) ** 2 + fillRatio / 2;
  return (
    fillScore +
    2 * getRatio(filledValues, hasWord) +
    getRatio(filledValues, (value) => PHRASE_PATTERN.test(value)) / 2 +
    Math.sqrt(distinctCount / filledValues.length) -
    (isConstant(column) ? 2 : 0) -
    (column.kind === 'text' ? 0 : 2)
  );
}

function isProse(column: ColumnProfile): boolean {
  const isPhrase = (value: string) => hasWord(value) && PHRASE_PATTERN.test(value);
  return !isConstant(column) && getRatio(column.filledValues, isPhrase) >= 0.5;
}

function hasWord(value: string): boolean {
  return WORD_PATTERN.test(value) && !IBAN_PATTERN.test(value);
}

/** Returns the sender's name when `payeeColumn` names only recipients, the user among them. */
export function findPayerColumn(
  columns: ColumnProfile[],
  payeeColumn: ColumnProfile,
): ColumnProfile | undefined {
  if (!hasRole(payeeColumn, 'payee') || hasRole(payeeColumn, 'payer')) return undefined;
  return columns.find(
    (column) =>
      hasRole(column, 'payer') &&
      !hasRole(column, 'identifier', 'attribute') &&
      getRatio(column.filledValues, (value) => !hasWord(value)) < 0.5,
  );
}

export function findMemoColumn(columns: ColumnProfile[]): ColumnProfile | undefined {
  const candidates = columns.filter((column) => {
    if (hasRole(column, 'memo')) return true;
    if (hasRole(column, 'identifier', 'attribute', 'category')) return false;
    if (hasRole(column, 'description')) return true;
    return (column.name === '' || hasRole(column, 'reference')) && isProse(column);
  });
  return findMaxItem(
    candidates,
    (column) => getFillRatio(column) + (hasRole(column, 'memo') ? 0.75 : 0),
  );
}

export function findStatusColumn(columns: ColumnProfile[]): ColumnProfile | undefined {
  return columns.find((column) => {
    if (column.distinctCount > MAX_STATUS_COUNT) return false;
    const statusRatio = getRatio(column.filledValues.map(memoizeByText(parseStatus)), Boolean);
    // "OK" in a merchant's state column is Oklahoma.
    const isNamed = hasRole(column, 'status') && !hasRole(column, 'attribute');
    return isNamed || (statusRatio > 0.5 && !hasRole(column, 'memo', 'description'));
  });
}
