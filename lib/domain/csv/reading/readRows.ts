import { visitInChunks, type ChunkedTask } from '../../chunkedTask';
import { sumField } from '../../money/money';
import type { CsvFile } from '../csvFile';
import type { CsvMapping } from '../csvMapping';
import type { CsvRow, CsvRows } from '../csvRow';
import { isTotalLabel } from '../vocabulary/summaryWords';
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
  if (endsWithTotal(result.rows)) result.rows.pop();
  return result;
}

/**
 * A payee can be called "Total", so a dated total must also equal the sum of the rows above it, and
 * none of them may have its label as the payee.
 */
function endsWithTotal(rows: CsvRow[]): boolean {
  const lastRow = rows.at(-1);
  if (!lastRow || rows.length < 3 || !isTotalLabel(lastRow.payee)) return false;
  const earlierRows = rows.slice(0, -1);
  if (earlierRows.some(({ payee }) => payee === lastRow.payee)) return false;
  return sumField(earlierRows, 'amount') === lastRow.amount;
}
