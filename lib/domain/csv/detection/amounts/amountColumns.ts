import { findMaxItem } from '../../../statistics';
import { hasRole, type ColumnProfile } from '../columnProfiles';
import { listAmountCandidates, type AmountCandidate } from './amountCandidates';
import { findForeignLabelColumn } from './currencyColumn';
import { fitRunningBalance, type BalanceFit, type RowOrder } from './runningBalance';

type BalanceColumn = { column: ColumnProfile; fit: BalanceFit };

export type AmountLayout = AmountCandidate & {
  /** The column that is a running total of `amounts`. */
  balance: BalanceColumn | undefined;
  /** Whether another candidate with other values scores about as high. */
  isAmbiguous: boolean;
};

const BALANCE_WEIGHT = 3;
const MIN_SCORE_MARGIN = 0.75;
const MAX_CANDIDATE_COUNT = 8;

export function findAmountLayout(
  columns: ColumnProfile[],
  rowOrder: RowOrder,
  currencyCode: string,
): AmountLayout {
  const [best, ...others] = listAmountCandidates(columns, currencyCode)
    .sort(compareScores)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((candidate) => {
      const otherColumns = columns.filter((column) => !candidate.columns.includes(column));
      const balance = findRunningBalance(otherColumns, candidate.amounts, rowOrder);
      const score =
        candidate.score +
        BALANCE_WEIGHT * (balance?.fit.matchRatio ?? 0) -
        (findForeignLabelColumn(columns, candidate.columns, currencyCode) ? 0.5 : 0);
      return { ...candidate, balance, score };
    })
    .sort(compareScores);
  const namedColumn = columns.find(
    (column) => hasRole(column, 'amount', 'debit') && !hasRole(column, 'balance'),
  );
  if (!best) return createFallbackLayout(namedColumn ?? columns[0]);
  if (namedColumn && hasRole(best.columns[0], 'balance')) return createFallbackLayout(namedColumn);
  const isAmbiguous = others.some(
    (other) => best.score - other.score < MIN_SCORE_MARGIN && hasOtherAmounts(other, best),
  );
  return { ...best, isAmbiguous };
}

/** No column holds amounts. Mapping the named one lets the review list each row's value. */
function createFallbackLayout(column: ColumnProfile): AmountLayout {
  return {
    columns: [column],
    amounts: column.numbers,
    isNamedByHeader: false,
    score: 0,
    balance: undefined,
    isAmbiguous: true,
  };
}

/** A short file has too few rows for arithmetic, so the header alone can name the balance. */
export function findBalanceColumn(
  columns: ColumnProfile[],
  layout: AmountLayout,
): ColumnProfile | undefined {
  return (
    layout.balance?.column ??
    columns.find(
      (column) =>
        column.kind === 'number' && hasRole(column, 'balance') && !layout.columns.includes(column),
    )
  );
}

function findRunningBalance(
  columns: ColumnProfile[],
  amounts: AmountCandidate['amounts'],
  rowOrder: RowOrder,
): BalanceColumn | undefined {
  const balances = columns.flatMap((column) => {
    const fit = column.kind === 'number' && fitRunningBalance(amounts, column.numbers, rowOrder);
    if (!fit) return [];
    // One match in an unnamed column can be a coincidence, unless it is the only pair of rows.
    const isOnlyPair = fit.matchRatio === 1 && !hasRole(column, 'amount');
    const isProven = fit.changes.length > 1 || isOnlyPair || hasRole(column, 'balance');
    return isProven ? [{ column, fit }] : [];
  });
  return findMaxItem(balances, ({ fit }) => fit.matchRatio - (fit.isBeforeRow ? 0.01 : 0));
}

function hasOtherAmounts(candidate: AmountCandidate, best: AmountCandidate): boolean {
  return candidate.amounts.some(
    (amount, index) => amount && Math.abs(amount) !== Math.abs(best.amounts[index] ?? 0),
  );
}

function compareScores(left: AmountCandidate, right: AmountCandidate): number {
  return right.score - left.score;
}
