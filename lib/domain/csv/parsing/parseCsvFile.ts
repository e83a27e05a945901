import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import type { ChunkedTask } from '../../chunkedTask';
import type { CsvEncoding } from '../csvEncodings';
import { MAX_CSV_BYTE_COUNT, type CsvFile, type CsvFileError, type CsvRecord } from '../csvFile';
import { createFieldAligner } from './fieldAligner';
import { locateTable, type TableLayout } from './locateTable';
import { scanRecords } from './scanRecords';
import { splitLines } from './splitLines';

const CHUNK_CHARACTER_COUNT = 8000;
const SIGNATURE_BYTE_COUNT = 16;
/** ZIP (xlsx, ods, numbers), the xls container, and the markup that some banks name ".xls". */
const SPREADSHEET_SIGNATURE_PATTERN =
  /^(?:PK\x03\x04|\xd0\xcf\x11\xe0|\s*<(?:html|table|!doctype))/i;
const BINARY_PATTERN = /[\x01-\x08]/;
const BINARY_SAMPLE_LENGTH = 1024;

/** The wrong encoding can hide every date. This layout lets the user reach the encoding picker. */
const UNDECODED_LAYOUT: TableLayout = {
  delimiter: ',',
  header: null,
  firstLineNumber: 1,
  columnKinds: ['text', 'text'],
};

export function* parseCsvFile(
  bytes: Uint8Array,
  encoding: CsvEncoding,
): ChunkedTask<{ file: CsvFile } | { error: CsvFileError }> {
  if (bytes.length > MAX_CSV_BYTE_COUNT) return { error: 'fileTooLarge' };
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  if (signature.includes('%PDF-')) return { error: 'pdf' };
  if (SPREADSHEET_SIGNATURE_PATTERN.test(signature)) return { error: 'spreadsheet' };

  const text = legacyHookDecode(bytes, encoding);
  const lines = yield* splitLines(text);
  const hasUndecodableText = text.includes('\ufffd');
  const needsEncoding =
    hasUndecodableText && !BINARY_PATTERN.test(text.slice(0, BINARY_SAMPLE_LENGTH));
  const layout = (yield* locateTable(lines)) ?? (needsEncoding ? UNDECODED_LAYOUT : undefined);
  if (!layout) return { error: 'noTransactions' };

  const { records, columnCount } = yield* collectRecords(lines, layout);
  if (records.length === 0) return { error: 'noTransactions' };
  return { file: { encoding, hasUndecodableText, header: layout.header, columnCount, records } };
}

function* collectRecords(
  lines: string[],
  layout: TableLayout,
): ChunkedTask<Pick<CsvFile, 'records' | 'columnCount'>> {
  const alignFields = createFieldAligner(layout);
  const records: CsvRecord[] = [];
  let columnCount = layout.columnKinds.length;
  let characterCount = 0;

  for (const record of scanRecords(lines, layout.delimiter)) {
    const { lineNumber, fields: rawFields, hasUnclosedQuote } = record;
    characterCount += lines[lineNumber - 1].length + rawFields.length;
    if (characterCount >= CHUNK_CHARACTER_COUNT) {
      characterCount = 0;
      yield lineNumber / lines.length;
    }
    if (lineNumber < layout.firstLineNumber) continue;

    const fields = alignFields(rawFields);
    const filledLength = fields.findLastIndex(Boolean) + 1;
    if (filledLength === 0) continue;
    columnCount = Math.max(columnCount, filledLength);
    records.push({ lineNumber, fields, hasUnclosedQuote });
  }
  return { records, columnCount };
}
