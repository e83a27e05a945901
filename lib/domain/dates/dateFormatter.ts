import { createUtcDateFormat } from './createUtcDateFormat';
import { countDaysBetween, getDateParts, type IsoDate } from './dates';
import { getMonthStart, type IsoMonth } from './months';

const DATE_STYLES = {
  /** Jan 7, with the year when it is not the current one. */
  short: { month: 'short', day: 'numeric' },
  /** Thu, Jan 7, with the year when it is not the current one. */
  weekday: { weekday: 'short', month: 'short', day: 'numeric' },
  /** January 7, with the year when it is not the current one. */
  long: { month: 'long', day: 'numeric' },
  /** January 7, 2027 */
  full: { year: 'numeric', month: 'long', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const MONTH_STYLES = {
  /** Jan */
  short: { month: 'short' },
  /** January */
  long: { month: 'long' },
  /** January 2027 */
  full: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const RELATIVE_DAY_NAMES: Partial<Record<number, string>> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

export type DateFormatter = {
  formatDate: (date: IsoDate, style?: keyof typeof DATE_STYLES) => string;
  /** "Today", "Yesterday", "Tomorrow", or the weekday style. */
  formatRelativeDate: (date: IsoDate) => string;
  formatMonth: (month: IsoMonth, style?: keyof typeof MONTH_STYLES) => string;
  formatWeekdayInitial: (date: IsoDate) => string;
};

export function createDateFormatter(languageTag: string, today: IsoDate): DateFormatter {
  // Constructing an Intl.DateTimeFormat is slow on Android, so each is built on first use.
  const formatCache = new Map<string, Intl.DateTimeFormat>();

  function formatWithOptions(date: IsoDate, options: Intl.DateTimeFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    const dateTimeFormat = formatCache.get(cacheKey) ?? createUtcDateFormat(languageTag, options);
    formatCache.set(cacheKey, dateTimeFormat);
    return dateTimeFormat.format(new Date(date));
  }

  function formatDate(date: IsoDate, style: keyof typeof DATE_STYLES = 'short'): string {
    const isCurrentYear = getDateParts(date).year === getDateParts(today).year;
    const options = DATE_STYLES[style];
    return formatWithOptions(date, isCurrentYear ? options : { ...options, year: 'numeric' });
  }

  return {
    formatDate,
    formatRelativeDate: (date) =>
      RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatDate(date, 'weekday'),
    formatMonth: (month, style = 'full') =>
      formatWithOptions(getMonthStart(month), MONTH_STYLES[style]),
    formatWeekdayInitial: (date) => formatWithOptions(date, { weekday: 'narrow' }),
  };
}
