import { RoundedRect } from '@shopify/react-native-skia';
import type { ColorName } from '@/constants/colors';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useLayoutWidth } from '@/hooks/ui/useLayoutWidth';
import { useColors } from '@/hooks/ui/useTheme';
import type { IsoMonth } from '@/lib/domain/dates/months';
import type { MinorUnits } from '@/lib/domain/money/money';
import { ChartFrame } from './ChartFrame';
import { createAmountAxis } from './chartGeometry';

type Props = {
  /** The accessibility label of the whole chart. */
  summary: string;
  months: readonly IsoMonth[];
  /** Each series has one value for each of `months`. */
  series: readonly { label: string; color: ColorName; values: readonly MinorUnits[] }[];
};

/** The part of a month's width that its bars fill. */
const GROUP_WIDTH_RATIO = 0.76;
const MAX_BAR_PITCH = 18;
const BAR_GAP = 1.5;
const BAR_RADIUS = 2.5;

export function BarChart({ summary, months, series }: Props) {
  const colors = useColors();
  const { formatMoney, formatMonth } = useFormatters();
  const { width, onLayout } = useLayoutWidth();

  const amountAxis = createAmountAxis(series.flatMap(({ values }) => values));
  const { toPixelY } = amountAxis;
  const monthWidth = width / months.length;
  const barPitch = Math.min((monthWidth * GROUP_WIDTH_RATIO) / series.length, MAX_BAR_PITCH);
  const getCenterX = (monthIndex: number) => (monthIndex + 0.5) * monthWidth;

  return (
    <ChartFrame
      summary={summary}
      plotWidth={width}
      onPlotLayout={onLayout}
      amountAxis={amountAxis}
      xLabels={months.map((month, index) => ({
        x: getCenterX(index),
        text: formatMonth(month, 'short'),
      }))}
      legend={series.map(({ label, color }) => ({ label, color, symbol: 'bar' }))}
      scrubPoints={months.map((_, index) => ({ x: getCenterX(index), y: toPixelY(0) }))}
      getTooltip={(index) => ({
        title: formatMonth(months[index]),
        lines: series.map(({ label, values }) => ({ label, value: formatMoney(values[index]) })),
      })}
      hasCursorDot={false}
    >
      {series.map(({ label, color, values }, seriesIndex) =>
        values.map((value, monthIndex) => (
          <RoundedRect
            key={`${label}-${months[monthIndex]}`}
            x={getCenterX(monthIndex) + (seriesIndex - series.length / 2) * barPitch + BAR_GAP / 2}
            y={toPixelY(Math.max(value, 0))}
            width={barPitch - BAR_GAP}
            height={Math.abs(toPixelY(value) - toPixelY(0))}
            r={BAR_RADIUS}
            color={colors[color]}
          />
        )),
      )}
    </ChartFrame>
  );
}
