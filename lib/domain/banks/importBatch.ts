import type { IsoDate } from '../dates/dates';
import type { MinorUnits } from '../money/money';

export type ImportBatch = {
  id: string;
  profileId: string | null;
  accountId: string;
  fileName: string;
  /** An ISO 8601 timestamp. */
  importedAt: string;
  /** The device's local date at `importedAt`. */
  importDate: IsoDate;
  rowsImported: number;
  rowsSkipped: number;
  /** Null unless the import replaced the account's opening balance. */
  previousOpeningBalance: MinorUnits | null;
};

export type ImportHistoryEntry = ImportBatch & {
  accountName: string;
  /** True for the newest import of its account. */
  canUndo: boolean;
};
