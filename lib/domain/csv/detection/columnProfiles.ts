import type { ChunkedTask } from '../../chunkedTask';
import { findMode } from '../../statistics';
import { getField, sampleRecords, type CsvFile } from '../csvFile';
import { isDataRecord, toTypedRecord, type TypedRecord } from '../parsing/typedRecords';
import { parseNumeral, splitAmountText, type AmountText } from '../values/amountText';
import type { FieldKind } from '../values/fieldKind';
import { findHeaderRoles, type HeaderRole } from '../vocabulary/headerRoles';
import { isBalanceLabel } from '../vocabulary/summaryWords';
import { estimateDecimalSeparator } from './amounts/decimalSeparator';

/** One column of the sampled transactions. `values` and `numbers` have one item per transaction. */
export type ColumnProfile = {
  index: number;
  name: string;
  roles: Set<HeaderRole>;
  kind: FieldKind;
  values: string[];
  filledValues: string[];
  distinctCount: number;
  /** The values that are amounts. Empty unless `kind` is "number". */
  amountTexts: AmountText[];
  /** Signed as written, in thousandths, so that columns compare exactly in any currency. */
  numbers: (number | undefined)[];
};

const CHUNK_RECORD_COUNT = 20;
const NUMBER_FRACTION_DIGITS = 3;

export function* profileColumns(file: CsvFile): ChunkedTask<ColumnProfile[]> {
  const sample: TypedRecord[] = [];
  for (const [index, record] of sampleRecords(file).entries()) {
    if (!record.fields.some(isBalanceLabel)) sample.push(toTypedRecord(record));
    if (index % CHUNK_RECORD_COUNT === 0) yield 0;
  }
  const datedSample = sample.filter(isDataRecord);

  const columns: ColumnProfile[] = [];
  for (let index = 0; index < file.columnCount; index += 1) {
    const name = file.header?.[index] ?? '';
    columns.push(profileColumn(datedSample.length > 0 ? datedSample : sample, index, name));
    yield 0;
  }
  return columns;
}

function profileColumn(sample: TypedRecord[], index: number, name: string): ColumnProfile {
  const values = sample.map((record) => getField(record, index));
  const kinds = sample.map((record) => record.kinds[index] ?? 'blank');
  const filledValues = values.filter((_, rowIndex) => kinds[rowIndex] !== 'blank');
  const kind = findMode(kinds.filter((valueKind) => valueKind !== 'blank')) ?? 'blank';
  const rowAmountTexts = values.map((value) =>
    kind === 'number' ? splitAmountText(value) : undefined,
  );
  return {
    index,
    name,
    roles: findHeaderRoles(name),
    kind,
    values,
    filledValues,
    distinctCount: new Set(filledValues).size,
    amountTexts: rowAmountTexts.filter((amountText) => amountText !== undefined),
    numbers: toNumbers(rowAmountTexts),
  };
}

function toNumbers(amountTexts: (AmountText | undefined)[]): (number | undefined)[] {
  const numerals = amountTexts.flatMap((amountText) => amountText?.numeral ?? []);
  const separator = estimateDecimalSeparator(numerals);
  return amountTexts.map((amountText) => {
    if (!amountText) return undefined;
    const { numeral, sign, direction } = amountText;
    const magnitude = parseNumeral(numeral, separator, NUMBER_FRACTION_DIGITS);
    const isNegative = direction ? direction === 'outflow' : sign === '-';
    return magnitude && isNegative ? -magnitude : magnitude;
  });
}

export function hasRole(column: ColumnProfile, ...roles: HeaderRole[]): boolean {
  return roles.some((role) => column.roles.has(role));
}

export function getFillRatio({ values, filledValues }: ColumnProfile): number {
  return values.length === 0 ? 0 : filledValues.length / values.length;
}

/** Returns whether several transactions have a value, and all the same one. */
export function isConstant({ filledValues, distinctCount }: ColumnProfile): boolean {
  return filledValues.length > 1 && distinctCount === 1;
}
