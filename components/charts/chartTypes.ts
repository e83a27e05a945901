import type { ColorName } from '@/constants/colors';

/** In a chart's props, `x` is in any linear unit and `y` is an amount in minor units. */
export type ChartPoint = { x: number; y: number };

export type LineStyle = {
  color: ColorName;
  /** A step line holds each value until the next point. */
  curve: 'smooth' | 'step' | 'linear';
  isDashed?: boolean;
  isFilled?: boolean;
  hasEndDot?: boolean;
};

export type LineSeries = LineStyle & {
  label: string;
  /** In ascending order of `x`. */
  points: readonly ChartPoint[];
  /** The line turns red below this amount. */
  colorThreshold?: number;
};

export type AxisLabel = { x: number; text: string };

export type LegendEntry = {
  label: string;
  color: ColorName;
  symbol: 'line' | 'dashes' | 'band' | 'bar' | 'dot';
};

export type TooltipLine = { label: string; value: string; color?: ColorName };

export type TooltipContent = { title: string; lines: readonly TooltipLine[] };
