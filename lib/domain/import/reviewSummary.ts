import type { IsoDate } from '../dates/dates';
import { exceedsMaxAmount, type MinorUnits } from '../money/money';
import { listRunningTotals } from './amountsByDate';
import { CONSISTENT_INCLUSIONS, type OpeningInclusion } from './openingBalance';
import type { BalanceDifference, ImportReview } from './review';
import { sumReviewRows, type ReviewTotals } from './reviewTotals';

/** The last day of a file whose balances all agree with the ledger, or the first that does not. */
export type Verification =
  { status: 'matches'; date: IsoDate } | ({ status: 'differs' } & BalanceDifference);

export type ReviewSummary = ReviewTotals & {
  /** Today's balance after the import. */
  balance: MinorUnits;
  /** Null for a file without balances. */
  verification: Verification | null;
  /** On a first import, the opening balance that would agree with the bank, unless it does now. */
  impliedOpeningBalance: MinorUnits | null;
  /** A card file can fit a saved checking layout and still write purchases as positive. */
  mayHaveReversedSigns: boolean;
};

const MIN_REVERSED_INFLOW_COUNT = 3;
const MIN_REVERSED_INFLOW_RATIO = 0.7;

/** Returns how far the import moves the account's `startingBalance`. */
function getStartingBalanceChange(review: ImportReview, totals: ReviewTotals): MinorUnits {
  const { account, openingInclusion, newOpeningBalance } = review;
  const openingChange = newOpeningBalance === null ? 0 : newOpeningBalance - account.openingBalance;
  const includedBefore = openingInclusion.before ? totals.periods.before.amount : 0;
  const includedOn = openingInclusion.on ? totals.periods.on.amount : 0;
  return openingChange - totals.includedChange - includedBefore - includedOn;
}

function listRemainingDifferences(review: ImportReview, totals: ReviewTotals): BalanceDifference[] {
  const startingChange = getStartingBalanceChange(review, totals);
  const changes = listRunningTotals(totals.changesByDate, review.balanceDifferences);
  return review.balanceDifferences.map(({ date, difference }, index) => ({
    date,
    difference: difference - startingChange - changes[index],
  }));
}

/** Returns the difference on the file's day nearest to the opening date, or 0 without balances. */
function getOpeningDifference(review: ImportReview, totals: ReviewTotals): MinorUnits {
  const differences = listRemainingDifferences({ ...review, newOpeningBalance: null }, totals);
  const earlierDifferences = differences.filter(({ date }) => date <= review.account.openingDate);
  return (earlierDifferences.at(-1) ?? differences.at(0))?.difference ?? 0;
}

function verifyBalances(differences: readonly BalanceDifference[]): Verification | null {
  const firstMismatch = differences.find(({ difference }) => difference !== 0);
  if (firstMismatch) return { status: 'differs', ...firstMismatch };
  const lastDay = differences.at(-1);
  return lastDay ? { status: 'matches', date: lastDay.date } : null;
}

function findImpliedOpeningBalance(review: ImportReview, totals: ReviewTotals): MinorUnits | null {
  if (!review.isFirstImport) return null;
  const difference = getOpeningDifference(review, totals);
  const openingBalance = review.account.openingBalance + difference;
  return difference === 0 || exceedsMaxAmount(openingBalance) ? null : openingBalance;
}

function hasUnusualInflows({ account }: ImportReview, { inflowCount, rowCounts }: ReviewTotals) {
  const isSpendingAccount = account.type === 'checking' || account.type === 'credit';
  const minCount = Math.max(
    MIN_REVERSED_INFLOW_COUNT,
    rowCounts.imported * MIN_REVERSED_INFLOW_RATIO,
  );
  return isSpendingAccount && inflowCount >= minCount;
}

/** Returns the inclusion that agrees with the bank's balances, or else the review's current one. */
export function inferOpeningInclusion(review: ImportReview): OpeningInclusion {
  if (review.balanceDifferences.length === 0) return review.openingInclusion;
  const totals = sumReviewRows(review.rows, review.account.openingDate);
  const agreesWithBank = (openingInclusion: OpeningInclusion) =>
    getOpeningDifference({ ...review, openingInclusion }, totals) === 0;
  return (
    [review.openingInclusion, ...CONSISTENT_INCLUSIONS].find(agreesWithBank) ??
    review.openingInclusion
  );
}

export function summarizeReview(review: ImportReview): ReviewSummary {
  const { account, today } = review;
  const totals = sumReviewRows(review.rows, account.openingDate);
  const [changeThroughToday] = listRunningTotals(totals.changesByDate, [{ date: today }]);
  return {
    ...totals,
    balance: account.balance + getStartingBalanceChange(review, totals) + changeThroughToday,
    verification: verifyBalances(listRemainingDifferences(review, totals)),
    impliedOpeningBalance: findImpliedOpeningBalance(review, totals),
    mayHaveReversedSigns: hasUnusualInflows(review, totals),
  };
}
