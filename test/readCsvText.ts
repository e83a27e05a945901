import { completeTask } from '@/lib/domain/chunkedTask';
import type { CsvFile } from '@/lib/domain/csv/csvFile';
import type { DetectionContext } from '@/lib/domain/csv/detection/detectionContext';
import { detectMapping } from '@/lib/domain/csv/detection/detectMapping';
import { parseCsvFile } from '@/lib/domain/csv/parsing/parseCsvFile';
import { readRows } from '@/lib/domain/csv/reading/readRows';

const DEFAULT_CONTEXT: DetectionContext = {
  languageTag: 'en-US',
  currencyCode: 'USD',
  accountType: 'checking',
  today: '2027-12-31',
};

/** Encodes a template literal as UTF-8, without its first line break and its indentation. */
export function encodeCsvText(text: string): Uint8Array {
  return Uint8Array.from(Buffer.from(text.replace(/^\n/, '').replace(/^ +/gm, '')));
}

export function parseCsvText(text: string): CsvFile {
  const result = completeTask(parseCsvFile(encodeCsvText(text), 'utf-8'));
  if ('error' in result) throw new Error(`text must be a CSV file, received ${result.error}`);
  return result.file;
}

/** Reads `file` with its detected mapping and the preselected answers. */
export function readCsvFile(file: CsvFile, contextOverrides: Partial<DetectionContext> = {}) {
  const context = { ...DEFAULT_CONTEXT, ...contextOverrides };
  const { mapping, ambiguities } = completeTask(detectMapping(file, context));
  const { rows, skippedRows } = completeTask(readRows(file, mapping, context.currencyCode));
  return {
    mapping,
    ambiguities,
    ambiguityKinds: ambiguities.map(({ kind }) => kind),
    rows,
    skippedRows,
    dates: rows.map(({ date }) => date),
    amounts: rows.map(({ amount }) => amount),
    payees: rows.map(({ payee }) => payee),
    balances: rows.map(({ balance }) => balance),
  };
}

export function readCsvText(text: string, contextOverrides?: Partial<DetectionContext>) {
  return readCsvFile(parseCsvText(text), contextOverrides);
}
