import { visitInChunks, type ChunkedTask } from '../../chunkedTask';
import { getLocaleDateOrder, type DateOrder } from '../../dates/dateOrder';
import { countDaysBetween, MAX_DATE, MIN_DATE, type IsoDate } from '../../dates/dates';
import type { CsvFile } from '../csvFile';
import { DATE_FORMATS } from '../csvMapping';
import { createDateTextGetter } from '../reading/dateTextGetter';
import { resolveDate, splitDateText } from '../values/dateText';
import type { ColumnProfile } from './columnProfiles';
import type { DetectionContext } from './detectionContext';

/** The date column as one order reads it. */
type ColumnReading = { order: DateOrder; dates: IsoDate[]; minDate: IsoDate; maxDate: IsoDate };

const YEAR_FIRST_PATTERN = /^\D*\d{3,4}\D/;
const DOTTED_DATE_PATTERN = /^\d\d?\. ?\d\d?\./;
const MAX_USUAL_DAY_COUNT = 364;
/** Banks list payments that are booked a few days ahead. */
const MAX_FUTURE_DAY_COUNT = 7;

/**
 * Returns the orders that the whole date column allows and reads differently, most likely first.
 */
export function* listDateFormats(
  file: CsvFile,
  dateColumn: ColumnProfile,
  context: DetectionContext,
): ChunkedTask<DateOrder[]> {
  const sampleDates = dateColumn.filledValues;
  if (sampleDates.every((value) => YEAR_FIRST_PATTERN.test(value))) return ['YMD'];

  const localeOrder = getLocaleDateOrder(context.languageTag);
  const isDotted = sampleDates.some((value) => DOTTED_DATE_PATTERN.test(value));
  const usualOrder = isDotted && localeOrder === 'MDY' ? 'DMY' : localeOrder;

  let readings = yield* readColumn(file, dateColumn.index);
  readings = filterTopReadings(readings, ({ dates }) => dates.length);
  if (readings[0].dates.length === 0) return [usualOrder];
  // No country writes the month first with periods, but a month-first user might type it.
  if (isDotted && localeOrder !== 'MDY') {
    readings = filterTopReadings(readings, ({ order }) => Number(order !== 'MDY'));
  }
  const rankedReadings = rankReadings(readings, usualOrder, context.today);
  const [topReading] = rankedReadings;
  return rankedReadings
    .filter(
      (reading) => reading === topReading || isAlternative(reading, topReading, context.today),
    )
    .filter(
      (reading, index, candidates) =>
        candidates.findIndex((other) => hasSameDates(other, reading)) === index,
    )
    .map(({ order }) => order);
}

function* readColumn(file: CsvFile, columnIndex: number): ChunkedTask<ColumnReading[]> {
  const readings = DATE_FORMATS.map((order): ColumnReading => ({
    order,
    dates: [],
    minDate: MAX_DATE,
    maxDate: MIN_DATE,
  }));
  const getDateText = createDateTextGetter(file, columnIndex);
  const visitedValues = new Set<string>();
  yield* visitInChunks(file.records, (record) => {
    const value = getDateText(record);
    if (visitedValues.has(value)) return;
    visitedValues.add(value);
    const dateText = splitDateText(value);
    for (const reading of readings) {
      const date = dateText && resolveDate(dateText, reading.order);
      if (!date) continue;
      reading.dates.push(date);
      if (date < reading.minDate) reading.minDate = date;
      if (date > reading.maxDate) reading.maxDate = date;
    }
  });
  return readings;
}

function rankReadings(readings: ColumnReading[], usualOrder: DateOrder, today: IsoDate) {
  const minSpan = Math.min(...readings.map(countSpanDays));
  const getPenalty = (reading: ColumnReading) => {
    const isInFuture = countDaysBetween(today, reading.maxDate) > MAX_FUTURE_DAY_COUNT;
    const isTooLong = countSpanDays(reading) > Math.max(MAX_USUAL_DAY_COUNT, 2 * minSpan);
    return 4 * Number(isTooLong) + 2 * Number(isInFuture) + Number(reading.order !== usualOrder);
  };
  return [...readings].sort(
    (left, right) =>
      getPenalty(left) - getPenalty(right) || countSpanDays(left) - countSpanDays(right),
  );
}

/**
 * Almost any two-digit year is also a valid day. Swapping them is an ambiguity only when the
 * statement then covers a shorter period, or an equally long and more recent one.
 */
function isAlternative(reading: ColumnReading, topReading: ColumnReading, today: IsoDate): boolean {
  if (reading.order !== 'YMD' && topReading.order !== 'YMD') return true;
  if (countSpanDays(reading) !== countSpanDays(topReading))
    return countSpanDays(reading) < countSpanDays(topReading);
  return reading.maxDate > topReading.maxDate && reading.maxDate <= today;
}

function countSpanDays({ minDate, maxDate }: ColumnReading): number {
  return countDaysBetween(minDate, maxDate);
}

function hasSameDates(left: ColumnReading, right: ColumnReading): boolean {
  return left.dates.every((date, index) => date === right.dates[index]);
}

function filterTopReadings(
  readings: ColumnReading[],
  getScore: (reading: ColumnReading) => number,
) {
  if (readings.length === 1) return readings;
  const scores = readings.map(getScore);
  return readings.filter((_, index) => scores[index] === Math.max(...scores));
}
