import { getRatio } from '../../statistics';
import { sampleRecords, type CsvFile } from '../csvFile';
import type { CsvMapping } from '../csvMapping';
import { createRecordReader } from './recordReader';

/** Returns the fraction of sampled transactions whose date or amount `mapping` cannot read. */
export function getInvalidRatio(file: CsvFile, mapping: CsvMapping, currencyCode: string): number {
  const readRecord = createRecordReader(file, mapping, currencyCode);
  const rows = sampleRecords(file).flatMap((record) => readRecord(record) ?? []);
  return getRatio(
    rows,
    (row) => 'reason' in row && (row.reason === 'invalidDate' || row.reason === 'invalidAmount'),
  );
}
