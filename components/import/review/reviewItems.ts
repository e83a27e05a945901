import type { ImportReview } from '@/lib/domain/import/review';
import type { ReviewRow } from '@/lib/domain/import/reviewRows';

const SECTION_NAMES = ['matches', 'new', 'duplicates'] as const;

export type ReviewSection = { name: (typeof SECTION_NAMES)[number]; rows: ReviewRow[] };

export type ReviewItem = ReviewSection | ReviewRow;

export function isReviewRow(item: ReviewItem | undefined): item is ReviewRow {
  return item !== undefined && 'bankRow' in item;
}

/** No edit changes a row's section, so a row never moves from under the user's finger. */
function getSectionName({ status, match }: ReviewRow): ReviewSection['name'] {
  if (status !== 'new') return 'duplicates';
  return match?.transactionId ? 'matches' : 'new';
}

/** Returns each non-empty section followed by its rows, newest first. */
export function listReviewItems(rows: ImportReview['rows']): ReviewItem[] {
  const rowsBySection: Record<ReviewSection['name'], ReviewRow[]> = {
    matches: [],
    new: [],
    duplicates: [],
  };
  rows.forEach((row) => rowsBySection[getSectionName(row)].push(row));

  let items: ReviewItem[] = [];
  for (const name of SECTION_NAMES) {
    const sectionRows = rowsBySection[name].reverse();
    if (sectionRows.length > 0) items = items.concat({ name, rows: sectionRows }, sectionRows);
  }
  return items;
}
