import {
  useKeyboardHandler,
  useKeyboardState,
  type NativeEvent,
} from 'react-native-keyboard-controller';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** `overlapHeight` is the padding that a sheet's Overlay adds for the system keyboard. */
export function useKeyboardOverlap() {
  const bottomInset = useSafeAreaInsets().bottom;
  const overlapHeight = useSharedValue(0);
  // An input without a soft keyboard can still report a visible one, of height 0.
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible && keyboard.height > 0);

  function updateOverlap({ height, progress }: NativeEvent) {
    'worklet';
    overlapHeight.set(Math.max(0, height - progress * bottomInset));
  }

  // Overlay follows every frame, whereas useReanimatedKeyboardAnimation skips to the last on iOS.
  useKeyboardHandler({ onMove: updateOverlap, onEnd: updateOverlap }, [bottomInset]);

  return { isKeyboardOpen, overlapHeight };
}
