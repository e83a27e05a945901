import { getDateParts, MAX_DATE, MIN_DATE, type IsoDate } from '../dates/dates';
import { getMonth, getMonthEnd, type IsoMonth } from '../dates/months';

const FUTURE_YEAR_COUNT = 10;

/** The budget reaches the end of the tenth year after `today`, within the valid dates. */
export function isViewableMonth(month: IsoMonth, today: IsoDate): boolean {
  const lastMonth = `${getDateParts(today).year + FUTURE_YEAR_COUNT}-12`;
  return month >= getMonth(MIN_DATE) && month <= getMonth(MAX_DATE) && month <= lastMonth;
}

/** Returns the elapsed share of `month`, counting `today`, or undefined for any other month. */
export function getElapsedRatio(month: IsoMonth, today: IsoDate): number | undefined {
  if (month !== getMonth(today)) return undefined;
  return getDateParts(today).day / getDateParts(getMonthEnd(month)).day;
}
