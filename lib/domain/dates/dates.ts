import { utc } from '@date-fns/utc';
import { addMonths as addCalendarMonths } from 'date-fns/addMonths';

/** A calendar date as YYYY-MM-DD. It has no time zone, and sorts as text. */
export type IsoDate = string;

export type DateRange = { startDate: IsoDate; endDate: IsoDate };

export const MIN_DATE: IsoDate = '1970-01-01';
export const MAX_DATE: IsoDate = '2100-12-31';

const DAY_MS = 86_400_000;
const TWO_DIGIT_YEAR_PIVOT = 70;

/** Returns the count of days since 1970-01-01. */
export function toDayNumber(date: IsoDate): number {
  return Date.parse(date) / DAY_MS;
}

function toIsoDate(utcDate: Date): IsoDate {
  return utcDate.toISOString().slice(0, 10);
}

/** Returns undefined for a day that does not exist or lies outside MIN_DATE to MAX_DATE. */
export function createDate(year: number, month: number, day: number): IsoDate | undefined {
  const utcDate = new Date(Date.UTC(year, month - 1, day));
  const exists =
    utcDate.getUTCFullYear() === year &&
    utcDate.getUTCMonth() === month - 1 &&
    utcDate.getUTCDate() === day;
  if (!exists) return undefined;
  const date = toIsoDate(utcDate);
  return date >= MIN_DATE && date <= MAX_DATE ? date : undefined;
}

/** Returns the year from 1970 to 2069 that ends in `twoDigitYear`. */
export function expandTwoDigitYear(twoDigitYear: number): number {
  return twoDigitYear + (twoDigitYear < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900);
}

/** `month` counts from 1. */
export function getDateParts(date: IsoDate): { year: number; month: number; day: number } {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

export function isValidDate(text: string): boolean {
  const { year, month, day } = getDateParts(text);
  return createDate(year, month, day) === text;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(new Date(Date.parse(date) + dayCount * DAY_MS));
}

/** Clamps the day to the length of the resulting month. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addCalendarMonths(date, monthCount, { in: utc }));
}

export function getEarlierDate(left: IsoDate, right: IsoDate): IsoDate {
  return left < right ? left : right;
}

export function getLaterDate(left: IsoDate, right: IsoDate): IsoDate {
  return left > right ? left : right;
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Includes both ends. */
export function listDates(startDate: IsoDate, endDate: IsoDate): IsoDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}

/** 0 is Sunday. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay();
}
