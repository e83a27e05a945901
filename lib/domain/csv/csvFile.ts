import type { CsvEncoding } from './csvEncodings';

export const MAX_CSV_BYTE_COUNT = 5 * 1024 * 1024;

const PREVIEW_ROW_COUNT = 10;
const SAMPLE_RUN_LENGTH = 80;

export type CsvFileError = 'fileTooLarge' | 'pdf' | 'spreadsheet' | 'noTransactions';

export type CsvRecord = {
  /** The physical line on which the record starts, counted from 1. */
  lineNumber: number;
  fields: string[];
  /** The field boundaries of such a record are unreliable. */
  hasUnclosedQuote?: boolean;
};

export type CsvFile = {
  encoding: CsvEncoding;
  /** Whether the text contains U+FFFD, which means that `encoding` is wrong. */
  hasUndecodableText: boolean;
  header: string[] | null;
  columnCount: number;
  /** The non-empty records after the titles and the header, with trimmed fields. */
  records: CsvRecord[];
};

/** Returns '' for an unmapped column and for one that a ragged record lacks. */
export function getField({ fields }: CsvRecord, columnIndex: number | null): string {
  return columnIndex === null ? '' : (fields[columnIndex] ?? '');
}

/** Returns the first records of the data, each with exactly `columnCount` fields. */
export function listPreviewRecords({ records, columnCount }: CsvFile): CsvRecord[] {
  return records.slice(0, PREVIEW_ROW_COUNT).map((record) => ({
    lineNumber: record.lineNumber,
    fields: Array.from({ length: columnCount }, (_, index) => getField(record, index)),
  }));
}

/** Returns a bounded sample: runs of consecutive records from the start, middle and end. */
export function sampleRecords({ records }: CsvFile): CsvRecord[] {
  if (records.length <= 3 * SAMPLE_RUN_LENGTH) return records;
  const middleIndex = Math.floor((records.length - SAMPLE_RUN_LENGTH) / 2);
  return [0, middleIndex, records.length - SAMPLE_RUN_LENGTH].flatMap((startIndex) =>
    records.slice(startIndex, startIndex + SAMPLE_RUN_LENGTH),
  );
}
