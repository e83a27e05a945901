import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { ScalePressable } from '@/components/ui/controls/ScalePressable';
import { Icon } from '@/components/ui/text/Icon';
import { Text } from '@/components/ui/text/Text';
import { SIZES, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/ui/useTheme';

export const TABS = [
  { routeName: 'index', label: 'Accounts', icon: 'wallet' },
  { routeName: 'transactions', label: 'Transactions', icon: 'receipt' },
  { routeName: 'budget', label: 'Budget', icon: 'pie-chart' },
  { routeName: 'recurring', label: 'Recurring', icon: 'calendar' },
  { routeName: 'forecast', label: 'Forecast', icon: 'trending-up' },
] as const;

/** Five labels share 320 points, so they scale less than other text. */
const MAX_LABEL_SCALE = 1.15;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const selectedRouteName = state.routes[state.index].name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = routeName === selectedRouteName;
        const color = isSelected ? 'text' : 'textMuted';
        return (
          <ScalePressable
            key={routeName}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
            <Text variant="badge" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {label}
            </Text>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: SPACING.sm },
}));
