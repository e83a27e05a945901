import type { DateOrder } from '../../dates/dateOrder';
import { addDays, createDate, expandTwoDigitYear, type IsoDate } from '../../dates/dates';
import { DATE_FORMATS } from '../csvMapping';
import { findMonth, isDateFillerWord } from '../vocabulary/dateWords';
import { normalizeWords } from '../vocabulary/termMatcher';
import { normalizeNumberText } from './numberText';

/** A date's parts, before their order is known. */
type DateText = { numbers: string[]; namedMonth: number | undefined };

const MAX_DATE_LENGTH = 64;
const CLOCK_TIME_PATTERN =
  /(?:T|\b)\d{1,2}[:h]\d\d(?::\d\d(?:[.,]\d+)?)?\s*(?:[ap]\.?\s?m\b\.?)?\s*(?:(?:z|utc|gmt|[a-z]{1,2}[sd]t|[cew]et|msk)\b)?\s*(?:[+-]\d\d?:?(?:\d\d)?(?![./\d-]))?/i;
const DOTTED_TIME_PATTERN = /^(\d+[./-]\d+[./-]\d+)[ T-]\d{1,6}(?:\.[\d.]*)?$/;
const COMPACT_TIME_PATTERN = /^((?:19|20)\d{6})[ T]?[0-2]\d[0-5]\d[0-5]\d(?:[.[Z].*)?$/;
const NUMERIC_DATE_PATTERN = /^\d[\d\s./-]*$/;
const YEAR_LAST_PATTERN = /^(\d\d)(\d\d)(\d\d|\d{4})$/;
const COMPACT_DATE_PATTERNS: Record<DateOrder, RegExp> = {
  DMY: YEAR_LAST_PATTERN,
  MDY: YEAR_LAST_PATTERN,
  YMD: /^(\d\d|\d{4})(\d\d)(\d\d)$/,
};

/** A spreadsheet's count of days, for the years 1982 to 2064. */
const SERIAL_DATE_PATTERN = /^[3-5]\d{4}$/;
const SERIAL_DATE_EPOCH = '1899-12-30';

const BUDDHIST_ERA_OFFSET = 543;
const MIN_BUDDHIST_YEAR = 2513;
const JAPANESE_YEAR_PATTERN = /^(H|R|平成|令和)(\d\d?)(?=[./年])/;
const JAPANESE_ERA_OFFSETS: Record<string, number> = { H: 1988, 平成: 1988, R: 2018, 令和: 2018 };
const MINGUO_ERA_OFFSET = 1911;
const MINGUO_YEAR_PATTERN = /^1[0-2]\d$/;

/** Returns undefined when `text` contains a word that no date contains. Times are dropped. */
export function splitDateText(text: string): DateText | undefined {
  if (text.length > MAX_DATE_LENGTH) return undefined;
  const dateText = normalizeNumberText(text)
    .replace(JAPANESE_YEAR_PATTERN, (_, era, year) =>
      String(JAPANESE_ERA_OFFSETS[era] + Number(year)),
    )
    .replace(COMPACT_TIME_PATTERN, '$1')
    .replace(CLOCK_TIME_PATTERN, ' ')
    .replace(DOTTED_TIME_PATTERN, '$1');
  const numbers = dateText.match(/\d+/g);
  if (!numbers || dateText.startsWith('-')) return undefined;
  if (NUMERIC_DATE_PATTERN.test(dateText)) return { numbers, namedMonth: undefined };

  const words = normalizeWords(dateText).split(' ').filter(Boolean);
  // The last candidate is the month, because "mar" before a date is Tuesday.
  const monthWord = numbers.length === 2 ? words.findLast(findMonth) : undefined;
  if (words.some((word) => word !== monthWord && !isDateFillerWord(word))) return undefined;
  return { numbers, namedMonth: monthWord ? findMonth(monthWord) : undefined };
}

/** A four-digit first year or a month name fixes the order, regardless of `dateOrder`. */
export function resolveDate(
  { numbers, namedMonth }: DateText,
  dateOrder: DateOrder,
): IsoDate | undefined {
  if (namedMonth !== undefined) {
    const [first, last] = numbers;
    const isYearFirst = first.length > 2 || (dateOrder === 'YMD' && last.length <= 2);
    const month = String(namedMonth);
    return isYearFirst ? joinDate(first, month, last) : joinDate(last, month, first);
  }
  if (numbers.length === 1) return resolveCompactDate(numbers[0], dateOrder);
  if (numbers.length !== 3) return undefined;
  const [first, second, last] = numbers;
  if (dateOrder === 'YMD' || first.length > 2) return joinDate(first, second, last);
  return dateOrder === 'DMY' ? joinDate(last, second, first) : joinDate(last, first, second);
}

export function parseDate(text: string, dateOrder: DateOrder): IsoDate | undefined {
  const dateText = splitDateText(text);
  return dateText && resolveDate(dateText, dateOrder);
}

export function isDateInAnyOrder(text: string): boolean {
  const dateText = splitDateText(text);
  return dateText !== undefined && DATE_FORMATS.some((order) => resolveDate(dateText, order));
}

function resolveCompactDate(digits: string, dateOrder: DateOrder): IsoDate | undefined {
  if (SERIAL_DATE_PATTERN.test(digits)) return addDays(SERIAL_DATE_EPOCH, Number(digits));
  const numbers = COMPACT_DATE_PATTERNS[dateOrder].exec(digits)?.slice(1);
  return numbers && resolveDate({ numbers, namedMonth: undefined }, dateOrder);
}

function joinDate(year: string, month: string, day: string): IsoDate | undefined {
  if (month.length > 2 || day.length > 2 || year.length > 4) return undefined;
  return createDate(toGregorianYear(year), Number(month), Number(day));
}

function toGregorianYear(digits: string): number {
  const year = Number(digits);
  if (digits.length === 2) return expandTwoDigitYear(year);
  if (MINGUO_YEAR_PATTERN.test(digits)) return year + MINGUO_ERA_OFFSET;
  return year >= MIN_BUDDHIST_YEAR ? year - BUDDHIST_ERA_OFFSET : year;
}
