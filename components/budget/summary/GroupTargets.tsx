import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '@/components/ui/layout/ProgressBar';
import { Text } from '@/components/ui/text/Text';
import { SPACING } from '@/constants/layout';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { BudgetMonth, GroupBudget } from '@/lib/domain/budget/budgetMonth';
import { calculateGroupTargets } from '@/lib/domain/budget/groupTargets';
import type { MinorUnits } from '@/lib/domain/money/money';

type Props = { budget: BudgetMonth };

type GroupTargetProps = { group: GroupBudget; target: MinorUnits; expectedTarget: MinorUnits };

function GroupTarget({ group, target, expectedTarget }: GroupTargetProps) {
  const { formatMoney } = useFormatters();
  const { name, targetPercent, assigned } = group;
  const excess = assigned - Math.max(0, expectedTarget);
  const isIncomePartlyReceived = target !== 0 && target !== expectedTarget;
  return (
    <View accessible style={styles.group}>
      <View style={styles.line}>
        <Text variant="chip" style={styles.text}>
          {name}
          <Text variant="label" color="textMuted">{`  ${targetPercent ?? 0}%`}</Text>
        </Text>
        <Text variant="chip" style={[styles.text, styles.amount]}>
          {formatMoney(assigned)}
          <Text variant="label" color="textMuted">{` of ${formatMoney(expectedTarget)}`}</Text>
        </Text>
      </View>
      <ProgressBar
        ratio={assigned / Math.max(1, expectedTarget)}
        tone={excess > 0 ? 'warning' : 'positive'}
      />
      {(isIncomePartlyReceived || excess > 0) && (
        <View style={styles.line}>
          {excess > 0 && (
            <Text variant="caption" color="warning" style={styles.text}>
              {`${formatMoney(excess)} over`}
            </Text>
          )}
          {isIncomePartlyReceived && (
            <Text variant="caption" color="textMuted" style={[styles.text, styles.currentTarget]}>
              {`Target so far ${formatMoney(target)}`}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

/** What each group is assigned, against its share of the month's income. */
export function GroupTargets({ budget: { groups, income, expectedIncome } }: Props) {
  const targets = calculateGroupTargets(groups, income);
  const expectedTargets = calculateGroupTargets(groups, expectedIncome);
  return (
    <View style={styles.targets}>
      <Text variant="heading" color="textMuted">
        {expectedIncome === income ? 'Assigned vs target' : 'Assigned vs expected target'}
      </Text>
      {groups.map((group, index) => (
        <GroupTarget
          key={group.id}
          group={group}
          target={targets[index]}
          expectedTarget={expectedTargets[index]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  targets: { gap: 10, paddingBottom: 2 },
  group: { gap: 5 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
  amount: { fontVariant: ['tabular-nums'] },
  currentTarget: { marginLeft: 'auto' },
});
