import type { AxisLabel, ChartPoint } from '@/components/charts/chartTypes';
import type { Formatters } from '@/lib/domain/appEnvironment';
import { addDays, toDayNumber, type DateRange, type IsoDate } from '@/lib/domain/dates/dates';
import { getMonth, getMonthStart, listMonths } from '@/lib/domain/dates/months';
import { getBalanceBounds, listMonthlyBalances } from '@/lib/domain/forecast/monthlyBalances';
import { sliceProjection, type Projection } from '@/lib/domain/forecast/projection';
import type { DatedBalance } from '@/lib/domain/ledger/datedBalance';

const WEEK_OFFSETS = [7, 14, 21, 28];
const MID_MONTH_OFFSET = 14;

export function toChartPoint({ date, balance }: DatedBalance): ChartPoint {
  return { x: toDayNumber(date), y: balance };
}

/** Returns the corners of a step line: the balance before and after each day's items. */
export function listStepBalances(projection: Projection, range: DateRange): DatedBalance[] {
  const days = sliceProjection(projection, range);
  return days.flatMap<DatedBalance>((day, index) =>
    index === 0 ? [day] : [{ date: day.date, balance: days[index - 1].balance }, day],
  );
}

/** The low edge also has a point on each of `markerDates`, so that no marker is below it. */
export function buildBandEdges(projection: Projection, markerDates: Iterable<IsoDate>) {
  const monthlyDates = listMonthlyBalances(projection).map(({ date }) => date);
  const lowDates = [...new Set([...monthlyDates, ...markerDates])].sort();
  return {
    lowPoints: lowDates.map((date) => toChartPoint(getBalanceBounds(projection, date).low)),
    highPoints: monthlyDates.map((date) => toChartPoint(getBalanceBounds(projection, date).high)),
  };
}

export function listWeekLabels({ startDate }: DateRange, { formatDate }: Formatters): AxisLabel[] {
  return WEEK_OFFSETS.map((offset) => addDays(startDate, offset)).map((date) => ({
    x: toDayNumber(date),
    text: formatDate(date),
  }));
}

/** Each label is centered on its month. */
export function listMonthLabels(range: DateRange, { formatMonth }: Formatters): AxisLabel[] {
  return listMonths(getMonth(range.startDate), getMonth(range.endDate))
    .map((month) => addDays(getMonthStart(month), MID_MONTH_OFFSET))
    .filter((date) => date >= range.startDate && date < range.endDate)
    .map((date) => ({ x: toDayNumber(date), text: formatMonth(getMonth(date), 'short') }));
}
