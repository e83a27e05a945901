import type { LineSeries, TooltipContent, TooltipLine } from '@/components/charts/chartTypes';
import { LineChart } from '@/components/charts/LineChart';
import type { ColorName } from '@/constants/colors';
import { useFormatters } from '@/hooks/app/useFormatters';
import { toDayNumber } from '@/lib/domain/dates/dates';
import { addEverydaySpending } from '@/lib/domain/forecast/everydaySpending';
import type { AccountForecast, ScopedForecast } from '@/lib/domain/forecast/forecast';
import { listMonthlyBalances } from '@/lib/domain/forecast/monthlyBalances';
import {
  FORECAST_MONTH_COUNT,
  getForecastRange,
  sliceProjection,
  type Projection,
} from '@/lib/domain/forecast/projection';
import type { DatedBalance } from '@/lib/domain/ledger/datedBalance';
import { getLowBalanceColor } from '../itemDisplay';
import { listItemLines, summarizeChart } from './chartText';
import {
  buildBandEdges,
  listMonthLabels,
  listStepBalances,
  listWeekLabels,
  toChartPoint,
} from './forecastSeries';

type Props = {
  forecast: ScopedForecast;
  accounts: readonly AccountForecast[];
  monthCount: number;
  /** The projection without a simulated purchase, drawn for comparison. */
  baseline?: Projection;
};

/** A year with more steps than this is unreadable as a step line, and is drawn by month instead. */
const MAX_YEARLY_STEP_COUNT = 12;

const EVERYDAY_LABEL = 'With everyday spending';

function getLineColor({ account, minimum }: ScopedForecast, days: Projection): ColorName {
  if (minimum !== null && days.every(({ balance }) => balance < minimum)) return 'negativeFill';
  return account?.type === 'credit' ? 'textSecondary' : 'positiveFill';
}

export function ForecastChart({ forecast, accounts, monthCount, baseline }: Props) {
  const formatters = useFormatters();
  const { today, account, projection, minimum, everydayAmount } = forecast;
  const range = getForecastRange(today, monthCount);
  const days = sliceProjection(projection, range);
  const shortfalls = forecast.shortfalls.filter(({ date }) => date <= range.endDate);
  const shortfallDates = new Set(shortfalls.map(({ date }) => date));
  const minThreshold = account?.minThreshold ?? null;
  const hasEverydayLine = everydayAmount < 0;
  const color = getLineColor(forecast, days);

  const isMonthly =
    monthCount === FORECAST_MONTH_COUNT && projection.length > MAX_YEARLY_STEP_COUNT;
  const curve = isMonthly ? 'smooth' : 'linear';
  const listBalances = (source: Projection) =>
    isMonthly ? listMonthlyBalances(source) : listStepBalances(source, range);
  const balances = listBalances(projection);
  const applyEverydaySpending = (day: DatedBalance) =>
    addEverydaySpending(day, everydayAmount, today);

  function buildComparison(label: string, comparedBalances: DatedBalance[]): LineSeries {
    const points = comparedBalances.map(toChartPoint);
    return { label, points, curve, color: 'textMuted', isDashed: true };
  }

  const series: LineSeries[] = [
    {
      label: isMonthly ? 'Month end' : 'Balance',
      points: balances.map(toChartPoint),
      curve,
      color,
      isFilled: !isMonthly,
      hasEndDot: true,
      colorThreshold: minimum ?? undefined,
    },
  ];
  if (hasEverydayLine)
    series.push(buildComparison(EVERYDAY_LABEL, balances.map(applyEverydaySpending)));
  if (baseline) series.push(buildComparison('Without the purchase', listBalances(baseline)));

  function buildBalanceLine(label: string, { balance }: DatedBalance): TooltipLine {
    const value = formatters.formatMoney(balance);
    return { label, value, color: getLowBalanceColor(balance, minimum) };
  }

  function getTooltip(dayIndex: number): TooltipContent {
    const day = days[dayIndex];
    const lines = [
      ...listItemLines(day.items, accounts, formatters),
      buildBalanceLine('Balance', day),
    ];
    if (hasEverydayLine) lines.push(buildBalanceLine(EVERYDAY_LABEL, applyEverydaySpending(day)));
    return { title: formatters.formatRelativeDate(day.date), lines };
  }

  return (
    <LineChart
      summary={summarizeChart(account?.name ?? 'all accounts', days, shortfalls, formatters)}
      series={series}
      xDomain={[toDayNumber(range.startDate), toDayNumber(range.endDate)]}
      xLabels={
        monthCount === 1 ? listWeekLabels(range, formatters) : listMonthLabels(range, formatters)
      }
      band={
        isMonthly
          ? { label: 'Low to high', color, ...buildBandEdges(projection, shortfallDates) }
          : undefined
      }
      threshold={minThreshold === null ? undefined : { label: 'Minimum', amount: minThreshold }}
      markers={{
        // A marker under the line of the minimum needs no legend.
        label: minThreshold === null ? 'Shortfall' : undefined,
        points: days.filter(({ date }) => shortfallDates.has(date)).map(toChartPoint),
      }}
      scrubPoints={days.map(toChartPoint)}
      getTooltip={getTooltip}
    />
  );
}
