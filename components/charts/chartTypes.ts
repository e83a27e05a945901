import type { ColorName } from '@/constants/colors';

/** In a chart's props, `x` is in any linear unit and `y` is an amount in minor units. */
export type ChartPoint = { x: number; y: number };

export type LineStyle = {
  color: ColorName;
  /** A step line holds each value until the next point. */
  curve: 'smooth' | 'step';
  isDashed?: boolean;
  isFilled?: boolean;
  hasEndDot?: boolean;
};

/** `points` are in ascending order of `x`. */
export type LineSeries = LineStyle & { label: string; points: readonly ChartPoint[] };

export type AxisLabel = { x: number; text: string };

export type LegendEntry = {
  label: string;
  color: ColorName;
  symbol: 'line' | 'dashes' | 'band' | 'bar' | 'dot';
};

export type TooltipLine = { label: string; value: string; color?: ColorName };

export type TooltipContent = { title: string; lines: readonly TooltipLine[] };
