import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { RADII, SIZES } from '@/constants/layout';
import { useScrubSelection } from '@/hooks/charts/useScrubSelection';
import { useLayoutWidth } from '@/hooks/ui/useLayoutWidth';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { ChartTooltip } from './ChartTooltip';
import type { ChartPoint, TooltipContent } from './chartTypes';

export type ScrubProps = {
  /** The accessibility label of the whole chart. A change clears the selection. */
  summary: string;
  /** The points at which the cursor can stop, in ascending order of `x`. */
  scrubPoints: readonly ChartPoint[];
  getTooltip: (scrubIndex: number) => TooltipContent;
};

type Props = ScrubProps & { hasCursorDot: boolean };

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const DOT_SIZE = 12;

function describeTooltip({ title, lines }: TooltipContent): string {
  return [title, ...lines.map(({ label, value }) => `${label} ${value}`)].join(', ');
}

/** Holds the selection above the canvas, so scrubbing redraws no path. Points are in pixels. */
export function ScrubLayer({ summary, scrubPoints, getTooltip, hasCursorDot }: Props) {
  const styles = useStyles();
  const { width, onLayout } = useLayoutWidth();
  const { selectedIndex, moveSelection, gesture } = useScrubSelection(
    scrubPoints.map(({ x }) => x),
  );
  const currentIndex = selectedIndex ?? 0;
  const point = scrubPoints[currentIndex];
  const tooltip = getTooltip(currentIndex);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // role="slider" does not set the adjustable trait on iOS.
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuemin={0}
        aria-valuemax={scrubPoints.length - 1}
        aria-valuenow={currentIndex}
        aria-valuetext={describeTooltip(tooltip)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveSelection(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={onLayout}
        style={StyleSheet.absoluteFill}
      >
        {selectedIndex !== undefined && (
          <View style={styles.selection}>
            <View style={[styles.cursor, { left: point.x }]} />
            {hasCursorDot && <View style={[styles.dot, { left: point.x, top: point.y }]} />}
            <ChartTooltip content={tooltip} anchor={point} chartWidth={width} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  selection: { flex: 1, pointerEvents: 'none' },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: SIZES.border,
    marginLeft: -SIZES.border / 2,
    backgroundColor: colors.textMuted,
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
}));
