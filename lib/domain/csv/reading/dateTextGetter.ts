import { countItems } from '../../statistics';
import { getField, sampleRecords, type CsvFile, type CsvRecord } from '../csvFile';

const TRAILING_TIME_PATTERN = /[ T]\d\d?:[\d:.]+(?: ?(?:[A-Z]{1,4}|[+-][\d:]+))?$/;
const BARE_NUMBER_PATTERN = /^\d{5,6}$/;
const SEPARATED_DATE_PATTERN = /\d\D{1,12}\d/;

/** Returns a function that gives a record's date without its time, so that a day parses once. */
export function createDateTextGetter(
  file: CsvFile,
  dateCol: number,
): (record: CsvRecord) => string {
  const sample = sampleRecords(file).map((record) => getField(record, dateCol));
  // Among dates with separators, "101020" is a figure in a summary.
  const allowsBareNumbers =
    countItems(sample, (field) => BARE_NUMBER_PATTERN.test(field)) >
    countItems(sample, (field) => SEPARATED_DATE_PATTERN.test(field));

  return (record) => {
    const field = getField(record, dateCol);
    if (field.includes(':')) return field.replace(TRAILING_TIME_PATTERN, '');
    return !allowsBareNumbers && BARE_NUMBER_PATTERN.test(field) ? '' : field;
  };
}
