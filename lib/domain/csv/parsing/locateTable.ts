import type { ChunkedTask } from '../chunkedTask';
import type { CsvRecord } from '../csvFile';
import { countItems, findMaxItem, findMode } from '../statistics';
import { getFieldKind, hasDateAndNumber, type FieldKind } from '../values/fieldKind';
import { scoreHeader } from './scoreHeader';
import { scanRecords, trimField } from './scanRecords';

export type TableLayout = {
  delimiter: string;
  header: string[] | null;
  firstLineNumber: number;
  /** The usual kind of each column's values. Its length is the column count. */
  columnKinds: FieldKind[];
};

type TypedRecord = CsvRecord & { kinds: FieldKind[] };

const DELIMITERS = ['\t', ';', ',', '|'];
const SEPARATOR_LINE_PATTERN = /^"?sep=([\t;,|])/i;
const SAMPLE_LINE_COUNT = 200;
/** Pending rows and subheadings can lie between a header and its first dated row. */
const MAX_HEADER_DISTANCE = 30;
const MAX_DATED_TITLE_COUNT = 4;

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
  const header = (yield* findNamedHeader(records)) ?? findUnnamedHeader(records);
  const body = header ? records.slice(records.indexOf(header) + 1) : dropTitles(records);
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
    const fields = record.fields.map(trimField);
    if (countItems(fields, (field) => field !== '') < 2) continue;
    records.push({ lineNumber: record.lineNumber, fields, kinds: fields.map(getFieldKind) });
    if (records.length % 10 === 0) yield 0;
  }
  return records;
}

/** The right delimiter isolates a date and a number. Field counts only break a tie. */
function scoreDelimiter(records: TypedRecord[]): number {
  const fieldCount = findMode(records.map(({ fields }) => fields.length)) ?? 1;
  return countItems(records, isDataRecord) + (1 - 1 / fieldCount);
}

/** Returns the first record that best names a transaction's parts and has figures below it. */
function* findNamedHeader(records: TypedRecord[]): ChunkedTask<TypedRecord | undefined> {
  const candidates = [];
  for (const [index, record] of records.entries()) {
    const nextRecords = records.slice(index + 1, index + 1 + MAX_HEADER_DISTANCE);
    if (!isTextRecord(record) || nextRecords.every(isTextRecord)) continue;
    if (isBelowData(records, index)) continue;
    const score = scoreHeader(record.fields);
    if (score > 0) candidates.push({ record, score });
    yield 0;
  }
  const minFieldCount = getUsualFilledCount(records) / 2;
  const wideCandidates = candidates.filter(({ record }) => countFilled(record) > minFieldCount);
  return findMaxItem(wideCandidates, ({ score }) => score)?.record;
}

/** A summary table can follow the transactions. A few dated records above a header are titles. */
function isBelowData(records: TypedRecord[], index: number): boolean {
  const isRow = (record: TypedRecord) => isDataRecord(record) && countFilled(record) > 2;
  const rowCountBelow = countItems(records.slice(index), isRow);
  return (
    countItems(records.slice(0, index), isRow) > Math.max(MAX_DATED_TITLE_COUNT, rowCountBelow)
  );
}

/** Returns the row of text directly above the data, for a header in an unknown language. */
function findUnnamedHeader(records: TypedRecord[]): TypedRecord | undefined {
  const bodyLength = dropTitles(records).length;
  if (bodyLength === 0 || bodyLength === records.length) return undefined;
  const record = records[records.length - bodyLength - 1];
  const isWide = countFilled(record) >= getUsualFilledCount(records) - 1;
  return isTextRecord(record) && isWide ? record : undefined;
}

/** The data starts at the first record that is laid out like most dated records. */
function dropTitles(records: TypedRecord[]): TypedRecord[] {
  const dataRecords = records.filter(isDataRecord);
  // Reversed, so that a title with a date loses a tie.
  const dateIndex = findMode(dataRecords.map(({ kinds }) => kinds.indexOf('date')).reverse());
  if (dateIndex === undefined) return [];
  const columnKinds = listColumnKinds(dataRecords, 0);
  const minFilledCount = Math.max(3, getUsualFilledCount(records) - 1);
  const startIndex = records.findIndex((record) => {
    if (isDataRecord(record) && record.kinds[dateIndex] === 'date') return true;
    // One mismatch is a transaction with a malformed date or amount, which must be reported.
    const mismatchCount = countItems(
      record.kinds,
      (kind, index) => kind !== 'blank' && kind !== columnKinds[index],
    );
    return !isTextRecord(record) && countFilled(record) >= minFilledCount && mismatchCount <= 1;
  });
  return records.slice(startIndex);
}

function listColumnKinds(body: TypedRecord[], headerLength: number): FieldKind[] {
  const records = body.some(isDataRecord) ? body.filter(isDataRecord) : body;
  const fieldCounts = records.map(({ fields }) => fields.length).sort((a, b) => a - b);
  const columnCount = fieldCounts.includes(headerLength)
    ? headerLength
    : Math.max(headerLength, findMode(fieldCounts) ?? 0);
  const regularRecords = records.filter(({ fields }) => fields.length <= columnCount);
  return Array.from({ length: columnCount }, (_, index) => {
    const kinds = regularRecords.map((record) => record.kinds[index] ?? 'blank');
    return findMode(kinds.filter((kind) => kind !== 'blank')) ?? 'blank';
  });
}

function getUsualFilledCount(records: TypedRecord[]): number {
  return findMode(records.filter(isDataRecord).map(countFilled)) ?? 0;
}

function countFilled({ kinds }: TypedRecord): number {
  return countItems(kinds, (kind) => kind !== 'blank');
}

function isDataRecord({ kinds }: TypedRecord): boolean {
  return hasDateAndNumber(kinds);
}

function isTextRecord({ kinds }: TypedRecord): boolean {
  return !kinds.includes('date') && !kinds.includes('number');
}
