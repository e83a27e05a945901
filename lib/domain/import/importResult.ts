import type { SkippedRow } from '../csv/csvRow';
import type { MinorUnits } from '../money/money';
import type { ImportReview } from './review';
import { summarizeReview, type Verification } from './reviewSummary';
import type { RowCounts } from './reviewTotals';

export type ImportResult = {
  batchId: string;
  accountId: string;
  accountName: string;
  rowsImported: number;
  /** `skippedRows`, and each row of `rowCounts` that was not imported. */
  rowsSkipped: number;
  rowCounts: RowCounts;
  skippedRows: readonly SkippedRow[];
  balance: MinorUnits;
  verification: Verification | null;
};

export function buildImportResult(review: ImportReview): ImportResult {
  const { batchId, account, rows } = review;
  const { skippedRows } = review.statement;
  const { rowCounts, balance, verification } = summarizeReview(review);
  return {
    batchId,
    accountId: account.id,
    accountName: account.name,
    rowsImported: rowCounts.imported,
    rowsSkipped: rows.length - rowCounts.imported + skippedRows.length,
    rowCounts,
    skippedRows,
    balance,
    verification,
  };
}
