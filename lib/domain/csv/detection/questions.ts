import { getField, sampleRecords, type CsvFile } from '../csvFile';
import type { CsvMapping, CsvQuestion, CsvReading } from '../csvMapping';
import { getAmountField } from '../reading/amountReader';
import { createRecordReader } from '../reading/recordReader';

export type UnresolvedChoice = { kind: CsvQuestion['kind']; options: Partial<CsvMapping>[] };

/** Returns a question about the first sampled row that each option reads differently, if any. */
export function buildQuestion(
  file: CsvFile,
  mapping: CsvMapping,
  { kind, options }: UnresolvedChoice,
  currencyCode: string,
): CsvQuestion | undefined {
  const readers = options.map((changes) => ({
    changes,
    readRecord: createRecordReader(file, { ...mapping, ...changes }, currencyCode),
  }));
  for (const record of sampleRecords(file)) {
    const readings = readers.flatMap(({ changes, readRecord }): CsvReading[] => {
      const row = readRecord(record);
      return row && !('reason' in row) ? [{ changes, row }] : [];
    });
    const distinctValues = new Set(readings.map(({ row }) => `${row.date} ${row.amount}`));
    if (distinctValues.size < options.length) continue;
    const fieldValue =
      kind === 'dateOrder' ? getField(record, mapping.dateCol) : getAmountField(record, mapping);
    return { kind, fieldValue, readings };
  }
  return options.length > 2
    ? buildQuestion(file, mapping, { kind, options: options.slice(0, 2) }, currencyCode)
    : undefined;
}
