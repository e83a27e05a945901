import { visitInChunks, type ChunkedTask } from '../chunkedTask';
import type { CsvRow } from '../csv/csvRow';
import type { DateRange } from '../dates/dates';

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
