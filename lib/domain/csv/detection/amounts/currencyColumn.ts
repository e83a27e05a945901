import { findMaxItem, getRatio } from '../../../statistics';
import { findCurrencyCode, isCurrencyCode, namesOtherCurrency } from '../../values/currencyText';
import { hasRole, type ColumnProfile } from '../columnProfiles';

/** Returns the column that states the currency of `amountColumns`, which can be one of them. */
export function findCurrencyColumn(
  columns: ColumnProfile[],
  amountColumns: ColumnProfile[],
  currencyCode: string,
): ColumnProfile | undefined {
  const isForeign = (value: string) => namesOtherCurrency(value, currencyCode);
  const [amountColumn] = amountColumns;
  if (amountColumns.length === 1 && amountColumn.filledValues.some(isForeign)) return amountColumn;
  if (findCurrencyCode(amountColumn.name)) return undefined;

  const currencyColumns = columns.filter(isCurrencyColumn);
  const candidate = findMaxItem(
    currencyColumns.filter(
      (column) => getRatio(column.values, Boolean) > 0.9 && !hasRole(column, 'foreign', 'fee'),
    ),
    (column) => Number(hasRole(column, 'billed')) / 1000 - getRatio(column.filledValues, isForeign),
  );
  if (currencyColumns.length > 1) {
    // The debit and the credit can each have a currency column, so that neither is full.
    return candidate ?? findForeignLabelColumn(columns, amountColumns, currencyCode);
  }
  if (!candidate) return undefined;

  // Beside a second amount, a lone currency column describes the purchase and not the account.
  const foreignRowIndex = candidate.values.findIndex(isForeign);
  const hasPurchaseAmount = columns.some(
    (column) => !amountColumns.includes(column) && isPurchaseAmount(column, foreignRowIndex),
  );
  const isConverted = hasRole(amountColumn, 'billed') && !hasRole(candidate, 'billed');
  return isConverted || (hasPurchaseAmount && !hasRole(amountColumn, 'net'))
    ? undefined
    : candidate;
}

/** Returns a column that labels some of `amountColumns`' values with another currency. */
export function findForeignLabelColumn(
  columns: ColumnProfile[],
  amountColumns: ColumnProfile[],
  currencyCode: string,
): ColumnProfile | undefined {
  return columns.find((column) => {
    // A currency follows its number, unless there is no number before it.
    const labeledColumn = columns.find(
      ({ index, kind }) => kind === 'number' && Math.abs(index - column.index) === 1,
    );
    if (!labeledColumn || !amountColumns.includes(labeledColumn)) return false;
    return (
      isCurrencyColumn(column) &&
      column.filledValues.length >= labeledColumn.filledValues.length &&
      column.filledValues.some((value) => namesOtherCurrency(value, currencyCode))
    );
  });
}

/**
 * Returns whether some amounts are labeled with another currency, which `currencyColumn` does not
 * report.
 */
export function hasIgnoredCurrency(
  columns: ColumnProfile[],
  amountColumns: ColumnProfile[],
  currencyColumn: ColumnProfile | undefined,
  currencyCode: string,
): boolean {
  const labelColumn = findForeignLabelColumn(columns, amountColumns, currencyCode);
  if (!labelColumn || labelColumn === currencyColumn || hasRole(labelColumn, 'foreign'))
    return false;
  return !amountColumns.some(
    (column) => hasRole(column, 'billed') || findCurrencyCode(column.name),
  );
}

export function isCurrencyColumn(column: ColumnProfile): boolean {
  return (
    column.kind === 'text' &&
    !hasRole(column, 'description', 'payee') &&
    getRatio(column.filledValues, isCurrencyCode) > 0.9
  );
}

function isPurchaseAmount(column: ColumnProfile, foreignRowIndex: number): boolean {
  if (hasRole(column, 'foreign')) return column.kind === 'number' || column.kind === 'blank';
  if (hasRole(column, 'balance', 'fee')) return false;
  return hasRole(column, 'amount') && Boolean(column.numbers[foreignRowIndex]);
}
