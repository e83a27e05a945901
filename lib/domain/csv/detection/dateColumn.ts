import { findMaxItem, getRatio } from '../../statistics';
import { isDateInAnyOrder } from '../values/dateText';
import { parseStatus } from '../vocabulary/statusWords';
import { hasRole, isConstant, type ColumnProfile } from './columnProfiles';

const DIGITS_PATTERN = /^\d+$/;

export function findDateColumn(columns: ColumnProfile[]): ColumnProfile | undefined {
  const candidates = columns.filter(
    (column) =>
      column.kind === 'date' ||
      hasRole(column, 'date') ||
      isDateInAnyOrder(column.filledValues[0] ?? ''),
  );
  return findMaxItem(candidates, (column) => scoreValues(column) + scoreHeaderName(column));
}

function scoreValues(column: ColumnProfile): number {
  const dateRatio = getRatio(
    column.values,
    (value) => isDateInAnyOrder(value) || parseStatus(value) === 'pending',
  );
  // A reference number can read as a compact date, and a statement date is the same in every row.
  const isCompact = column.filledValues.every((value) => DIGITS_PATTERN.test(value));
  return 8 * dateRatio - (isCompact ? 1.5 : 0) - (isConstant(column) ? 0.25 : 0);
}

function scoreHeaderName(column: ColumnProfile): number {
  if (hasRole(column, 'periodDate')) return 0;
  if (hasRole(column, 'valueDate')) return 1.5;
  return hasRole(column, 'date') ? 2 : 0;
}
