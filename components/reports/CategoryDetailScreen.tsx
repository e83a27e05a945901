import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/controls/Button';
import { IconButton } from '@/components/ui/controls/IconButton';
import { ContentScrollView } from '@/components/ui/layout/ContentScrollView';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { QueryBoundary } from '@/components/ui/states/QueryBoundary';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { openActivity } from '@/hooks/ledger/ledgerNavigation';
import { useCategoryReport } from '@/hooks/reports/useReports';
import { closeScreen } from '@/hooks/ui/navigation';
import type { DateRange } from '@/lib/domain/dates/dates';
import type { CategoryReport } from '@/lib/domain/reports/categoryReport';
import { parseReportMonth } from '@/lib/domain/reports/reportMonths';
import { CategorySummary } from './CategorySummary';
import { LatestTransactions } from './LatestTransactions';
import { MonthlyHistory } from './MonthlyHistory';
import { MonthStepper } from './MonthStepper';
import { TopPayees } from './TopPayees';

type Props = { categoryId: string; initialMonth?: string };

function MissingCategory() {
  return (
    <EmptyState
      icon="pricetag-outline"
      title="This category is gone"
      message="It was deleted or merged."
    >
      <Button label="Go back" variant="secondary" onPress={closeScreen} />
    </EmptyState>
  );
}

export function CategoryDetailScreen({ categoryId, initialMonth }: Props) {
  const { today } = useAppEnvironment();
  const [month, setMonth] = useState(() => parseReportMonth(initialMonth, today));
  const reportQuery = useCategoryReport(categoryId, month);
  const categoryName = reportQuery.data?.category.name;

  function editCategory() {
    router.navigate({ pathname: '/category', params: { categoryId } });
  }

  function renderReport(report: CategoryReport) {
    const openRange = (range: DateRange) =>
      openActivity(report.category.name, { ...range, categoryChoice: categoryId });
    return (
      <ContentScrollView>
        <MonthStepper month={month} onChange={setMonth} />
        <CategorySummary report={report} onEdit={editCategory} />
        <MonthlyHistory
          title="Assigned and spent"
          month={report.month}
          series={[
            { label: 'Assigned', color: 'positiveFill', values: report.monthlyAssigned },
            {
              label: 'Spent',
              color: 'textSecondary',
              values: report.monthlySpending,
              onOpenRange: openRange,
            },
          ]}
        />
        <LatestTransactions report={report} />
        <TopPayees report={report} />
      </ContentScrollView>
    );
  }

  return (
    <StackScreen
      title={categoryName}
      onBack={closeScreen}
      actions={
        categoryName !== undefined && (
          <IconButton icon="create-outline" label="Edit category" onPress={editCategory} />
        )
      }
    >
      <QueryBoundary query={reportQuery}>
        {(report) => (report ? renderReport(report) : <MissingCategory />)}
      </QueryBoundary>
    </StackScreen>
  );
}
