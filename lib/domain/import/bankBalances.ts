import { visitInChunks, type ChunkedTask } from '../chunkedTask';
import type { CsvRow } from '../csv/csvRow';
import type { IsoDate } from '../dates/dates';
import { sortByDate } from '../dates/sortByDate';
import type { DatedBalance } from '../ledger/datedBalance';
import type { MinorUnits } from '../money/money';
import { addAmountOnDate, listRunningTotals } from './amountsByDate';

/**
 * Returns the bank's closing balance on each date that has one, oldest first. `rows` are in posting
 * order. A row that was posted late still counts on its own date, as it does in the ledger.
 */
export function* listBankBalances(rows: readonly CsvRow[]): ChunkedTask<DatedBalance[]> {
  const amountsByDate = new Map<IsoDate, MinorUnits>();
  // The balance before the first row, as each date's last stated balance implies it.
  const initialBalancesByDate = new Map<IsoDate, MinorUnits>();
  let postedTotal = 0;
  yield* visitInChunks(rows, ({ date, amount, balance }) => {
    postedTotal += amount;
    addAmountOnDate(amountsByDate, date, amount);
    if (balance !== null) initialBalancesByDate.set(date, balance - postedTotal);
  });

  const days = sortByDate(
    [...initialBalancesByDate].map(([date, initialBalance]) => ({ date, initialBalance })),
  );
  const totals = listRunningTotals(amountsByDate, days);
  return days.map(({ date, initialBalance }, index) => ({
    date,
    balance: initialBalance + totals[index],
  }));
}
