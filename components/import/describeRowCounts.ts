import type { ImportBatch } from '@/lib/domain/banks/importBatch';
import { formatCount } from '@/lib/domain/formatCount';

/** Returns "18 imported, 2 skipped". */
export function describeRowCounts(
  batch: Pick<ImportBatch, 'rowsImported' | 'rowsSkipped'>,
): string {
  const importedText = formatCount(batch.rowsImported, 'imported', 'imported');
  return `${importedText}, ${formatCount(batch.rowsSkipped, 'skipped', 'skipped')}`;
}
