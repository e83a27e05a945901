import { groupItems } from '../../collections';
import { findMaxItem, getRatio } from '../../statistics';
import { getFillRatio, hasRole, isConstant, type ColumnProfile } from './columnProfiles';
import { hasMostlyNames, isPartyName, scorePayeeHeader, scorePayeeValues } from './payeeEvidence';
import { hasWord } from './textColumns';

type PayeeColumns = { payee: ColumnProfile | undefined; payer?: ColumnProfile };

const FIRST_COLUMN_SCORE = 0.7;
const MIN_NAME_FILL_RATIO = 0.8;

/** `columns` excludes the date and money columns. `amounts` are negative for outflows. */
export function findPayeeColumns(
  columns: ColumnProfile[],
  amounts: (number | undefined)[],
): PayeeColumns {
  const payee = findPayeeColumn(columns);
  if (!payee) return { payee };
  const payer = findPayerColumn(columns, payee);
  const names = amounts.map((amount = 0, index) => {
    const payerName = amount > 0 ? payer?.values[index] : undefined;
    return payerName || payee.values[index];
  });
  const description = findCompleteDescription(columns, names);
  if (description) return { payee: description };
  if (!payer) return { payee };
  if (!hasUserAsPayerOfInflows(payee, payer, amounts)) return { payee, payer };
  if (isConstant(payer)) return { payee };
  // The user is on either side whatever the direction, so neither column names the other party.
  const otherColumns = columns.filter((column) => column !== payee && column !== payer);
  return { payee: findPayeeColumn(otherColumns) ?? payee };
}

function findPayeeColumn(columns: ColumnProfile[]): ColumnProfile | undefined {
  const counterparty = findMaxItem(
    columns.filter((column) => hasRole(column, 'payee') && containsNames(column)),
    getFillRatio,
  );
  const scoreHeader = (column: ColumnProfile) => scorePayeeHeader(column, counterparty);
  // Of equally named columns, the counterparty usually precedes the longer remittance text.
  const firstColumns = [...groupItems(columns, scoreHeader).values()].map((group) =>
    group.find(canBeFirstColumn),
  );
  return findMaxItem(columns, (column) => {
    const positionScore = firstColumns.includes(column) ? FIRST_COLUMN_SCORE : 0;
    return scoreHeader(column) + scorePayeeValues(column) + positionScore;
  });
}

/** The holder's name and a row's codes also come early, so their position is no evidence. */
function canBeFirstColumn(column: ColumnProfile): boolean {
  if (hasRole(column, 'description')) return true;
  if (isConstant(column)) return false;
  return column.roles.size > 0 || hasMostlyNames(column);
}

/** When many rows have no name, returns a description that fills them and contains the others. */
function findCompleteDescription(
  columns: ColumnProfile[],
  names: string[],
): ColumnProfile | undefined {
  if (!names.some(Boolean) || getRatio(names, Boolean) > MIN_NAME_FILL_RATIO) return undefined;
  return columns.find(
    (column) =>
      hasRole(column, 'description') &&
      getFillRatio(column) === 1 &&
      names.every((name, index) => column.values[index].toLowerCase().includes(name.toLowerCase())),
  );
}

/** Returns the sender's name when `payee` names only recipients, the user among them. */
function findPayerColumn(
  columns: ColumnProfile[],
  payee: ColumnProfile,
): ColumnProfile | undefined {
  if (!hasRole(payee, 'payee') || hasRole(payee, 'payer')) return undefined;
  return columns.find((column) => hasRole(column, 'payer') && containsNames(column));
}

/** A column called "Counterparty" or "Sender" can hold account numbers instead. */
function containsNames(column: ColumnProfile): boolean {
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
