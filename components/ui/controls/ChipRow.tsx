import { createContext, useCallback, useRef, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from 'react-native';
import { SIZES, SPACING } from '@/constants/layout';

type Props = { children: ReactNode };

/** A selected chip passes its layout, and the row scrolls it to the center. */
export const SelectedChipContext = createContext<((layout: LayoutRectangle) => void) | undefined>(
  undefined,
);

/** One line of chips that scrolls sideways through the screen's gutters. */
export function ChipRow({ children }: Props) {
  const scrollViewRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const centerChip = useCallback(
    ({ x, width }: LayoutRectangle) =>
      scrollViewRef.current?.scrollTo({ x: Math.max(0, x - (windowWidth - width) / 2) }),
    [windowWidth],
  );
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <SelectedChipContext value={centerChip}>{children}</SelectedChipContext>
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: Props) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { minHeight: SIZES.touchTarget, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
