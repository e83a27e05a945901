import { Canvas } from '@shopify/react-native-skia';
import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';
import { useLayoutWidth } from '@/hooks/ui/useLayoutWidth';
import { useColors } from '@/hooks/ui/useTheme';
import { PLOT_INSET } from './chartGeometry';
import { SeriesPath } from './SeriesPath';

type Props = { values: readonly number[]; accessibilityLabel: string };

const HEIGHT = 56;

/** Reserves height for the fill beneath the lowest value. */
const BOTTOM_INSET = 12;

/** A trend line without axes. It is green, or neutral when the last value is negative. */
export function Sparkline({ values, accessibilityLabel }: Props) {
  const colors = useColors();
  const { width, onLayout } = useLayoutWidth();
  const toPixelX = scaleLinear([0, values.length - 1], [1, width - PLOT_INSET]);
  const toPixelY = scaleLinear(
    [Math.min(...values), Math.max(...values)],
    [HEIGHT - BOTTOM_INSET, PLOT_INSET],
  );
  const color = (values.at(-1) ?? 0) < 0 ? 'textSecondary' : 'positiveFill';
  return (
    <View accessible role="img" aria-label={accessibilityLabel} onLayout={onLayout}>
      <Canvas style={styles.canvas}>
        {width > 0 && (
          <SeriesPath
            points={values.map((value, index) => ({ x: toPixelX(index), y: toPixelY(value) }))}
            lineStyle={{ color, curve: 'smooth', isFilled: true, hasEndDot: true }}
            baselineY={HEIGHT}
            colors={colors}
          />
        )}
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { height: HEIGHT },
});
