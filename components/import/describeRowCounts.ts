import type { ImportBatch } from '@/lib/domain/banks/importBatch';
import { formatInteger } from '@/lib/domain/formatCount';

/** Returns "18 imported, 2 skipped". */
export function describeRowCounts(
  batch: Pick<ImportBatch, 'rowsImported' | 'rowsSkipped'>,
): string {
  return `${formatInteger(batch.rowsImported)} imported, ${formatInteger(batch.rowsSkipped)} skipped`;
}
