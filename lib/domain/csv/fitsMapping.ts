import { completeTask } from '../chunkedTask';
import { OTHER_SEPARATORS } from '../money/typedAmount';
import { normalizeSearchText } from '../searchText';
import { getRatio } from '../statistics';
import { getField, sampleRecords, type CsvFile } from './csvFile';
import type { CsvMapping } from './csvMapping';
import { parseCsvFile } from './parsing/parseCsvFile';
import { getAmountField } from './reading/amountReader';
import { isWellFormedNumeral, splitAmountText } from './values/amountText';
import { isDateInAnyOrder, parseDate } from './values/dateText';
import { getFieldKind } from './values/fieldKind';

const SAMPLE_BYTE_COUNT = 16 * 1024;
/** A malformed row can happen to be valid in another format. */
const MAX_OTHER_FORMAT_RATIO = 0.1;

/**
 * Returns whether the start of the file has the columns and the value formats of a saved `mapping`.
 */
export function fitsMapping(bytes: Uint8Array, mapping: CsvMapping): boolean {
  const result = completeTask(parseCsvFile(bytes.subarray(0, SAMPLE_BYTE_COUNT), mapping.encoding));
  if ('error' in result) return false;
  return hasSameColumns(result.file, mapping) && hasSameFormats(result.file, mapping);
}

function hasSameColumns(file: CsvFile, mapping: CsvMapping): boolean {
  if (file.header) return toHeaderKey(file.header) === toHeaderKey(mapping.headerNames);
  if (mapping.hasHeader || file.columnCount !== mapping.columnCount) return false;
  const matchRatio = getRatio(
    sampleRecords(file),
    (record) =>
      isDateInAnyOrder(getField(record, mapping.dateCol)) &&
      getFieldKind(getAmountField(record, mapping)) === 'number' &&
      getFieldKind(getField(record, mapping.payeeCol)) !== 'number',
  );
  return matchRatio > 0.5;
}

/** Two banks can share a header such as "Date,Description,Amount" and differ in formats. */
function hasSameFormats(file: CsvFile, mapping: CsvMapping): boolean {
  const otherFormatRatio = getRatio(sampleRecords(file), (record) => {
    const dateField = getField(record, mapping.dateCol);
    if (!parseDate(dateField, mapping.dateFormat)) return isDateInAnyOrder(dateField);
    const numeral = splitAmountText(getAmountField(record, mapping))?.numeral ?? '';
    const otherSeparator = OTHER_SEPARATORS[mapping.decimalSep];
    return (
      !isWellFormedNumeral(numeral, mapping.decimalSep) &&
      isWellFormedNumeral(numeral, otherSeparator)
    );
  });
  return otherFormatRatio <= MAX_OTHER_FORMAT_RATIO;
}

function toHeaderKey(headerNames: readonly string[]): string {
  return headerNames.map(normalizeSearchText).join('\n').trimEnd();
}
