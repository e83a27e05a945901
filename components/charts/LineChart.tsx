import { Circle, Path } from '@shopify/react-native-skia';
import { scaleLinear } from 'd3-scale';
import { Fragment } from 'react';
import type { ColorName } from '@/constants/colors';
import { useLayoutWidth } from '@/hooks/ui/useLayoutWidth';
import { useColors } from '@/hooks/ui/useTheme';
import type { MinorUnits } from '@/lib/domain/money/money';
import { ChartFrame } from './ChartFrame';
import { BAND_OPACITY, buildBandPath, createAmountAxis, PLOT_INSET } from './chartGeometry';
import type { AxisLabel, ChartPoint, LegendEntry, LineSeries } from './chartTypes';
import type { ScrubProps } from './ScrubLayer';
import { SeriesPath } from './SeriesPath';
import { ThresholdGradient } from './ThresholdGradient';

type Band = {
  label: string;
  color: ColorName;
  lowPoints: readonly ChartPoint[];
  highPoints: readonly ChartPoint[];
};

/** Markers without a label are not in the legend. */
type Markers = { label?: string; points: readonly ChartPoint[] };

type Props = ScrubProps & {
  /** The first series is drawn on top. */
  series: readonly LineSeries[];
  xDomain: readonly [number, number];
  /** Evenly spaced. Some are omitted when all do not fit. */
  xLabels: readonly AxisLabel[];
  /** A range around the first series. */
  band?: Band;
  threshold?: { label: string; amount: MinorUnits };
  markers?: Markers;
};

const MARKER_RADII = { sparse: 4, dense: 2 };
const MAX_SPARSE_MARKER_COUNT = 16;
const MARKER_OUTLINE_SCALE = 1.4;

function listLegendEntries(
  lines: readonly LineSeries[],
  band: Band | undefined,
  markers: Markers | undefined,
): LegendEntry[] {
  const entries = lines.map<LegendEntry>(({ label, color, isDashed }) => ({
    label,
    color,
    symbol: isDashed ? 'dashes' : 'line',
  }));
  if (band) entries.splice(1, 0, { label: band.label, color: band.color, symbol: 'band' });
  if (markers?.label !== undefined && markers.points.length > 0)
    entries.push({ label: markers.label, color: 'negativeFill', symbol: 'dot' });
  return entries;
}

export function LineChart({
  series,
  xDomain,
  xLabels,
  band,
  threshold,
  markers,
  scrubPoints,
  ...scrubProps
}: Props) {
  const colors = useColors();
  const { width, onLayout } = useLayoutWidth();

  const lines = [...series];
  if (threshold) {
    const points = xDomain.map((x) => ({ x, y: threshold.amount }));
    lines.splice(1, 0, {
      label: threshold.label,
      points,
      color: 'warningFill',
      curve: 'step',
      isDashed: true,
    });
  }
  const markerPoints = markers?.points ?? [];
  const markerRadius =
    markerPoints.length > MAX_SPARSE_MARKER_COUNT ? MARKER_RADII.dense : MARKER_RADII.sparse;
  const allPoints = [
    ...lines.flatMap(({ points }) => points),
    ...(band ? [...band.lowPoints, ...band.highPoints] : []),
    ...markerPoints,
  ];
  const amountAxis = createAmountAxis(allPoints.map(({ y }) => y));
  const toPixelX = scaleLinear(xDomain, [PLOT_INSET, width - PLOT_INSET]);
  const toPixels = (points: readonly ChartPoint[]) =>
    points.map(({ x, y }) => ({ x: toPixelX(x), y: amountAxis.toPixelY(y) }));
  const getThresholdY = ({ colorThreshold }: LineSeries) =>
    colorThreshold === undefined ? undefined : amountAxis.toPixelY(colorThreshold);
  const bandThresholdY = band && getThresholdY(series[0]);

  return (
    <ChartFrame
      {...scrubProps}
      plotWidth={width}
      onPlotLayout={onLayout}
      amountAxis={amountAxis}
      thresholdAmount={threshold?.amount}
      xLabels={xLabels.map(({ x, text }) => ({ x: toPixelX(x), text }))}
      legend={listLegendEntries(lines, band, markers)}
      scrubPoints={toPixels(scrubPoints)}
      hasCursorDot
    >
      {band && (
        <Path
          path={buildBandPath(toPixels(band.lowPoints), toPixels(band.highPoints))}
          color={colors[band.color]}
          opacity={BAND_OPACITY}
        >
          {bandThresholdY !== undefined && (
            <ThresholdGradient
              thresholdY={bandThresholdY}
              color={colors[band.color]}
              lowColor={colors.negativeFill}
            />
          )}
        </Path>
      )}
      {[...lines].reverse().map((line) => (
        <SeriesPath
          key={line.label}
          points={toPixels(line.points)}
          lineStyle={line}
          baselineY={amountAxis.toPixelY(0)}
          thresholdY={getThresholdY(line)}
          colors={colors}
        />
      ))}
      {toPixels(markerPoints).map(({ x, y }) => (
        <Fragment key={x}>
          <Circle cx={x} cy={y} r={markerRadius * MARKER_OUTLINE_SCALE} color={colors.card} />
          <Circle cx={x} cy={y} r={markerRadius} color={colors.negativeFill} />
        </Fragment>
      ))}
    </ChartFrame>
  );
}
