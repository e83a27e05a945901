import type { CsvFile } from '../csv/csvFile';
import type { CsvAmbiguity, CsvMapping } from '../csv/csvMapping';

export type StatementFile = { fileName: string; bytes: Uint8Array };

/** A parsed file, how it will be read, and where its rows and its mapping will be saved. */
export type ImportDraft = StatementFile & {
  file: CsvFile;
  accountId: string;
  mapping: CsvMapping;
  /** The fields of `mapping` that the user or a saved profile set. Detection preserves them. */
  fixedFields: Partial<CsvMapping>;
  ambiguities: readonly CsvAmbiguity[];
  /** The profile that confirming updates. When null, it saves a new one as `newProfileName`. */
  profileId: string | null;
  /** When null, the profile is named after the account. */
  newProfileName: string | null;
};

export function editMapping(draft: ImportDraft, changes: Partial<CsvMapping>): ImportDraft {
  return {
    ...draft,
    mapping: { ...draft.mapping, ...changes },
    fixedFields: { ...draft.fixedFields, ...changes },
  };
}

export function listColumnNames({ headerNames, columnCount }: CsvMapping): string[] {
  return Array.from(
    { length: columnCount },
    (_, index) => headerNames[index] || `Column ${index + 1}`,
  );
}
