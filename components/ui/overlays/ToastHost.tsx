import { useIsFocused } from 'expo-router';
import { useEffect, useId, useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { DURATIONS_MS } from '@/constants/motion';
import { dismissToast, registerToastHost, useToastStore, type Toast } from '@/hooks/ui/toastStore';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { ScalePressable } from '../controls/ScalePressable';
import { Icon } from '../text/Icon';
import { Text } from '../text/Text';

type Props = {
  style?: StyleProp<ViewStyle>;
  /** Omits the toasts that were already visible when this host mounted. */
  omitsEarlierToasts?: boolean;
};

function ToastCard({ toast }: { toast: Toast }) {
  const styles = useStyles();
  const { id, message, isError, action } = toast;

  function runAction() {
    dismissToast(id);
    action?.onPress();
  }

  return (
    <Animated.View role="alert" entering={FadeIn.duration(DURATIONS_MS.fade)} style={styles.toast}>
      {isError && <Icon name="alert-circle" color="negativeOnToast" />}
      <Text variant="chip" color="onToast" style={styles.message}>
        {message}
      </Text>
      {action && (
        <ScalePressable aria-label={action.label} onPress={runAction} style={styles.action}>
          <Text variant="row" color="positiveOnToast">
            {action.label}
          </Text>
        </ScalePressable>
      )}
    </Animated.View>
  );
}

/** Every screen, sheet and dialog has a host. Only the topmost one shows the toasts. */
export function ToastHost({ style, omitsEarlierToasts = false }: Props) {
  const styles = useStyles();
  const hostId = useId();
  const isFocused = useIsFocused();
  const allToasts = useToastStore((state) => state.toasts);
  const [omittedToasts] = useState(omitsEarlierToasts ? allToasts : []);
  const toasts = allToasts.filter((toast) => !omittedToasts.includes(toast));
  const isTopmost = useToastStore((state) => state.hostIds.at(-1) === hostId);
  useEffect(() => (isFocused ? registerToastHost(hostId) : undefined), [hostId, isFocused]);

  if (!isTopmost || toasts.length === 0) return null;
  return (
    <View style={[styles.stack, style]}>
      {toasts.map((toast) => (
        <ToastCard key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stack: { gap: SPACING.sm, pointerEvents: 'box-none' },
  toast: {
    minHeight: SIZES.addButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.toast,
  },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
