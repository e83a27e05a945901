import type { CategoryChoice } from '../ledger/categoryChoice';
import type { MinorUnits } from '../money/money';
import type { MatchCandidate } from './matches';
import type { OpeningPeriod } from './openingBalance';
import type { ImportReview } from './review';
import type { ReviewRow, RowAction } from './reviewRows';

// A row is identified by the number of its line in the file.

function findRowIndex(review: ImportReview, lineNumber: number): number {
  const index = review.rows.findIndex(({ bankRow }) => bankRow.lineNumber === lineNumber);
  if (index === -1) throw new RangeError(`lineNumber ${lineNumber} is not a row of the review`);
  return index;
}

function updateRow(
  review: ImportReview,
  lineNumber: number,
  getChanges: (row: ReviewRow) => Partial<ReviewRow>,
): ImportReview {
  const index = findRowIndex(review, lineNumber);
  const rows = review.rows.slice();
  rows[index] = { ...rows[index], ...getChanges(rows[index]) };
  return { ...review, rows };
}

/** "import" on a matched row is "Not the same". */
export function setRowAction(
  review: ImportReview,
  lineNumber: number,
  action: RowAction,
): ImportReview {
  return updateRow(review, lineNumber, ({ match }) => {
    if (action === 'match' && !match) throw new RangeError(`lineNumber ${lineNumber} has no match`);
    return { action };
  });
}

/** Selects or clears every row that is neither a duplicate nor has a match. */
export function setNewRowsSelected(review: ImportReview, isSelected: boolean): ImportReview {
  const action: RowAction = isSelected ? 'import' : 'skip';
  const rows = review.rows.map((row) =>
    row.status === 'new' && !row.match ? { ...row, action } : row,
  );
  return { ...review, rows };
}

export function setTransferLinked(
  review: ImportReview,
  lineNumber: number,
  isTransferLinked: boolean,
): ImportReview {
  return updateRow(review, lineNumber, ({ transfer }) => {
    if (!transfer) throw new RangeError(`lineNumber ${lineNumber} has no suggested transfer`);
    return { isTransferLinked };
  });
}

/** Also categorizes the payee's uncategorized rows. "transfer" accepts their suggested links. */
export function setRowCategory(
  review: ImportReview,
  lineNumber: number,
  categoryChoice: CategoryChoice,
): ImportReview {
  const chosenRow = review.rows[findRowIndex(review, lineNumber)];
  const { payeeKey } = chosenRow.bankRow;
  const isUncategorizedSibling = (row: ReviewRow) =>
    row.bankRow.payeeKey === payeeKey &&
    payeeKey !== '' &&
    row.categoryChoice === 'uncategorized' &&
    !row.isTransferLinked;
  const rows = review.rows.map((row) => {
    if (row !== chosenRow && !isUncategorizedSibling(row)) return row;
    const isTransferLinked = categoryChoice === 'transfer' && row.transfer !== null;
    return { ...row, categoryChoice, isTransferLinked };
  });
  return { ...review, rows };
}

/** Clears `newOpeningBalance`, because the implied amount depends on this choice. */
export function setOpeningInclusion(
  review: ImportReview,
  period: OpeningPeriod,
  isIncluded: boolean,
): ImportReview {
  const openingInclusion = { ...review.openingInclusion, [period]: isIncluded };
  return { ...review, openingInclusion, newOpeningBalance: null };
}

export function setNewOpeningBalance(
  review: ImportReview,
  newOpeningBalance: MinorUnits | null,
): ImportReview {
  return { ...review, newOpeningBalance };
}

/**
 * Compares what review shows, so an occurrence equals the row that has since been created for it.
 */
function isSameMatch(left: MatchCandidate | null, right: MatchCandidate | null): boolean {
  return (
    left?.date === right?.date && left?.amount === right?.amount && left?.payee === right?.payee
  );
}

/** Returns `currentRow` with each choice of `reviewedRow` whose subject has not changed. */
export function reapplyRowChoices(currentRow: ReviewRow, reviewedRow: ReviewRow): ReviewRow {
  const isUnchanged =
    currentRow.status === reviewedRow.status && isSameMatch(currentRow.match, reviewedRow.match);
  const isSameTransfer = currentRow.transfer?.transactionId === reviewedRow.transfer?.transactionId;
  return {
    ...currentRow,
    action: isUnchanged ? reviewedRow.action : currentRow.action,
    categoryChoice: reviewedRow.isTransferLinked ? 'transfer' : reviewedRow.categoryChoice,
    isTransferLinked: reviewedRow.isTransferLinked && isSameTransfer,
  };
}
