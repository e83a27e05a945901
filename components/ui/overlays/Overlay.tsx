import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { useCanShowModal } from '@/hooks/appLock/useAppLock';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { ToastHost } from './ToastHost';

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

/** An Overlay above the current route. It is visible while it is mounted. */
export function ModalOverlay({ label, onDismiss, children }: Props & { label: string }) {
  const canShowModal = useCanShowModal();
  return (
    // iOS refuses to present a modal while another one animates out, so none has a native animation.
    <Modal
      aria-label={label}
      visible={canShowModal}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={() => onDismiss()}
    >
      <GestureHandlerRootView>
        <Overlay onDismiss={onDismiss}>{children}</Overlay>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  toasts: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
}));
