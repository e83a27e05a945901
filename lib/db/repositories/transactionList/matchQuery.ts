import type { SqlParameters } from '@/lib/db/sqlConnection';
import type { SearchQuery } from '@/lib/domain/transactionList/searchQuery';
import type { TransactionFilter } from '@/lib/domain/transactionList/transactionFilter';
import type { PageCursor } from '@/lib/domain/transactionList/transactionPage';

export type MatchCriteria = Omit<TransactionFilter, 'searchText'> & {
  search?: SearchQuery;
  /** Only older rows match. */
  cursor?: PageCursor;
};

type RowSource = { condition: string; matchedAmount: string };

const SPLIT_PART_SOURCE: RowSource = {
  // The unary plus forces a scan of splits in date order, which stops at the end of a page.
  condition: `category_id IS NULL AND kind = 'split' AND +id IN (
                SELECT transaction_id FROM split_parts WHERE category_id IS $categoryId)`,
  matchedAmount: `(SELECT SUM(amount) FROM split_parts
                   WHERE transaction_id = transactions.id AND category_id IS $categoryId)`,
};

function toWholeRowSource(condition: string): RowSource {
  return { condition, matchedAmount: 'amount' };
}

/** Each source uses its own index. Joined by OR, they would sort a category's whole history. */
function listRowSources(categoryChoice: MatchCriteria['categoryChoice']): RowSource[] {
  switch (categoryChoice) {
    case undefined:
      return [toWholeRowSource('TRUE')];
    case 'spending':
      return [toWholeRowSource("kind IN ('standard', 'split')")];
    case 'income':
      return [toWholeRowSource("category_id IS NULL AND kind = 'income'")];
    case 'transfer':
      return [toWholeRowSource("category_id IS NULL AND kind = 'transfer'")];
    case 'uncategorized':
      return [toWholeRowSource("category_id IS NULL AND kind = 'standard'"), SPLIT_PART_SOURCE];
    default:
      return [toWholeRowSource('category_id = $categoryId'), SPLIT_PART_SOURCE];
  }
}

function getSearchCondition({ amountRange }: SearchQuery): string {
  const textCondition = 'instr(search_text, $searchTerm) > 0';
  if (!amountRange) return textCondition;
  return `(${textCondition} OR abs(amount) BETWEEN $minAmount AND $maxAmount)`;
}

function listConditions(criteria: MatchCriteria): string[] {
  const { accountId, categoryChoice, payeeKey, startDate, endDate, search, cursor } = criteria;
  const conditions: string[] = [];
  // The unary plus forces SQLite to use the category's index, which selects far fewer rows.
  const accountColumn = categoryChoice === undefined ? 'account_id' : '+account_id';
  if (accountId !== undefined) conditions.push(`${accountColumn} = $accountId`);
  if (payeeKey !== undefined) conditions.push('payee_key = $payeeKey');
  if (startDate !== undefined) conditions.push('date >= $startDate');
  // An index seeks to one upper bound, and a cursor is never after endDate.
  if (cursor) conditions.push('(date, sequence) < ($cursorDate, $cursorSequence)');
  else if (endDate !== undefined) conditions.push('date <= $endDate');
  if (search) conditions.push(getSearchCondition(search));
  return conditions;
}

function toParameters({
  categoryChoice,
  search,
  cursor,
  ...criteria
}: MatchCriteria): SqlParameters {
  return {
    accountId: criteria.accountId ?? null,
    payeeKey: criteria.payeeKey ?? null,
    startDate: criteria.startDate ?? null,
    endDate: criteria.endDate ?? null,
    categoryId: categoryChoice === 'uncategorized' ? null : (categoryChoice ?? null),
    ...(cursor && { cursorDate: cursor.date, cursorSequence: cursor.sequence }),
    ...(search && { searchTerm: search.term, ...search.amountRange }),
  };
}

/**
 * Builds an unordered SELECT of `columns` and `matchedAmount` from the matching transactions.
 * `columns` is interpolated, so it must come from source code. Every criterion is a parameter.
 */
export function buildMatchQuery(
  columns: string,
  criteria: MatchCriteria,
): { sql: string; parameters: SqlParameters } {
  const conditions = listConditions(criteria);
  const selects = listRowSources(criteria.categoryChoice).map(
    ({ condition, matchedAmount }) =>
      `SELECT ${columns}, ${matchedAmount} AS matchedAmount
       FROM transactions WHERE ${[condition, ...conditions].join(' AND ')}`,
  );
  return { sql: selects.join(' UNION ALL '), parameters: toParameters(criteria) };
}
