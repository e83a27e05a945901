import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { ContentScrollView } from '@/components/ui/layout/ContentScrollView';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { QueryBoundary } from '@/components/ui/states/QueryBoundary';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import { openIncomeActivity, openSpendingActivity } from '@/hooks/ledger/ledgerNavigation';
import { useSpendingReport } from '@/hooks/reports/useReports';
import { closeScreen } from '@/hooks/ui/navigation';
import { parseReportMonth } from '@/lib/domain/reports/reportMonths';
import { rankCategories, type SpendingReport } from '@/lib/domain/reports/spendingReport';
import { CategoryRanking } from './CategoryRanking';
import { MonthlyHistory } from './MonthlyHistory';
import { MonthStepper } from './MonthStepper';
import { SpendingSummary } from './SpendingSummary';

type Props = { initialMonth?: string };

function SpendingSections({ report }: { report: SpendingReport }) {
  const { formatMonth } = useFormatters();
  const { budget, monthlyIncome, monthlySpending } = report;
  const rankedCategories = rankCategories(budget);
  const hasMonthStarted = report.cumulativeSpending.length > 0;
  return (
    <>
      {hasMonthStarted && rankedCategories.length > 0 ? (
        <>
          <SpendingSummary report={report} />
          <CategoryRanking budget={budget} rankedCategories={rankedCategories} />
        </>
      ) : (
        <EmptyState
          icon="stats-chart-outline"
          title={`No spending in ${formatMonth(budget.month, 'long')}`}
          message="Add or import transactions to see where your money goes."
        >
          <Button label="Add transaction" onPress={() => router.navigate('/quick-entry')} />
        </EmptyState>
      )}
      <MonthlyHistory
        title="Income and spending"
        month={budget.month}
        series={[
          {
            label: 'Income',
            color: 'positiveFill',
            values: monthlyIncome,
            onOpenRange: openIncomeActivity,
          },
          {
            label: 'Spent',
            color: 'textSecondary',
            values: monthlySpending,
            onOpenRange: openSpendingActivity,
          },
        ]}
      />
    </>
  );
}

export function SpendingScreen({ initialMonth }: Props) {
  const { today } = useAppEnvironment();
  const [month, setMonth] = useState(() => parseReportMonth(initialMonth, today));
  const reportQuery = useSpendingReport(month);
  return (
    <StackScreen title="Spending" onBack={closeScreen}>
      <ContentScrollView>
        <MonthStepper month={month} onChange={setMonth} />
        <QueryBoundary query={reportQuery}>
          {(report) => <SpendingSections report={report} />}
        </QueryBoundary>
      </ContentScrollView>
    </StackScreen>
  );
}
