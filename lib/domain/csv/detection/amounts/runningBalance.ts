import type { IsoDate } from '../../../dates/dates';
import { countItems, findMaxItem, getRatio } from '../../../statistics';

export type RowOrder = 'oldestFirst' | 'newestFirst' | 'unknown';

type ColumnNumbers = readonly (number | undefined)[];

/** How a column of balances follows a column of amounts. */
export type BalanceFit = {
  /** The fraction of balance changes that have the size of an amount. */
  matchRatio: number;
  /** Whether each balance is the one before its row's amount. */
  isBeforeRow: boolean;
  /** The rows whose balance changed by their amount, and the sign of that change over time. */
  changes: { rowIndex: number; sign: number }[];
};

const MIN_MATCH_RATIO = 0.5;

/** Returns undefined unless `balances` is a running total of `amounts`, whose signs are ignored. */
export function fitRunningBalance(
  amounts: ColumnNumbers,
  balances: ColumnNumbers,
  rowOrder: RowOrder,
): BalanceFit | undefined {
  // The change between two rows is the amount of the second in an oldest-first file, and of the
  // first in a newest-first one. Balances from before each row are the other way round.
  const orders: RowOrder[] = rowOrder === 'unknown' ? ['oldestFirst', 'newestFirst'] : [rowOrder];
  const fits = [false, true].flatMap((isBeforeRow) =>
    orders.map((order) => measureFit(amounts, balances, order === 'oldestFirst', isBeforeRow)),
  );
  const bestFit = findMaxItem(fits, ({ matchRatio }) => matchRatio);
  return bestFit && bestFit.matchRatio >= MIN_MATCH_RATIO ? bestFit : undefined;
}

function measureFit(
  amounts: ColumnNumbers,
  balances: ColumnNumbers,
  isOldestFirst: boolean,
  isBeforeRow: boolean,
): BalanceFit {
  const changes: BalanceFit['changes'] = [];
  let pairCount = 0;
  for (let index = 1; index < balances.length; index += 1) {
    const previousBalance = balances[index - 1];
    const balance = balances[index];
    if (previousBalance === undefined || balance === undefined) continue;
    pairCount += 1;
    const change = isOldestFirst ? balance - previousBalance : previousBalance - balance;
    const rowIndex = isOldestFirst === isBeforeRow ? index - 1 : index;
    if (change !== 0 && Math.abs(change) === Math.abs(amounts[rowIndex] ?? 0)) {
      changes.push({ rowIndex, sign: Math.sign(change) });
    }
  }
  return { matchRatio: pairCount === 0 ? 0 : changes.length / pairCount, isBeforeRow, changes };
}

/** Returns the fraction of balance changes that have the sign of their amount. */
export function getSignAgreement({ changes }: BalanceFit, amounts: ColumnNumbers): number {
  return getRatio(changes, ({ rowIndex, sign }) => Math.sign(amounts[rowIndex] ?? 0) === sign);
}

export function getRowOrder(dates: readonly IsoDate[]): RowOrder {
  const laterCount = countItems(dates.slice(1), (date, index) => date > dates[index]);
  const earlierCount = countItems(dates.slice(1), (date, index) => date < dates[index]);
  if (laterCount === earlierCount) return 'unknown';
  return laterCount > earlierCount ? 'oldestFirst' : 'newestFirst';
}
