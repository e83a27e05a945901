import { legacyHookDecode } from '@exodus/bytes/encoding.js';

export const CSV_ENCODINGS = [
  'utf-8',
  'windows-1252',
  'windows-1250',
  'iso-8859-2',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'windows-1258',
  'windows-874',
  'shift_jis',
  'gb18030',
  'big5',
  'euc-kr',
  'macintosh',
  'utf-16le',
  'utf-16be',
] as const;

export type CsvEncoding = (typeof CSV_ENCODINGS)[number];

export type EncodingSample = { encoding: CsvEncoding; sample: string };

const SEARCH_BYTE_COUNT = 512 * 1024;
const LEADING_BYTE_COUNT = 12;
const SAMPLE_BYTE_COUNT = 128;
const SAMPLE_LENGTH = 32;

/** Returns the text around the first non-ASCII byte as each encoding reads it. */
export function listEncodingSamples(bytes: Uint8Array): EncodingSample[] {
  const nonAsciiIndex = bytes.subarray(0, SEARCH_BYTE_COUNT).findIndex((byte) => byte > 0x7f);
  const leadingIndex = Math.max(0, nonAsciiIndex - LEADING_BYTE_COUNT);
  // UTF-16 code units start at even offsets.
  const startIndex = leadingIndex - (leadingIndex % 2);
  const sampleBytes = bytes.subarray(startIndex, startIndex + SAMPLE_BYTE_COUNT);
  return CSV_ENCODINGS.map((encoding) => ({
    encoding,
    sample: legacyHookDecode(sampleBytes, encoding)
      .slice(0, SAMPLE_LENGTH)
      .replace(/[\s\0",;]+/g, ' ')
      .trim(),
  }));
}
