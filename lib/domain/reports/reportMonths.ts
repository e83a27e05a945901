import { isValidDate, type DateRange, type IsoDate } from '../dates/dates';
import {
  getMonth,
  getMonthEnd,
  getMonthStart,
  listMonths,
  shiftMonth,
  type IsoMonth,
} from '../dates/months';

export const HISTORY_MONTH_COUNT = 12;

/** Returns the month of `today` when a link's `text` is missing or is not a month. */
export function parseReportMonth(text: string | undefined, today: IsoDate): IsoMonth {
  return text !== undefined && isValidDate(getMonthStart(text)) ? text : getMonth(today);
}

/** Returns the months that end with `month`, oldest first. */
export function listHistoryMonths(month: IsoMonth): IsoMonth[] {
  return listMonths(shiftMonth(month, 1 - HISTORY_MONTH_COUNT), month);
}

export function getHistoryRange(month: IsoMonth): DateRange {
  const [firstMonth] = listHistoryMonths(month);
  return { startDate: getMonthStart(firstMonth), endDate: getMonthEnd(month) };
}
