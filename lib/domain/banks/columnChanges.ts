import type { CsvMapping } from '../csv/csvMapping';

export type ColumnField = Extract<keyof CsvMapping, `${string}Col`>;

/** Returns the change of one column together with the changes that follow from it. */
export function buildColumnChanges(
  field: ColumnField,
  columnIndex: number | null,
): Partial<CsvMapping> {
  if (field === 'directionCol') return { directionCol: columnIndex, inflowLabel: null };
  if (field !== 'amountCol') return { [field]: columnIndex };
  if (columnIndex === null) return { amountCol: null, directionCol: null, inflowLabel: null };
  return { amountCol: columnIndex, debitCol: null, creditCol: null };
}
