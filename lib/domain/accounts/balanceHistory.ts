import { addDays, listDates, type DateRange, type IsoDate } from '../dates/dates';
import { sumField, type MinorUnits } from '../money/money';

export const HISTORY_DAY_COUNT = 30;

/** `outflow` is zero or negative. */
export type DailyCashFlow = { date: IsoDate; inflow: MinorUnits; outflow: MinorUnits };

export type BalanceHistory = {
  /** The balance before the first day, then each day's closing balance. */
  balances: MinorUnits[];
  inflow: MinorUnits;
  outflow: MinorUnits;
};

export function getBalanceHistoryRange(today: IsoDate): DateRange {
  return { startDate: addDays(today, 1 - HISTORY_DAY_COUNT), endDate: today };
}

/** `closingBalance` is the balance on `endDate`. `cashFlows` omits days without a transaction. */
export function buildBalanceHistory(
  closingBalance: MinorUnits,
  cashFlows: readonly DailyCashFlow[],
  { startDate, endDate }: DateRange,
): BalanceHistory {
  const inflow = sumField(cashFlows, 'inflow');
  const outflow = sumField(cashFlows, 'outflow');
  const changeByDate = new Map(
    cashFlows.map((cashFlow) => [cashFlow.date, cashFlow.inflow + cashFlow.outflow]),
  );
  let balance = closingBalance - inflow - outflow;
  const balances = [balance];
  for (const date of listDates(startDate, endDate)) {
    balance += changeByDate.get(date) ?? 0;
    balances.push(balance);
  }
  return { balances, inflow, outflow };
}
