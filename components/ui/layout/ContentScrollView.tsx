import { createContext, useCallback, useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/layout';

/** A field passes its view on focus and null on blur, and the scroll view keeps it visible. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | undefined>(
  undefined,
);

type Props = {
  children: ReactNode;
  bottomPadding?: number;
  /** For a caller that scrolls it, such as a drag list. */
  ref?: RefObject<ScrollView | null>;
};

/** The scrolling body of a screen or sheet, with gutters and a gap between its children. */
export function ContentScrollView({ children, bottomPadding = SPACING.lg, ref }: Props) {
  const ownScrollViewRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? ownScrollViewRef;
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealField = useCallback(
    (field: View | null) => {
      focusedFieldRef.current = field;
      if (!field || !contentRef.current) return;
      field.measureLayout(contentRef.current, (_left, fieldTop, _width, fieldHeight) => {
        const { offset, height } = viewportRef.current;
        const minOffset = fieldTop + fieldHeight + SPACING.sm - height;
        const maxOffset = Math.max(0, fieldTop - SPACING.sm);
        const nextOffset = Math.min(Math.max(offset, minOffset), maxOffset);
        if (height > 0 && nextOffset !== offset) scrollViewRef.current?.scrollTo({ y: nextOffset });
      });
    },
    [scrollViewRef],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealField(focusedFieldRef.current); // The keyboard shrinks the viewport after focus.
      }}
      contentContainerStyle={styles.container}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingBottom: bottomPadding }]}
      >
        <FocusedFieldContext value={revealField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
