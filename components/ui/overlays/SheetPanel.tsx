import { useEffect, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { IconButton } from '../controls/IconButton';
import { ContentScrollView } from '../layout/ContentScrollView';
import { Text } from '../text/Text';

export type SheetContentProps = {
  title: string;
  /** Icon buttons beside the close button. */
  actions?: ReactNode;
  /** Otherwise the sheet is as tall as its content. */
  isFullHeight?: boolean;
  /** Set when `children` holds its own list, which also needs `isFullHeight`. */
  hasOwnScrollView?: boolean;
  /** Buttons or a keypad that stay above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

type Props = SheetContentProps & { onDismiss: () => void };

const DISMISS_DISTANCE = 96;
const SLIDE_TIMING = { duration: DURATIONS_MS.sheet, easing: Easing.out(Easing.cubic) };

export function SheetPanel({
  title,
  actions,
  isFullHeight,
  hasOwnScrollView,
  footer,
  children,
  onDismiss,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const translateY = useSharedValue(useWindowDimensions().height);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));
  useEffect(() => translateY.set(withTiming(0, SLIDE_TIMING)), [translateY]);

  // Only the header drags the sheet, so the gesture takes no touch from the scroll view.
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => translateY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onDismiss();
      translateY.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <Animated.View
      style={[
        styles.panel,
        isFullHeight && styles.fullHeightPanel,
        { paddingBottom: insets.bottom },
        slideStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <Text role="heading" variant="sheetTitle" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {actions}
            <IconButton icon="close" label="Close" onPress={onDismiss} />
          </View>
        </View>
      </GestureDetector>
      {hasOwnScrollView ? (
        children
      ) : (
        <ContentScrollView bottomPadding={footer ? SPACING.xs : SPACING.lg}>
          {children}
        </ContentScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    marginTop: 'auto',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderTopWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  fullHeightPanel: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.round,
    backgroundColor: colors.switchTrack,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  title: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
}));
