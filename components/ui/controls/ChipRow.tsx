import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '@/constants/layout';

type Props = { children: ReactNode };

/** One line of chips that scrolls sideways through the screen's gutters. */
export function ChipRow({ children }: Props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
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
