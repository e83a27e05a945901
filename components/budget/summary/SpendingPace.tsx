import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/ui/layout/ProgressBar';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { getTotalSpent, type BudgetMonth } from '@/lib/domain/budget/budgetMonth';
import { getElapsedRatio } from '@/lib/domain/budget/viewableMonths';

type Props = { budget: BudgetMonth };

function formatPercent(ratio: number): string {
  return `${Math.round(ratio * 100)}%`;
}

/** The spent share of what the month was assigned, against the elapsed share of the month. */
export function SpendingPace({ budget }: Props) {
  const { today } = useAppEnvironment();
  const { assigned } = budget.totals;
  const spentRatio = assigned > 0 ? Math.max(0, getTotalSpent(budget)) / assigned : 0;
  const elapsedRatio = getElapsedRatio(budget.month, today);
  return (
    <View style={styles.pace}>
      <ProgressBar
        isLarge
        ratio={spentRatio}
        tone={spentRatio > 1 ? 'warning' : 'positive'}
        markerRatio={elapsedRatio}
      />
      <View accessible style={styles.legend}>
        <Text variant="label" color="textMuted">
          {assigned > 0 ? `${formatPercent(spentRatio)} spent` : 'Nothing assigned'}
        </Text>
        {elapsedRatio !== undefined && (
          <Text variant="label" color="textMuted">
            {`${formatPercent(elapsedRatio)} of the month gone`}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pace: { gap: SPACING.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
});
