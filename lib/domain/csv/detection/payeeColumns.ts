import { findMaxItem, getRatio } from '../statistics';
import { normalizeWords } from '../vocabulary/termMatcher';
import { isTransactionType } from '../vocabulary/transactionTypeWords';
import { getFillRatio, hasRole, isConstant, type ColumnProfile } from './columnProfiles';
import { hasWord, isPhrase, isProseColumn } from './textColumns';

type PayeeColumns = { payee: ColumnProfile | undefined; payer?: ColumnProfile };

const MAX_HOLDER_COUNT = 3;
const WORD_SAMPLE_SIZE = 40;

/** `columns` excludes the date and money columns. `amounts` are negative for outflows. */
export function findPayeeColumns(
  columns: ColumnProfile[],
  amounts: (number | undefined)[],
): PayeeColumns {
  const payee = findPayeeColumn(columns);
  const payer = payee && findPayerColumn(columns, payee);
  if (!payee || !payer) return { payee };
  if (!hasUserAsPayerOfInflows(payee, payer, amounts)) return { payee, payer };
  if (isConstant(payer)) return { payee };
  // The user is on either side whatever the direction, so neither column names the other party.
  const otherColumns = columns.filter((column) => column !== payee && column !== payer);
  return { payee: findPayeeColumn(otherColumns) ?? payee };
}

function findPayeeColumn(columns: ColumnProfile[]): ColumnProfile | undefined {
  const hasCounterparty = columns.some((column) => hasRole(column, 'payee') && holdsNames(column));
  const nameScores = columns.map((column) => scoreHeaderName(column, hasCounterparty));
  // Of equally named columns, the counterparty usually precedes the longer remittance text.
  const findFirstColumn = (nameScore: number) =>
    columns.find(
      (column, index) =>
        nameScores[index] === nameScore &&
        (column.roles.size > 0 ? !isConstant(column) : isProseColumn(column)),
    );
  return findMaxItem(columns, (column) => {
    const nameScore = nameScores[columns.indexOf(column)];
    return nameScore + scoreValues(column) + (column === findFirstColumn(nameScore) ? 0.7 : 0);
  });
}

function scoreHeaderName(column: ColumnProfile, hasCounterparty: boolean): number {
  if (isPartyName(column)) {
    if (hasRole(column, 'payee')) return hasRole(column, 'name') ? 5.5 : 5;
    return !hasCounterparty && getFillRatio(column) > 0.9 ? 4 : 2;
  }
  if (hasRole(column, 'attribute')) return -3;
  if (hasRole(column, 'category') && !hasRole(column, 'memo')) return -1;
  if (hasRole(column, 'identifier')) return hasRole(column, 'description') ? 1 : -2;
  if (hasRole(column, 'name') && !hasCounterparty && !hasFewNames(column)) return 4.5;
  if (hasRole(column, 'description')) return hasRole(column, 'memo') ? 2.5 : 3.25;
  if (hasRole(column, 'memo')) return 2;
  if (hasRole(column, 'reference')) return 1;
  return hasRole(column, 'status', 'direction', 'date') ? -2 : 0.5;
}

function scoreValues(column: ColumnProfile): number {
  const { filledValues, distinctCount, kind } = column;
  if (kind !== 'text') return kind === 'blank' ? -1 : 0;
  const fillRatio = getFillRatio(column);
  // Fees and cash withdrawals have no counterparty, so a half-filled column is nearly complete.
  const fillScore = (fillRatio >= 0.5 ? 3 : 0) + fillRatio / 2;
  const valueWords = filledValues.slice(0, WORD_SAMPLE_SIZE).map(normalizeWords);
  // Values such as "Reference: 123" differ only in their digits.
  const hasConstantWords = valueWords.length > 1 && new Set(valueWords).size === 1;
  return (
    fillScore +
    2 * getRatio(filledValues, hasWord) +
    getRatio(filledValues, isPhrase) / 2 +
    Math.sqrt(distinctCount / filledValues.length) -
    1.5 * getRatio(valueWords, isTransactionType) ** 2 -
    Number(hasConstantWords) -
    Number(isConstant(column))
  );
}

/** A "Name" column that repeats a few values lists the account's holders. */
function hasFewNames({ distinctCount, filledValues }: ColumnProfile): boolean {
  return distinctCount <= MAX_HOLDER_COUNT && filledValues.length > 2 * distinctCount;
}

function isPartyName(column: ColumnProfile): boolean {
  if (!hasRole(column, 'payee', 'payer') || hasRole(column, 'category')) return false;
  return (
    hasRole(column, 'name') || !hasRole(column, 'identifier', 'attribute', 'memo', 'reference')
  );
}

/** Returns the sender's name when `payee` names only recipients, the user among them. */
function findPayerColumn(
  columns: ColumnProfile[],
  payee: ColumnProfile,
): ColumnProfile | undefined {
  if (!hasRole(payee, 'payee') || hasRole(payee, 'payer')) return undefined;
  return columns.find((column) => hasRole(column, 'payer') && holdsNames(column));
}

/** A column called "Counterparty" or "Sender" can hold account numbers instead. */
function holdsNames(column: ColumnProfile): boolean {
  return isPartyName(column) && (column.kind === 'blank' || column.filledValues.some(hasWord));
}

function hasUserAsPayerOfInflows(
  payee: ColumnProfile,
  payer: ColumnProfile,
  amounts: (number | undefined)[],
): boolean {
  const rows = amounts.map((amount = 0, index) => ({
    amount,
    payeeName: payee.values[index],
    payerName: payer.values[index],
  }));
  const outflows = rows.filter(({ amount, payerName }) => amount < 0 && payerName !== '');
  const userNames = new Set(outflows.map(({ payerName }) => payerName));
  const userRatio = getRatio(
    rows.filter(({ amount }) => amount > 0),
    ({ payeeName, payerName }) => userNames.has(payerName) && !userNames.has(payeeName),
  );
  return userRatio >= 0.5;
}
