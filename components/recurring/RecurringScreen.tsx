import { useState } from 'react';
import { MonthArrows } from '@/components/ledger/MonthArrows';
import { MonthPickerButton } from '@/components/ledger/MonthPickerButton';
import { TabScreen } from '@/components/ui/layout/TabScreen';
import { QueryBoundary } from '@/components/ui/states/QueryBoundary';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useRecurringOverview, useRuleSuggestions } from '@/hooks/recurring/useRecurringQueries';
import { getMonth, type IsoMonth } from '@/lib/domain/dates/months';
import { RecurringContent } from './RecurringContent';

export function RecurringScreen() {
  const { today } = useAppEnvironment();
  const currentMonth = getMonth(today);
  // Null follows `today` into a new month.
  const [selectedMonth, setSelectedMonth] = useState<IsoMonth | null>(null);
  const month = selectedMonth ?? currentMonth;
  const overviewQuery = useRecurringOverview(month);
  const suggestionsQuery = useRuleSuggestions();
  const hasMonthControls = overviewQuery.data?.rules.length !== 0;

  function selectMonth(nextMonth: IsoMonth) {
    setSelectedMonth(nextMonth === currentMonth ? null : nextMonth);
  }

  return (
    <TabScreen
      title="Recurring"
      subtitle={
        hasMonthControls && <MonthPickerButton month={month} onChange={selectMonth} isSubtitle />
      }
      actions={hasMonthControls && <MonthArrows month={month} onChange={selectMonth} />}
    >
      <QueryBoundary query={overviewQuery}>
        {(overview) => (
          <QueryBoundary query={suggestionsQuery}>
            {(suggestions) => <RecurringContent overview={overview} suggestions={suggestions} />}
          </QueryBoundary>
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
