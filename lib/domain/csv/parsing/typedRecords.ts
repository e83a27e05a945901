import { countItems, findMode } from '../../statistics';
import type { CsvRecord } from '../csvFile';
import { getFieldKind, hasDateAndNumber, type FieldKind } from '../values/fieldKind';

export type TypedRecord = CsvRecord & { kinds: FieldKind[] };

export function toTypedRecord(record: CsvRecord): TypedRecord {
  return { ...record, kinds: record.fields.map(getFieldKind) };
}

/** Returns the usual kind of each column's values. */
export function listColumnKinds(body: TypedRecord[], headerLength: number): FieldKind[] {
  const records = body.some(isDataRecord) ? body.filter(isDataRecord) : body;
  const fieldCounts = records
    .map(({ fields }) => fields.length)
    .sort((left, right) => left - right);
  const columnCount = fieldCounts.includes(headerLength)
    ? headerLength
    : Math.max(headerLength, findMode(fieldCounts) ?? 0);
  const regularRecords = records.filter(({ fields }) => fields.length <= columnCount);
  return Array.from({ length: columnCount }, (_, index) => {
    const kinds = regularRecords.map((record) => record.kinds[index] ?? 'blank');
    return findMode(kinds.filter((kind) => kind !== 'blank')) ?? 'blank';
  });
}

export function getUsualFilledCount(records: TypedRecord[]): number {
  return findMode(records.filter(isDataRecord).map(countFilledFields)) ?? 0;
}

export function countFilledFields({ kinds }: TypedRecord): number {
  return countItems(kinds, (kind) => kind !== 'blank');
}

export function isDataRecord({ kinds }: TypedRecord): boolean {
  return hasDateAndNumber(kinds);
}

export function isTextRecord({ kinds }: TypedRecord): boolean {
  return !kinds.includes('date') && !kinds.includes('number');
}

export function countMismatches(kinds: FieldKind[], columnKinds: FieldKind[]): number {
  return countItems(kinds, (kind, index) => kind !== 'blank' && kind !== columnKinds[index]);
}
