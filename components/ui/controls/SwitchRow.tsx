import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { OPACITIES } from '@/constants/colors';
import { RADII } from '@/constants/layout';
import { PRESS_SPRING } from '@/constants/motion';
import { playHaptic } from '@/hooks/ui/haptics';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { Row, type RowProps } from '../layout/Row';

type Props = Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'leading' | 'disabled'> & {
  value: boolean;
  onChange: (value: boolean) => void;
};

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

/** A row that toggles when tapped anywhere. */
export function SwitchRow({ value, onChange, ...rowProps }: Props) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, PRESS_SPRING) }],
  }));

  function toggleValue() {
    playHaptic('selection');
    onChange(!value);
  }

  return (
    <Row
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={toggleValue}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.activeTrack,
            rowProps.disabled && styles.disabledTrack,
          ]}
        >
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: RADII.round,
    backgroundColor: colors.switchTrack,
  },
  activeTrack: { backgroundColor: colors.positiveFill },
  disabledTrack: { opacity: OPACITIES.disabled },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADII.round,
    backgroundColor: colors.switchThumb,
  },
}));
