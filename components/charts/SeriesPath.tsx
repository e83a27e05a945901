import { Circle, DashPathEffect, Group, LinearGradient, Path } from '@shopify/react-native-skia';
import type { Colors } from '@/constants/colors';
import { buildAreaPath, buildLinePath } from './chartGeometry';
import type { ChartPoint, LineStyle } from './chartTypes';
import { ThresholdGradient } from './ThresholdGradient';

type Props = {
  /** In pixels. */
  points: readonly ChartPoint[];
  lineStyle: LineStyle;
  /** The pixel row toward which a fill fades out, from either side. */
  baselineY: number;
  /** The pixel row below which the line is red. */
  thresholdY?: number;
  colors: Colors;
};

const FILL_OPACITY = 0.26;
const END_DOT_RADIUS = 3.5;
const DASH_INTERVALS = [4, 4];
const STROKE_WIDTHS = { solid: 2.25, dashed: 1.5 };

/** One line inside a Skia canvas. */
export function SeriesPath({ points, lineStyle, baselineY, thresholdY, colors }: Props) {
  const lastPoint = points.at(-1);
  if (!lastPoint) return null;

  const { curve, isDashed, isFilled, hasEndDot } = lineStyle;
  const color = colors[lineStyle.color];
  const lowColor = thresholdY === undefined ? color : colors.negativeFill;
  const endColor = thresholdY !== undefined && lastPoint.y > thresholdY ? lowColor : color;
  const fillHeight = Math.max(...points.map(({ y }) => Math.abs(y - baselineY)));
  return (
    <Group>
      {isFilled && fillHeight > 0 && (
        <Path path={buildAreaPath(points, curve, baselineY)} opacity={FILL_OPACITY}>
          <LinearGradient
            start={{ x: 0, y: baselineY - fillHeight }}
            end={{ x: 0, y: baselineY + fillHeight }}
            colors={[color, `${color}00`, `${lowColor}00`, lowColor]}
            positions={[0, 0.5, 0.5, 1]}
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
          <ThresholdGradient thresholdY={thresholdY} color={color} lowColor={lowColor} />
        )}
        {isDashed && <DashPathEffect intervals={DASH_INTERVALS} />}
      </Path>
      {hasEndDot && (
        <Circle cx={lastPoint.x} cy={lastPoint.y} r={END_DOT_RADIUS} color={endColor} />
      )}
    </Group>
  );
}
