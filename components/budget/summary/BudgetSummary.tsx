import { Chip } from '@/components/ui/controls/Chip';
import type { Statistic } from '@/components/ui/layout/Statistics';
import { SummaryCard } from '@/components/ui/layout/SummaryCard';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import { openIncomeActivity, openSpendingActivity } from '@/hooks/ledger/ledgerNavigation';
import { getTotalSpent, type BudgetMonth } from '@/lib/domain/budget/budgetMonth';
import { getMonthRange } from '@/lib/domain/dates/months';
import { usesPercentages, type BudgetMethod } from '@/lib/domain/ledger/settings';
import { getBalanceColor } from '../getBalanceColor';
import { GroupTargets } from './GroupTargets';
import { SpendingPace } from './SpendingPace';
import { SummaryBadges } from './SummaryBadges';

type Props = { budget: BudgetMonth; onShowCalculation: () => void; onAutoAssign: () => void };

function getMainFigure({ totals, toAssign, income }: BudgetMonth, method: BudgetMethod) {
  if (usesPercentages(method)) return { label: 'Income', amount: income };
  if (method === 'zeroBased')
    return { label: 'To assign', amount: toAssign, amountColor: getBalanceColor(toAssign) };
  const { available } = totals;
  return { label: 'Total available', amount: available, amountColor: getBalanceColor(available) };
}

export function BudgetSummary({ budget, onShowCalculation, onAutoAssign }: Props) {
  const { method } = useAppEnvironment().settings;
  const { formatMoney } = useFormatters();
  const incomeStatistic: Statistic = {
    label: 'Income',
    value: formatMoney(budget.income),
    onPress: () => openIncomeActivity(getMonthRange(budget.month)),
  };
  const toAssignStatistic: Statistic = {
    label: 'To assign',
    value: formatMoney(budget.toAssign),
    color: budget.toAssign < 0 ? 'negative' : 'text',
    onPress: onShowCalculation,
  };
  return (
    <SummaryCard
      {...getMainFigure(budget, method)}
      onPressAmount={onShowCalculation}
      action={<Chip label="Auto-assign" icon="flash" isEmphasized onPress={onAutoAssign} />}
      statistics={[
        method === 'zeroBased' ? incomeStatistic : toAssignStatistic,
        {
          label: 'Assigned',
          value: formatMoney(budget.totals.assigned),
          onPress: onShowCalculation,
        },
        {
          label: 'Spent',
          value: formatMoney(getTotalSpent(budget)),
          onPress: () => openSpendingActivity(getMonthRange(budget.month)),
        },
      ]}
    >
      <SummaryBadges budget={budget} />
      {usesPercentages(method) ? (
        <GroupTargets budget={budget} />
      ) : (
        <SpendingPace budget={budget} />
      )}
    </SummaryCard>
  );
}
