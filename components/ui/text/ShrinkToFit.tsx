import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutWidth } from '@/hooks/ui/useLayoutWidth';

type Props = { children: ReactNode; isCentered?: boolean };

const UNCONSTRAINED_WIDTH = 2000;

/**
 * Keeps one line of content whole by scaling it down to the parent's width. The parent must not
 * take its width from its content.
 */
export function ShrinkToFit({ children, isCentered = false }: Props) {
  const { width: availableWidth, onLayout: onFrameLayout } = useLayoutWidth();
  const { width: contentWidth, onLayout: onContentLayout } = useLayoutWidth();
  const scale =
    availableWidth > 0 && contentWidth > availableWidth ? availableWidth / contentWidth : 1;
  return (
    <View style={styles.frame} onLayout={onFrameLayout}>
      <View style={[styles.track, isCentered && styles.centeredTrack]}>
        <View
          style={{ transform: [{ scale }], transformOrigin: isCentered ? 'center' : 'left' }}
          onLayout={onContentLayout}
        >
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', overflow: 'hidden' },
  track: { width: UNCONSTRAINED_WIDTH, alignItems: 'flex-start' },
  centeredTrack: { alignSelf: 'center', alignItems: 'center' },
});
