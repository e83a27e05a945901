import { Canvas, Rect } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { SIZES, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/ui/useTheme';
import type { MinorUnits } from '@/lib/domain/money/money';
import { AmountLabels, HorizontalLabels } from './ChartAxes';
import { PLOT_HEIGHT, type AmountAxis } from './chartGeometry';
import { ChartLegend } from './ChartLegend';
import type { AxisLabel, LegendEntry } from './chartTypes';
import { ScrubLayer, type ScrubProps } from './ScrubLayer';

type Props = ScrubProps & {
  plotWidth: number;
  onPlotLayout: (event: LayoutChangeEvent) => void;
  amountAxis: AmountAxis;
  thresholdAmount?: MinorUnits;
  xLabels: readonly AxisLabel[];
  legend: readonly LegendEntry[];
  hasCursorDot: boolean;
  /** Skia elements, drawn above the grid. */
  children: ReactNode;
};

/** The grid, axes, legend and scrubbing that every chart shares. Positions are in pixels. */
export function ChartFrame({
  plotWidth,
  onPlotLayout,
  amountAxis,
  thresholdAmount,
  xLabels,
  legend,
  children,
  ...scrubProps
}: Props) {
  const colors = useColors();
  const isMeasured = plotWidth > 0;
  return (
    <View style={styles.frame}>
      <View style={styles.aboveLegend}>
        <View style={styles.plotRow}>
          <View aria-hidden onLayout={onPlotLayout} style={styles.plot}>
            <Canvas style={styles.canvas}>
              {amountAxis.ticks.map((tick) => (
                <Rect
                  key={tick}
                  x={0}
                  y={Math.floor(amountAxis.toPixelY(tick))}
                  width={plotWidth}
                  height={SIZES.border}
                  color={colors.border}
                />
              ))}
              {isMeasured && children}
            </Canvas>
          </View>
          <AmountLabels axis={amountAxis} thresholdAmount={thresholdAmount} />
          {scrubProps.scrubPoints.length > 0 && (
            <ScrubLayer key={scrubProps.summary} {...scrubProps} />
          )}
        </View>
        <HorizontalLabels labels={isMeasured ? xLabels : []} />
      </View>
      <ChartLegend entries={legend} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.sm },
  // A tall tooltip extends below the plot, and must cover the labels and the legend there.
  aboveLegend: { zIndex: 1 },
  plotRow: { zIndex: 1, flexDirection: 'row', gap: SPACING.sm },
  plot: { flex: 1 },
  canvas: { height: PLOT_HEIGHT },
});
