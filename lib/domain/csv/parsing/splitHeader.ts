import type { ChunkedTask } from '../../chunkedTask';
import { findMaxItem, findMode } from '../../statistics';
import { mentionsSummary } from '../vocabulary/summaryWords';
import { scoreHeader } from './scoreHeader';
import {
  countFilledFields,
  countMismatches,
  getUsualFilledCount,
  isDataRecord,
  isTextRecord,
  listColumnKinds,
  type TypedRecord,
} from './typedRecords';

/** Pending rows and subheadings can lie between a header and its first dated row. */
const MAX_HEADER_DISTANCE = 30;
const MAX_DATED_TITLE_COUNT = 4;

/** Separates the header and the rows of the table from the titles above them. */
export function* splitHeader(
  records: TypedRecord[],
): ChunkedTask<{ header: TypedRecord | undefined; body: TypedRecord[] }> {
  const header = (yield* findNamedHeader(records)) ?? findUnnamedHeader(records);
  const body = header ? records.slice(records.indexOf(header) + 1) : skipTitleRecords(records);
  return { header, body };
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
  const wideCandidates = candidates.filter(
    ({ record }) => countFilledFields(record) > minFieldCount,
  );
  return findMaxItem(wideCandidates, ({ score }) => score)?.record;
}

/**
 * Returns whether the dated records above `index` are transactions: many, or shaped like those
 * below.
 */
function isBelowData(records: TypedRecord[], index: number): boolean {
  const isRow = (record: TypedRecord) => isDataRecord(record) && countFilledFields(record) > 2;
  const rowsAbove = records.slice(0, index).filter(isRow);
  const rowsBelow = records.slice(index).filter(isRow);
  const signaturesBelow = new Set(rowsBelow.map(getKindSignature));
  return (
    rowsAbove.length > Math.max(MAX_DATED_TITLE_COUNT, rowsBelow.length) ||
    rowsAbove.some(
      (record) =>
        signaturesBelow.has(getKindSignature(record)) && !record.fields.some(mentionsSummary),
    )
  );
}

/** A debit row and a credit row have the same shape, though each leaves another field blank. */
function getKindSignature({ kinds }: TypedRecord): string {
  return kinds.map((kind) => (kind === 'blank' ? 'number' : kind)).join();
}

/** Returns the row of text directly above the data, for a header in an unknown language. */
function findUnnamedHeader(records: TypedRecord[]): TypedRecord | undefined {
  const bodyLength = skipTitleRecords(records).length;
  if (bodyLength === 0 || bodyLength === records.length) return undefined;
  const record = records[records.length - bodyLength - 1];
  const isWide = countFilledFields(record) >= getUsualFilledCount(records) - 1;
  return isTextRecord(record) && isWide ? record : undefined;
}

/** The data starts at the first record that is laid out like most dated records. */
function skipTitleRecords(records: TypedRecord[]): TypedRecord[] {
  const dataRecords = records.filter(isDataRecord);
  // Reversed, so that a title with a date loses a tie.
  const dateIndex = findMode(dataRecords.map(({ kinds }) => kinds.indexOf('date')).reverse());
  if (dateIndex === undefined) return [];
  const columnKinds = listColumnKinds(dataRecords, 0);
  const minFilledCount = Math.max(3, getUsualFilledCount(records) - 1);
  const startIndex = records.findIndex((record) => {
    if (isDataRecord(record) && record.kinds[dateIndex] === 'date') return true;
    // One mismatch is a transaction with a malformed date or amount, which must be reported.
    const mismatchCount = countMismatches(record.kinds, columnKinds);
    return (
      !isTextRecord(record) && countFilledFields(record) >= minFilledCount && mismatchCount <= 1
    );
  });
  return records.slice(startIndex);
}
