import { visitInChunks, type ChunkedTask } from '../csv/chunkedTask';
import type { CsvRow } from '../csv/csvRow';
import type { DateRange, IsoDate } from '../dates/dates';
import type { MinorUnits } from '../money/money';

export type DayBalance = { date: IsoDate; balance: MinorUnits };

export function addToDate(
  amountsByDate: Map<IsoDate, MinorUnits>,
  date: IsoDate,
  amount: MinorUnits,
): void {
  amountsByDate.set(date, (amountsByDate.get(date) ?? 0) + amount);
}

/** Returns the total of `amountsByDate` through each of the ascending `days`. */
export function listRunningTotals(
  amountsByDate: ReadonlyMap<IsoDate, MinorUnits>,
  days: readonly { date: IsoDate }[],
): MinorUnits[] {
  const amountDates = [...amountsByDate.keys()].sort();
  let index = 0;
  let total = 0;
  return days.map(({ date }) => {
    for (; index < amountDates.length && amountDates[index] <= date; index += 1) {
      total += amountsByDate.get(amountDates[index]) ?? 0;
    }
    return total;
  });
}

/** `rows` must not be empty. */
export function getDateRange(rows: readonly CsvRow[]): DateRange {
  let startDate = rows[0].date;
  let endDate = startDate;
  rows.forEach(({ date }) => {
    if (date < startDate) startDate = date;
    if (date > endDate) endDate = date;
  });
  return { startDate, endDate };
}

function continuesBalance(previousRow: CsvRow, row: CsvRow): boolean {
  return previousRow.balance !== null && previousRow.balance + row.amount === row.balance;
}

/**
 * Returns the rows in the order in which the bank posted them. The dates give the direction of the
 * file. The running balance gives the direction within a day, which some banks do not reverse.
 */
export function* orderChronologically(rows: readonly CsvRow[]): ChunkedTask<CsvRow[]> {
  const days: CsvRow[][] = [];
  let forwardScore = 0;
  yield* visitInChunks(rows, (row) => {
    const previousRow = days.at(-1)?.at(-1);
    if (previousRow?.date !== row.date) {
      days.push([row]);
      return;
    }
    days[days.length - 1].push(row);
    if (continuesBalance(previousRow, row)) forwardScore += 1;
    if (continuesBalance(row, previousRow)) forwardScore -= 1;
  });

  const isNewestFirst = rows.length > 1 && rows[0].date > rows[rows.length - 1].date;
  const isDayReversed = forwardScore === 0 ? isNewestFirst : forwardScore < 0;
  const orderedRows: CsvRow[] = [];
  yield* visitInChunks(isNewestFirst ? days.reverse() : days, (dayRows) => {
    if (isDayReversed) dayRows.reverse();
    dayRows.forEach((row) => orderedRows.push(row));
  });
  return orderedRows;
}

/**
 * Returns the bank's closing balance on each date that has one, oldest first. `rows` are in posting
 * order. A row that was posted late still counts on its own date, as it does in the ledger.
 */
export function* listBankBalances(rows: readonly CsvRow[]): ChunkedTask<DayBalance[]> {
  const amountsByDate = new Map<IsoDate, MinorUnits>();
  // The balance before the first row, as each date's last stated balance implies it.
  const initialBalancesByDate = new Map<IsoDate, MinorUnits>();
  let postedTotal = 0;
  yield* visitInChunks(rows, ({ date, amount, balance }) => {
    postedTotal += amount;
    addToDate(amountsByDate, date, amount);
    if (balance !== null) initialBalancesByDate.set(date, balance - postedTotal);
  });

  const days = [...initialBalancesByDate]
    .map(([date, initialBalance]) => ({ date, initialBalance }))
    .sort((left, right) => (left.date < right.date ? -1 : 1));
  const totals = listRunningTotals(amountsByDate, days);
  return days.map(({ date, initialBalance }, index) => ({
    date,
    balance: initialBalance + totals[index],
  }));
}
