import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/useTheme';
import { ScalePressable } from '../controls/ScalePressable';
import { ToastHost } from '../overlays/ToastHost';
import { Icon } from '../text/Icon';
import { ShrinkToFit } from '../text/ShrinkToFit';
import { Text } from '../text/Text';

type Props = {
  title: string;
  /** Shown under the title. */
  subtitle?: ReactNode;
  /** Icon buttons at the right of the title. */
  actions?: ReactNode;
  isAddButtonHidden?: boolean;
  /** The account that the add button preselects. */
  accountId?: string;
  /** Docked above the tab bar. */
  footer?: ReactNode;
  /** A scroll view or list whose bottom padding is ADD_BUTTON_CLEARANCE. */
  children: ReactNode;
};

export function TabScreen({
  title,
  subtitle,
  actions,
  isAddButtonHidden,
  accountId,
  footer,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <View style={styles.titleColumn}>
          <ShrinkToFit>
            <Text role="heading" variant="screenTitle">
              {title}
            </Text>
          </ShrinkToFit>
          {subtitle}
        </View>
        {actions}
      </View>
      <View style={styles.fill}>
        {children}
        <View style={styles.floatingRow}>
          <View style={styles.toastColumn}>
            <ToastHost />
          </View>
          {!isAddButtonHidden && (
            <ScalePressable
              aria-label="Add transaction"
              onPress={() => router.navigate({ pathname: '/quick-entry', params: { accountId } })}
              style={styles.addButton}
            >
              <Icon name="add" size={28} color="textInverted" />
            </ScalePressable>
          )}
        </View>
      </View>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  // Top alignment keeps the title and the actions at one height, with or without a subtitle.
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  titleColumn: { flex: 1, minHeight: SIZES.touchTarget, paddingTop: 2 },
  floatingRow: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: SPACING.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.md,
    pointerEvents: 'box-none',
  },
  toastColumn: { flex: 1, pointerEvents: 'box-none' },
  addButton: {
    width: SIZES.addButton,
    height: SIZES.addButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.text,
  },
}));
