import type { ImportReview } from '@/lib/domain/import/review';
import type { ReviewRow } from '@/lib/domain/import/reviewRows';

/** More matches than this would push the new rows off the screen, so they follow them. */
const MAX_LEADING_MATCH_COUNT = 3;

export type ReviewSection = { name: 'matches' | 'new' | 'duplicates'; rows: ReviewRow[] };

export type ReviewItem = ReviewSection | ReviewRow;

export function isReviewRow(item: ReviewItem | undefined): item is ReviewRow {
  return item !== undefined && 'bankRow' in item;
}

/** No edit changes a row's section, so a tap never moves a row. */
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

  const sectionNames: ReviewSection['name'][] =
    rowsBySection.matches.length <= MAX_LEADING_MATCH_COUNT
      ? ['matches', 'new', 'duplicates']
      : ['new', 'matches', 'duplicates'];
  let items: ReviewItem[] = [];
  for (const name of sectionNames) {
    const sectionRows = rowsBySection[name].reverse();
    if (sectionRows.length > 0) items = items.concat({ name, rows: sectionRows }, sectionRows);
  }
  return items;
}
