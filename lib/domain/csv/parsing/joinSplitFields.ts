import { findMaxItem } from '../../statistics';
import { getFieldKind } from '../values/fieldKind';
import type { TableLayout } from './locateTable';
import { countMismatches } from './typedRecords';

const MAX_EXCESS_FIELD_COUNT = 8;
const NUMBER_START_PATTERN = /^[^\da-z]*\d+(?:[,.]\d{3})*$/i;
/** A thousands group, or the cents after a decimal comma. */
const NUMBER_END_PATTERN = /^(?:\d{3}(?:\.\d+)?|\d\d)\)?$/;

/**
 * Repairs a record that has more fields than the table has columns, because a number or a text
 * contains an unquoted delimiter. Without this, the amount would be read from another column.
 */
export function joinSplitFields(fields: string[], layout: TableLayout): string[] {
  const excessCount = fields.length - layout.columnKinds.length;
  if (excessCount > MAX_EXCESS_FIELD_COUNT) return fields;
  return joinSplitText(
    layout.delimiter === ',' ? joinSplitNumbers(fields, layout) : fields,
    layout,
  );
}

function joinSplitNumbers(fields: string[], { columnKinds }: TableLayout): string[] {
  const joinedFields = [...fields];
  let index = 0;
  while (index < columnKinds.length && joinedFields.length > columnKinds.length) {
    const [start, end] = joinedFields.slice(index, index + 2);
    const isSplitNumber =
      columnKinds[index] !== 'text' &&
      NUMBER_START_PATTERN.test(start) &&
      NUMBER_END_PATTERN.test(end);
    if (isSplitNumber) joinedFields.splice(index, 2, `${start},${end}`);
    else index += 1;
  }
  return joinedFields;
}

function joinSplitText(fields: string[], { columnKinds, delimiter }: TableLayout): string[] {
  const partCount = fields.length - columnKinds.length + 1;
  if (partCount === 1) return fields;
  const kinds = fields.map((field) => getFieldKind(field.trim()));

  const candidates = columnKinds.flatMap((columnKind, startIndex) => {
    const endIndex = startIndex + partCount;
    const isText = [columnKind, kinds[startIndex], kinds[endIndex - 1]].every(
      (kind) => kind === 'text',
    );
    if (!isText) return [];
    const joinedKinds = [...kinds.slice(0, startIndex + 1), ...kinds.slice(endIndex)];
    // Prose has a space after a comma, and a delimiter rarely has.
    const spaceScore = fields[startIndex + 1].startsWith(' ') ? 0.5 : 0;
    return [{ startIndex, score: spaceScore - countMismatches(joinedKinds, columnKinds) }];
  });
  // Of equal candidates, the last moves the fewest fields.
  const best = findMaxItem(candidates.reverse(), ({ score }) => score);
  if (!best || best.score <= -countMismatches(kinds, columnKinds)) return fields;

  const endIndex = best.startIndex + partCount;
  return [
    ...fields.slice(0, best.startIndex),
    fields.slice(best.startIndex, endIndex).join(delimiter),
    ...fields.slice(endIndex),
  ];
}
