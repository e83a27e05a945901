import { LineChart } from '@/components/charts/LineChart';
import { useFormatters } from '@/hooks/app/useFormatters';
import { getDateParts } from '@/lib/domain/dates/dates';
import { getMonthEnd, shiftMonth } from '@/lib/domain/dates/months';
import type { CumulativeSpending } from '@/lib/domain/reports/dailyTotals';
import type { SpendingReport } from '@/lib/domain/reports/spendingReport';

type Props = { report: SpendingReport };

const LABELED_DAYS = [1, 8, 15, 22, 29];
const ORIGIN = { x: 0, y: 0 };

function toPoints(cumulativeSpending: readonly CumulativeSpending[]) {
  return cumulativeSpending.map(({ spent }, index) => ({ x: index + 1, y: spent }));
}

/** The month's running total against the previous month's, by day of the month. */
export function CumulativeChart({ report }: Props) {
  const { formatMoney, formatMonth } = useFormatters();
  const { month } = report.budget;
  const current = {
    label: formatMonth(month, 'long'),
    points: toPoints(report.cumulativeSpending),
  };
  const previous = {
    label: formatMonth(shiftMonth(month, -1), 'long'),
    points: toPoints(report.previousCumulativeSpending),
  };
  const dayCount = Math.max(getDateParts(getMonthEnd(month)).day, previous.points.length);
  const totalsText = [current, previous]
    .map(({ label, points }) => `${formatMoney(points.at(-1)?.y ?? 0)} in ${label}`)
    .join(', ');

  function getTooltip(dayIndex: number) {
    const lines = [current, previous]
      .filter(({ points }) => dayIndex < points.length)
      .map(({ label, points }) => ({ label, value: formatMoney(points[dayIndex].y) }));
    return { title: `Through day ${dayIndex + 1}`, lines };
  }

  return (
    <LineChart
      summary={`Spending by day: ${totalsText}`}
      series={[
        {
          ...current,
          points: [ORIGIN, ...current.points],
          color: 'positiveFill',
          curve: 'smooth',
          isFilled: true,
          hasEndDot: true,
        },
        {
          ...previous,
          points: [ORIGIN, ...previous.points],
          color: 'textMuted',
          curve: 'smooth',
          isDashed: true,
        },
      ]}
      xDomain={[0, dayCount]}
      xLabels={LABELED_DAYS.filter((day) => day <= dayCount).map((day) => ({
        x: day,
        text: String(day),
      }))}
      scrubPoints={[...current.points, ...previous.points.slice(current.points.length)]}
      getTooltip={getTooltip}
    />
  );
}
