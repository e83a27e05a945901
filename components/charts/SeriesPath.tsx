import { Circle, DashPathEffect, LinearGradient, Path } from '@shopify/react-native-skia';
import type { Colors } from '@/constants/colors';
import { buildAreaPath, buildLinePath } from './chartGeometry';
import type { ChartPoint, LineStyle } from './chartTypes';

type Props = {
  /** In pixels. */
  points: readonly ChartPoint[];
  lineStyle: LineStyle;
  /** The pixel row at which a fill has faded out. */
  baselineY: number;
  /** The pixel row below which the line is red. */
  thresholdY?: number;
  colors: Colors;
};

const FILL_OPACITY = 0.26;
const END_DOT_RADIUS = 3.5;
const DASH_INTERVALS = [4, 4];
const STROKE_WIDTHS = { solid: 2.25, dashed: 1.5 };

function findFarthestY(points: readonly ChartPoint[], baselineY: number): number {
  return points.reduce(
    (farthestY, { y }) =>
      Math.abs(y - baselineY) > Math.abs(farthestY - baselineY) ? y : farthestY,
    baselineY,
  );
}

/** One line inside a Skia canvas. */
export function SeriesPath({ points, lineStyle, baselineY, thresholdY, colors }: Props) {
  const { curve, isDashed, isFilled, hasEndDot } = lineStyle;
  const color = colors[lineStyle.color];
  const lastPoint = points.at(-1);
  if (!lastPoint) return null;
  return (
    <>
      {isFilled && (
        <Path path={buildAreaPath(points, curve, baselineY)} opacity={FILL_OPACITY}>
          <LinearGradient
            start={{ x: 0, y: findFarthestY(points, baselineY) }}
            end={{ x: 0, y: baselineY }}
            colors={[color, `${color}00`]}
          />
        </Path>
      )}
      <Path
        path={buildLinePath(points, curve)}
        color={color}
        style="stroke"
        strokeWidth={isDashed ? STROKE_WIDTHS.dashed : STROKE_WIDTHS.solid}
        strokeCap={isDashed ? 'butt' : 'round'}
        strokeJoin="round"
      >
        {thresholdY !== undefined && (
          // The offset keeps the whole stroke of a line that runs along the threshold in `color`.
          <LinearGradient
            start={{ x: 0, y: thresholdY + STROKE_WIDTHS.solid / 2 }}
            end={{ x: 0, y: thresholdY + STROKE_WIDTHS.solid }}
            colors={[color, colors.negativeFill]}
          />
        )}
        {isDashed && <DashPathEffect intervals={DASH_INTERVALS} />}
      </Path>
      {hasEndDot && <Circle cx={lastPoint.x} cy={lastPoint.y} r={END_DOT_RADIUS} color={color} />}
    </>
  );
}
