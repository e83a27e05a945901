import { StyleSheet, View } from 'react-native';
import { MoneyText } from '@/components/ui/text/MoneyText';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { BudgetFigures } from '@/lib/domain/budget/budgetMonth';
import { isOverspent } from '@/lib/domain/budget/categoryStatus';
import { calculateMonthChange, formatMonthChange } from '@/lib/domain/budget/monthChange';

export function AvailableFigure({ figures }: { figures: BudgetFigures }) {
  return (
    <View style={styles.available}>
      <MoneyText amount={figures.available} color={isOverspent(figures) ? 'negative' : 'text'} />
      <Text variant="label" color="textMuted">
        {isOverspent(figures) ? 'overspent' : 'available'}
      </Text>
    </View>
  );
}

type ActivityFigureProps = { figures: Pick<BudgetFigures, 'activity' | 'previousActivity'> };

/** The month's spending above its change on the previous month. */
export function ActivityFigure({ figures: { activity, previousActivity } }: ActivityFigureProps) {
  const { formatMoney, formatSignedMoney } = useFormatters();
  const change = calculateMonthChange(activity, previousActivity);
  const changeText = formatMonthChange(change, formatSignedMoney);
  return (
    <View style={styles.activity}>
      <Text variant="label" color="textMuted" align="right" style={styles.amount}>
        {`${activity > 0 ? 'Refunded' : 'Spent'} ${formatMoney(Math.abs(activity))}`}
      </Text>
      {(activity !== 0 || previousActivity !== 0) && (
        <Text
          variant="label"
          color="textMuted"
          align="right"
          accessibilityHint="Change from the month before"
          style={styles.amount}
        >
          {changeText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  available: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
  activity: { flexShrink: 1, marginLeft: 'auto', pointerEvents: 'none' },
  amount: { fontVariant: ['tabular-nums'] },
});
