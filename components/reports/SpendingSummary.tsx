import type { Statistic } from '@/components/ui/layout/Statistics';
import { SummaryCard } from '@/components/ui/layout/SummaryCard';
import { Badge } from '@/components/ui/text/Badge';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import { openIncomeActivity, openSpendingActivity } from '@/hooks/ledger/ledgerNavigation';
import { getTotalSpent } from '@/lib/domain/budget/budgetMonth';
import { getMonth, getMonthRange, shiftMonth } from '@/lib/domain/dates/months';
import type { MinorUnits } from '@/lib/domain/money/money';
import type { SpendingReport } from '@/lib/domain/reports/spendingReport';
import { CumulativeChart } from './CumulativeChart';

type Props = { report: SpendingReport };

function ComparisonBadge({
  difference,
  periodText,
}: {
  difference: MinorUnits;
  periodText: string;
}) {
  const { formatMoney } = useFormatters();
  const amountText = formatMoney(Math.abs(difference));
  if (difference === 0) return <Badge label={`The same as ${periodText}`} />;
  return difference > 0 ? (
    <Badge label={`${amountText} more than ${periodText}`} icon="arrow-up" tone="warning" />
  ) : (
    <Badge label={`${amountText} less than ${periodText}`} icon="arrow-down" tone="positive" />
  );
}

export function SpendingSummary({ report }: Props) {
  const { today } = useAppEnvironment();
  const { formatMoney, formatMonth } = useFormatters();
  const { budget, cumulativeSpending, previousCumulativeSpending } = report;
  const spent = getTotalSpent(budget);
  const range = getMonthRange(budget.month);
  const previousMonth = shiftMonth(budget.month, -1);
  const previousRange = getMonthRange(previousMonth);
  const previousSpent = previousCumulativeSpending.at(-1)?.spent ?? 0;
  // A month in progress is compared with the same number of days.
  const sameDay =
    budget.month === getMonth(today)
      ? previousCumulativeSpending.at(cumulativeSpending.length - 1)
      : undefined;

  const statistics: Statistic[] = [
    {
      label: `All of ${formatMonth(previousMonth, 'short')}`,
      value: formatMoney(previousSpent),
      onPress: () => openSpendingActivity(previousRange),
    },
    {
      label: `${formatMonth(budget.month, 'short')} income`,
      value: formatMoney(budget.income),
      color: budget.income > 0 ? 'positive' : 'text',
      onPress: () => openIncomeActivity(range),
    },
  ];
  if (sameDay) {
    statistics.unshift({
      label: `${formatMonth(previousMonth, 'short')} 1–${cumulativeSpending.length}`,
      value: formatMoney(sameDay.spent),
      onPress: () => openSpendingActivity({ ...previousRange, endDate: sameDay.date }),
    });
  }

  return (
    <SummaryCard
      label="Spent"
      amount={spent}
      amountIcon="chevron-forward"
      onPressAmount={() => openSpendingActivity(range)}
      statistics={statistics}
    >
      <ComparisonBadge
        difference={spent - (sameDay?.spent ?? previousSpent)}
        periodText={sameDay ? 'this time last month' : formatMonth(previousMonth, 'long')}
      />
      <CumulativeChart report={report} />
    </SummaryCard>
  );
}
