import { splitIntoChunks } from '../collections';
import {
  addDays,
  addMonths,
  getDateParts,
  getWeekday,
  listDates,
  type DateRange,
  type IsoDate,
} from './dates';

/** A calendar month as YYYY-MM. It sorts as text. */
export type IsoMonth = string;

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function getMonthStart(month: IsoMonth): IsoDate {
  return `${month}-01`;
}

export function getMonthEnd(month: IsoMonth): IsoDate {
  return addDays(addMonths(getMonthStart(month), 1), -1);
}

export function getMonthRange(month: IsoMonth): DateRange {
  return { startDate: getMonthStart(month), endDate: getMonthEnd(month) };
}

export function shiftMonth(month: IsoMonth, monthCount: number): IsoMonth {
  return getMonth(addMonths(getMonthStart(month), monthCount));
}

/** Includes both ends. */
export function listMonths(startMonth: IsoMonth, endMonth: IsoMonth): IsoMonth[] {
  const start = getDateParts(getMonthStart(startMonth));
  const end = getDateParts(getMonthStart(endMonth));
  const length = (end.year - start.year) * 12 + end.month - start.month + 1;
  return Array.from({ length }, (_, index) => shiftMonth(startMonth, index));
}

/** Returns rows of seven cells for a calendar grid. A cell outside `month` is null. */
export function listCalendarWeeks(month: IsoMonth, firstWeekday: number): (IsoDate | null)[][] {
  const dates = listDates(getMonthStart(month), getMonthEnd(month));
  const leadingCellCount = (getWeekday(dates[0]) - firstWeekday + 7) % 7;
  const length = Math.ceil((leadingCellCount + dates.length) / 7) * 7;
  const cells = Array.from({ length }, (_, index) => dates[index - leadingCellCount] ?? null);
  return splitIntoChunks(cells, 7);
}

/** Returns the elapsed share of `month`, counting `today`, or undefined for any other month. */
export function getElapsedRatio(month: IsoMonth, today: IsoDate): number | undefined {
  if (month !== getMonth(today)) return undefined;
  return getDateParts(today).day / getDateParts(getMonthEnd(month)).day;
}
