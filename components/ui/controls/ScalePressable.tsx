import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { OPACITIES } from '@/constants/colors';
import { PRESS_SPRING, PRESSED_SCALE } from '@/constants/motion';

type Props = Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> & {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every button: it shrinks and dims while pressed, and fades when disabled. */
export function ScalePressable({ role = 'button', disabled, style, ...pressableProps }: Props) {
  const pressProgress = useSharedValue(0);
  const isFaded = disabled && !pressableProps['aria-busy']; // A busy button must stay readable.
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isFaded ? OPACITIES.disabled : interpolate(pressProgress.get(), [0, 1], [1, 0.75]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_SCALE]) }],
  }));
  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
