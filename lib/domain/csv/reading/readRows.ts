import { visitInChunks, type ChunkedTask } from '../chunkedTask';
import type { CsvFile } from '../csvFile';
import type { CsvMapping } from '../csvMapping';
import type { CsvRows } from '../csvRow';
import { createRecordReader } from './recordReader';

/** Reads every record as a row in `currencyCode`, as a skipped row, or as no transaction. */
export function* readRows(
  file: CsvFile,
  mapping: CsvMapping,
  currencyCode: string,
): ChunkedTask<CsvRows> {
  const readRecord = createRecordReader(file, mapping, currencyCode);
  const result: CsvRows = { rows: [], skippedRows: [] };
  yield* visitInChunks(file.records, (record) => {
    const row = readRecord(record);
    if (!row) return;
    if ('reason' in row) result.skippedRows.push(row);
    else result.rows.push(row);
  });
  return result;
}
