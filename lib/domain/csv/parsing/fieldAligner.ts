import { countItems } from '../../statistics';
import { getFieldKind } from '../values/fieldKind';
import { joinSplitFields } from './joinSplitFields';
import type { TableLayout } from './locateTable';
import { trimField } from './scanRecords';

const MIN_SHARED_NAME_COUNT = 2;

/**
 * Returns a function that takes each record's raw fields in file order, and returns them trimmed
 * and in the columns of `layout`. A later header returns no fields, and sets the column order of
 * the records below it.
 */
export function createFieldAligner(layout: TableLayout): (rawFields: string[]) => string[] {
  const header = layout.header ?? [];
  const names = new Set(header.filter(Boolean));
  const isHeaderName = (field: string) => names.has(field);
  const minSharedCount = Math.max(MIN_SHARED_NAME_COUNT, names.size / 2);
  let sourceIndexes: number[] | undefined;

  function isHeader(fields: string[]): boolean {
    return (
      countItems(fields, isHeaderName) >= minSharedCount &&
      !fields.some((field) => getFieldKind(field) === 'number')
    );
  }

  function findSourceIndexes(otherHeader: string[]): number[] | undefined {
    const indexes = header.map((name, index) => {
      if (otherHeader[index] === name) return index;
      if (otherHeader.includes(name)) return otherHeader.indexOf(name);
      // A column with a new name in the same position is the same column.
      return isHeaderName(otherHeader[index]) ? -1 : index;
    });
    return indexes.every((sourceIndex, index) => sourceIndex === index) ? undefined : indexes;
  }

  return (rawFields) => {
    const fields = rawFields.map(trimField);
    if (isHeader(fields)) {
      sourceIndexes = findSourceIndexes(fields);
      return [];
    }
    if (sourceIndexes) return sourceIndexes.map((index) => fields[index] ?? '');
    if (fields.length <= layout.columnKinds.length) return fields;
    return joinSplitFields(rawFields, layout).map(trimField);
  };
}
