import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 780;

/** Returns whether decoration, such as a logo, would push a screen's content out of view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
