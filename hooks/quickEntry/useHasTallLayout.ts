import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_SAFE_AREA_HEIGHT = 820;

/** Whether the form still fits above the system keyboard with taller rows and wider spacing. */
export function useHasTallLayout(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom >= MIN_SAFE_AREA_HEIGHT;
}
