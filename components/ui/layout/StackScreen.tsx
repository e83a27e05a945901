import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { IconButton } from '../controls/IconButton';
import { ToastHost } from '../overlays/ToastHost';
import { Text } from '../text/Text';
import { GradientBackdrop } from './GradientBackdrop';

type Props = {
  title?: string;
  /** Shown under the title, such as StepDots. */
  subtitle?: ReactNode;
  /** Without it the header has no back button. */
  onBack?: () => void;
  /** Icon buttons at the right of the header. */
  actions?: ReactNode;
  hasGradient?: boolean;
  /** Buttons that stay above the keyboard. */
  footer?: ReactNode;
  /** A scroll view or list. */
  children: ReactNode;
};

/** A screen that covers the tab bar. */
export function StackScreen({
  title,
  subtitle,
  onBack,
  actions,
  hasGradient,
  footer,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {hasGradient && <GradientBackdrop />}
      <View style={styles.header}>
        <View style={styles.headerSide}>
          {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
        </View>
        <View style={styles.titleColumn}>
          {title !== undefined && (
            <Text role="heading" variant="button" align="center" numberOfLines={2}>
              {title}
            </Text>
          )}
          {subtitle}
        </View>
        <View style={styles.headerSide}>{actions}</View>
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          {children}
          <ToastHost style={styles.toasts} />
        </View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  headerSide: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    gap: SPACING.sm,
  },
  titleColumn: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  toasts: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, bottom: SPACING.md },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
}));
