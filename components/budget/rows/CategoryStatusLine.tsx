import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/controls/Chip';
import { Badge } from '@/components/ui/text/Badge';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { CategoryBudget } from '@/lib/domain/budget/budgetMonth';
import { getAmountNeeded, isOverspent } from '@/lib/domain/budget/categoryStatus';

type Props = { category: CategoryBudget; onCoverOverspending: () => void };

export function CategoryStatusLine({ category, onCoverOverspending }: Props) {
  const { formatMoney } = useFormatters();
  const amountNeeded = getAmountNeeded(category);
  return (
    <View style={styles.line}>
      {isOverspent(category) && (
        <Chip
          label="Cover overspending"
          accessibilityLabel={`Cover overspending in ${category.name}`}
          icon="swap-horizontal-outline"
          tone="negative"
          onPress={onCoverOverspending}
        />
      )}
      {amountNeeded > 0 && (
        <View style={styles.badge}>
          <Badge label={`${formatMoney(amountNeeded)} still needed`} icon="flag" tone="warning" />
        </View>
      )}
      {category.archived && (
        <View style={styles.badge}>
          <Badge label="Archived" icon="archive" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  badge: { flexShrink: 1, paddingVertical: SPACING.xs, pointerEvents: 'none' },
});
