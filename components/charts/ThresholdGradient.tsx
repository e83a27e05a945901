import { LinearGradient } from '@shopify/react-native-skia';

type Props = { thresholdY: number; color: string; lowColor: string };

/** Keeps the whole stroke of a line that runs along the threshold in `color`. */
const TRANSITION_OFFSET = 1.25;

/** Paints its parent shape in `color` above the pixel row `thresholdY`, and `lowColor` below it. */
export function ThresholdGradient({ thresholdY, color, lowColor }: Props) {
  return (
    <LinearGradient
      start={{ x: 0, y: thresholdY + TRANSITION_OFFSET }}
      end={{ x: 0, y: thresholdY + TRANSITION_OFFSET + 1 }}
      colors={[color, lowColor]}
    />
  );
}
