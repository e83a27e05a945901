import { countItems } from '../statistics';
import { getFieldKind } from '../values/fieldKind';

const MIN_SHARED_NAME_COUNT = 2;

/**
 * Returns a function that takes each record's fields in file order. It returns undefined for a
 * repeated header, and moves the fields below a different header into the columns of `header`.
 */
export function createSectionAligner(
  header: readonly string[],
): (fields: string[]) => string[] | undefined {
  const names = new Set(header.filter((name) => name !== ''));
  const isHeaderName = (field: string) => names.has(field);
  const minSharedCount = Math.max(MIN_SHARED_NAME_COUNT, names.size / 2);
  let sourceIndexes: number[] | undefined;

  return (fields) => {
    const isHeader =
      countItems(fields, isHeaderName) >= minSharedCount &&
      !fields.some((field) => getFieldKind(field) === 'number');
    if (!isHeader) return sourceIndexes?.map((index) => fields[index] ?? '') ?? fields;
    sourceIndexes = header.map((name, index) => {
      if (fields[index] === name) return index;
      if (fields.includes(name)) return fields.indexOf(name);
      // A column with a new name in the same position is the same column.
      return isHeaderName(fields[index]) ? -1 : index;
    });
    return undefined;
  };
}
