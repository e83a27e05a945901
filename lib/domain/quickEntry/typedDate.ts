import type { DateOrder } from '../dates/dateOrder';
import {
  addDays,
  addMonths,
  createDate,
  expandTwoDigitYear,
  getDateParts,
  getWeekday,
  type IsoDate,
} from '../dates/dates';

const RELATIVE_DAYS = [
  { name: 'today', offset: 0 },
  { name: 'yesterday', offset: -1 },
  { name: 'tomorrow', offset: 1 },
];
// prettier-ignore
const WEEKDAY_NAMES = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
// prettier-ignore
const MONTH_NAMES = [
  'january', 'february', 'march', 'april', 'may', 'june',
  'july', 'august', 'september', 'october', 'november', 'december',
];

const MAX_MONTHS_AHEAD = 6;

/** A weekday means its latest occurrence, today included. */
function parseDayName(prefix: string, today: IsoDate): IsoDate | undefined {
  const relativeDay = RELATIVE_DAYS.find(({ name }) => name.startsWith(prefix));
  if (relativeDay) return addDays(today, relativeDay.offset);
  const weekday = WEEKDAY_NAMES.findIndex((name) => name.startsWith(prefix));
  return weekday === -1 ? undefined : addDays(today, -((getWeekday(today) - weekday + 7) % 7));
}

function isNumber(token: string): boolean {
  return /^\d+$/.test(token);
}

/** Returns 0, which is no month, for an unknown name. */
function parseMonth(token: string): number {
  if (isNumber(token)) return Number(token);
  return MONTH_NAMES.findIndex((name) => name.startsWith(token)) + 1;
}

function parseYear(token: string): number {
  const year = Number(token);
  return token.length === 2 ? expandTwoDigitYear(year) : year;
}

/** A month's name overrides `isDayFirst`. */
function parseMonthAndDay([first, second]: string[], isDayFirst: boolean): [number, number] {
  const isMonthSecond = !isNumber(second) || (isDayFirst && isNumber(first));
  return isMonthSecond ? [parseMonth(second), Number(first)] : [parseMonth(first), Number(second)];
}

/** "12/30" typed in January means the December that just ended. */
function inferYear(month: number, day: number, today: IsoDate): IsoDate | undefined {
  const { year } = getDateParts(today);
  const date = createDate(year, month, day);
  const isFarAhead = date !== undefined && date > addMonths(today, MAX_MONTHS_AHEAD);
  return isFarAhead ? createDate(year - 1, month, day) : date;
}

/**
 * Reads a day's name or its prefix ("yesterday", "fri"), a day of the current month ("3"), or a
 * date with or without its year ("1/3", "jan 3", "2027-01-03"). Returns undefined for other text.
 */
export function parseTypedDate(
  text: string,
  today: IsoDate,
  dateOrder: DateOrder,
): IsoDate | undefined {
  const tokens = text.toLowerCase().match(/\d+|[^\d\s.,/-]+/g) ?? [];
  const [first] = tokens;
  if (first === undefined || tokens.length > 3) return undefined;
  const isDayFirst = dateOrder === 'DMY';

  if (tokens.length === 1) {
    const { year, month } = getDateParts(today);
    return isNumber(first) ? createDate(year, month, Number(first)) : parseDayName(first, today);
  }
  if (tokens.length === 2) return inferYear(...parseMonthAndDay(tokens, isDayFirst), today);

  const isYearFirst = isNumber(first) && (first.length === 4 || dateOrder === 'YMD');
  return isYearFirst
    ? createDate(parseYear(first), ...parseMonthAndDay(tokens.slice(1), false))
    : createDate(parseYear(tokens[2]), ...parseMonthAndDay(tokens, isDayFirst));
}
