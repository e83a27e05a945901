import { getDateParts, MAX_DATE, MIN_DATE, type IsoDate } from '../dates/dates';
import { getMonth, type IsoMonth } from '../dates/months';

const FUTURE_YEAR_COUNT = 10;

/** The budget reaches the end of the tenth year after `today`, within the valid dates. */
export function isViewableMonth(month: IsoMonth, today: IsoDate): boolean {
  const lastMonth = `${getDateParts(today).year + FUTURE_YEAR_COUNT}-12`;
  return month >= getMonth(MIN_DATE) && month <= getMonth(MAX_DATE) && month <= lastMonth;
}
