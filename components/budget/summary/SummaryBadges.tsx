import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/text/Badge';
import { SPACING } from '@/constants/layout';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { Formatters } from '@/lib/domain/appEnvironment';
import type { BudgetMonth } from '@/lib/domain/budget/budgetMonth';
import { isOverspent } from '@/lib/domain/budget/categoryStatus';
import { formatCount } from '@/lib/domain/formatCount';
import type { BudgetMethod } from '@/lib/domain/ledger/settings';
import { sumAmounts } from '@/lib/domain/money/money';

type Props = { budget: BudgetMonth };

type Status = ComponentProps<typeof Badge> | undefined;

function getOverspendingStatus({ categories }: BudgetMonth, { formatMoney }: Formatters): Status {
  const amounts = categories.filter(isOverspent).map(({ available }) => -available);
  if (amounts.length === 0)
    return { label: 'Nothing overspent', tone: 'positive', icon: 'checkmark-circle' };
  const countText = formatCount(amounts.length, 'category', 'categories');
  return {
    label: `${formatMoney(sumAmounts(amounts))} overspent in ${countText}`,
    tone: 'negative',
    icon: 'alert-circle',
  };
}

function getAssignmentStatus({ toAssign, assignedEarlier, totals }: BudgetMonth): Status {
  if (toAssign > 0) return undefined;
  if (toAssign < 0)
    return { label: 'You’ve assigned more than you have', tone: 'negative', icon: 'alert-circle' };
  if (assignedEarlier + totals.assigned === 0) return { label: 'Add income to start assigning' };
  return { label: 'All your money has a job', tone: 'positive', icon: 'checkmark-circle' };
}

function getIncomeStatus(
  { income, expectedIncome }: BudgetMonth,
  { formatMoney }: Formatters,
): Status {
  if (expectedIncome !== income)
    return { label: `${formatMoney(expectedIncome)} expected by month’s end`, icon: 'repeat' };
  return income === 0 ? { label: 'Add income to see your targets' } : undefined;
}

const STATUS_GETTERS: Record<BudgetMethod, typeof getIncomeStatus> = {
  envelope: getOverspendingStatus,
  zeroBased: getAssignmentStatus,
  fiftyThirtyTwenty: getIncomeStatus,
  custom: getIncomeStatus,
};

export function SummaryBadges({ budget }: Props) {
  const { settings } = useAppEnvironment();
  const formatters = useFormatters();
  const status = STATUS_GETTERS[settings.method](budget, formatters);
  if (!status && budget.assignedLater === 0) return null;
  return (
    <View style={styles.badges}>
      {status && <Badge {...status} />}
      {budget.assignedLater !== 0 && (
        <Badge
          label={`${formatters.formatMoney(budget.assignedLater)} assigned in later months`}
          icon="arrow-forward"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: -SPACING.xs },
});
