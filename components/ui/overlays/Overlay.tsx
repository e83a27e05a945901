import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { useCanShowModal } from '@/hooks/appLock/useAppLock';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { ToastHost } from './ToastHost';
import { WindowOverlay } from './WindowOverlay';

type Props = { onDismiss: () => void; children: ReactNode };

/** The scrim, keyboard avoidance and toasts around a sheet or dialog. */
export function Overlay({ onDismiss, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const topOffset = insets.top + SPACING.md;
  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onDismiss} style={styles.fill}>
      <Animated.View
        entering={FadeIn.duration(DURATIONS_MS.fade)}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={() => onDismiss()} style={styles.fill} />
      </Animated.View>
      {/* The content pads itself by the bottom inset, which the keyboard covers. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.fill, { paddingTop: topOffset }]}
      >
        {children}
      </KeyboardAvoidingView>
      <ToastHost omitsEarlierToasts style={[styles.toasts, { top: topOffset }]} />
    </View>
  );
}

type ModalProps = Props & { label: string };

function UnlockedOverlay({ label, onDismiss, children }: ModalProps) {
  if (!useCanShowModal()) return null;
  return (
    <WindowOverlay label={label} onAndroidBack={onDismiss}>
      <GestureHandlerRootView>
        <Overlay onDismiss={onDismiss}>{children}</Overlay>
      </GestureHandlerRootView>
    </WindowOverlay>
  );
}

/**
 * An Overlay above the route that mounts it. It hides while another route is on top, such as one
 * that a notification or "Open with" opened.
 */
export function ModalOverlay(props: ModalProps) {
  return useIsFocused() ? <UnlockedOverlay {...props} /> : null;
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  // Covers the title of a full-height sheet, and leaves its close button free.
  toasts: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg + SIZES.touchTarget + SPACING.sm,
    marginTop: SPACING.lg,
  },
}));
