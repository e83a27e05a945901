import { StyleSheet, View } from 'react-native';
import { describeMonthChange } from '@/components/ledger/monthChangeText';
import { MoneyText } from '@/components/ui/text/MoneyText';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { BudgetFigures } from '@/lib/domain/budget/budgetMonth';
import { isOverspent } from '@/lib/domain/budget/categoryStatus';
import { calculateMonthChange } from '@/lib/domain/budget/monthChange';
import type { IsoMonth } from '@/lib/domain/dates/months';

type ActivityProps = { figures: Pick<BudgetFigures, 'activity' | 'previousActivity'> };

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

/** Explains why less is available than the assigned and spent amounts suggest. */
export function CarriedDeficitFigure({ figures: { carriedOver } }: { figures: BudgetFigures }) {
  const { formatMoney } = useFormatters();
  if (carriedOver >= 0) return null;
  return (
    <Text variant="caption" color="textMuted">
      {`${formatMoney(carriedOver)} carried`}
    </Text>
  );
}

export function SpentFigure({ figures: { activity } }: ActivityProps) {
  const { formatMoney } = useFormatters();
  return (
    <Text variant="label" color="textSecondary" align="right" style={styles.trailingText}>
      {`${activity > 0 ? 'Refunded' : 'Spent'} ${formatMoney(Math.abs(activity))}`}
    </Text>
  );
}

export function ChangeFigure({ figures, month }: ActivityProps & { month: IsoMonth }) {
  const formatters = useFormatters();
  const { activity, previousActivity } = figures;
  if (activity === 0 && previousActivity === 0) return null;
  return (
    <Text variant="caption" color="textMuted" align="right" style={styles.trailingText}>
      {describeMonthChange(calculateMonthChange(activity, previousActivity), month, formatters)}
    </Text>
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
  trailingText: { flexShrink: 1, marginLeft: 'auto', fontVariant: ['tabular-nums'] },
});
