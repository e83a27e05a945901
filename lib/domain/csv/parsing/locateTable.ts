import type { ChunkedTask } from '../../chunkedTask';
import { countItems, findMaxItem, findMode } from '../../statistics';
import type { FieldKind } from '../values/fieldKind';
import { scanRecords, trimField } from './scanRecords';
import { splitHeader } from './splitHeader';
import { isDataRecord, listColumnKinds, toTypedRecord, type TypedRecord } from './typedRecords';

export type TableLayout = {
  delimiter: string;
  header: string[] | null;
  firstLineNumber: number;
  /** The usual kind of each column's values. Its length is the column count. */
  columnKinds: FieldKind[];
};

const DELIMITERS = ['\t', ';', ',', '|'];
const SEPARATOR_LINE_PATTERN = /^"?sep=([\t;,|])/i;
const SAMPLE_LINE_COUNT = 200;

/** Finds the delimiter, the header and the first row of data from the start of the file. */
export function* locateTable(lines: readonly string[]): ChunkedTask<TableLayout | undefined> {
  const sampleLines = lines.slice(0, SAMPLE_LINE_COUNT);
  const declaredDelimiter = SEPARATOR_LINE_PATTERN.exec(lines[0])?.[1];
  const samples = [];
  for (const delimiter of declaredDelimiter ? [declaredDelimiter] : DELIMITERS) {
    samples.push({ delimiter, records: yield* scanTypedRecords(sampleLines, delimiter) });
  }
  const sample = findMaxItem(samples, ({ records }) => scoreDelimiter(records));
  if (!sample) return undefined;

  const { delimiter, records } = sample;
  const { header, body } = yield* splitHeader(records);
  if (body.length === 0) return undefined;
  return {
    delimiter,
    header: header?.fields ?? null,
    firstLineNumber: header ? header.lineNumber + 1 : body[0].lineNumber,
    columnKinds: listColumnKinds(body, header?.fields.length ?? 0),
  };
}

function* scanTypedRecords(lines: string[], delimiter: string): ChunkedTask<TypedRecord[]> {
  const records: TypedRecord[] = [];
  for (const record of scanRecords(lines, delimiter)) {
    yield 0;
    const fields = record.fields.map(trimField);
    if (countItems(fields, (field) => field !== '') < 2) continue;
    records.push(toTypedRecord({ ...record, fields }));
  }
  return records;
}

/** The right delimiter isolates a date and a number. Field counts only break a tie. */
function scoreDelimiter(records: TypedRecord[]): number {
  const fieldCount = findMode(records.map(({ fields }) => fields.length)) ?? 1;
  return countItems(records, isDataRecord) + (1 - 1 / fieldCount);
}
