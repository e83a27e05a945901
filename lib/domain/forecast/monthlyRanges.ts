import type { DateRange } from '../dates/dates';
import { getMonth, getMonthRange, listMonths } from '../dates/months';
import {
  findHighestBalance,
  findLowestBalance,
  sliceProjection,
  type DailyBalance,
  type Projection,
} from './projection';

type MonthlyRange = { lowest: DailyBalance; highest: DailyBalance; closing: DailyBalance };

/** The first and last months cover only their days inside `range`. */
export function listMonthlyRanges(projection: Projection, range: DateRange): MonthlyRange[] {
  return listMonths(getMonth(range.startDate), getMonth(range.endDate)).map((month) => {
    const { startDate, endDate } = getMonthRange(month);
    const days = sliceProjection(projection, {
      startDate: startDate < range.startDate ? range.startDate : startDate,
      endDate: endDate > range.endDate ? range.endDate : endDate,
    });
    return {
      lowest: findLowestBalance(days),
      highest: findHighestBalance(days),
      closing: days[days.length - 1],
    };
  });
}
