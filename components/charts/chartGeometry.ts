import { scaleLinear } from 'd3-scale';
import { area, curveLinear, curveMonotoneX, curveStepAfter, line } from 'd3-shape';
import type { MinorUnits } from '@/lib/domain/money/money';
import type { ChartPoint, LineStyle } from './chartTypes';

export const PLOT_HEIGHT = 148;

/** Keeps a stroke or a marker at the edge of the data inside the canvas. */
export const PLOT_INSET = 6;

export const BAND_OPACITY = 0.18;

const APPROXIMATE_TICK_COUNT = 3;

/** The top of the axis when every amount is zero. */
const DEFAULT_MAX_AMOUNT: MinorUnits = 10_000;

// A monotone curve never overshoots, so it shows no amount beyond those in the data.
const CURVES = { smooth: curveMonotoneX, step: curveStepAfter, linear: curveLinear };

export type AmountAxis = { ticks: MinorUnits[]; toPixelY: (amount: MinorUnits) => number };

/** The axis always includes zero, so that heights are comparable. */
export function createAmountAxis(amounts: readonly MinorUnits[]): AmountAxis {
  const minAmount = Math.min(0, ...amounts);
  const maxAmount = Math.max(0, ...amounts);
  const scale = scaleLinear(
    [minAmount, minAmount === maxAmount ? DEFAULT_MAX_AMOUNT : maxAmount],
    [PLOT_HEIGHT - PLOT_INSET, PLOT_INSET],
  );
  return { ticks: scale.ticks(APPROXIMATE_TICK_COUNT).filter(Number.isInteger), toPixelY: scale };
}

function toCoordinates(points: readonly ChartPoint[]): [number, number][] {
  return points.map(({ x, y }) => [x, y]);
}

// Each function below takes points in pixels and returns an SVG path.

export function buildLinePath(points: readonly ChartPoint[], curve: LineStyle['curve']): string {
  return line().curve(CURVES[curve])(toCoordinates(points)) ?? '';
}

export function buildAreaPath(
  points: readonly ChartPoint[],
  curve: LineStyle['curve'],
  baselineY: number,
): string {
  return area().y0(baselineY).curve(CURVES[curve])(toCoordinates(points)) ?? '';
}

/** The two edges need not share their `x` values. */
export function buildBandPath(
  lowPoints: readonly ChartPoint[],
  highPoints: readonly ChartPoint[],
): string {
  const highEdge = buildLinePath(highPoints, 'smooth');
  const reversedLowEdge = buildLinePath([...lowPoints].reverse(), 'smooth');
  return `${highEdge}${reversedLowEdge.replace('M', 'L')}Z`;
}
