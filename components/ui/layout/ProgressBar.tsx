import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { Tone } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { createThemedStyles, useColors } from '@/hooks/ui/useTheme';

type Props = {
  /** Clamped to 0 through 1. */
  ratio: number;
  tone?: Tone;
  isLarge?: boolean;
  /** Draws a tick, such as the elapsed part of the month. */
  markerRatio?: number;
};

function toPercentage(ratio: number): `${number}%` {
  return `${Math.min(Math.max(ratio, 0), 1) * 100}%`;
}

/** Decorative: the text beside it gives the figure. */
export function ProgressBar({ ratio, tone, isLarge, markerRatio }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const width = toPercentage(ratio);
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(width, { duration: DURATIONS_MS.bar }),
  }));
  const backgroundColor = tone ? colors[`${tone}Fill`] : colors.textSecondary;
  return (
    <View aria-hidden style={[styles.track, isLarge && styles.largeTrack]}>
      <Animated.View style={[styles.fill, { backgroundColor }, fillStyle]} />
      {markerRatio !== undefined && (
        <View style={[styles.marker, { left: toPercentage(markerRatio) }]} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 4, borderRadius: RADII.round, backgroundColor: colors.border },
  largeTrack: { height: 10 },
  fill: { height: '100%', borderRadius: RADII.round },
  marker: {
    position: 'absolute',
    top: -4,
    bottom: -4,
    width: 2,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
