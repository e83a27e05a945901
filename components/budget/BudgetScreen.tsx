import { useState } from 'react';
import { MonthArrows } from '@/components/ledger/MonthArrows';
import { MonthPickerButton } from '@/components/ledger/MonthPickerButton';
import { TabScreen } from '@/components/ui/layout/TabScreen';
import { QueryBoundary } from '@/components/ui/states/QueryBoundary';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { setSelectedMonth, useBudgetStore } from '@/hooks/budget/budgetStore';
import { useAssignmentEditor } from '@/hooks/budget/useAssignmentEditor';
import { useBudgetOverview } from '@/hooks/budget/useBudgetQueries';
import { getMonth, type IsoMonth } from '@/lib/domain/dates/months';
import { AssignmentKeypad } from './AssignmentKeypad';
import { BudgetContent } from './BudgetContent';
import { BudgetOverlays, type BudgetOverlay } from './sheets/BudgetOverlays';

export function BudgetScreen() {
  const currentMonth = getMonth(useAppEnvironment().today);
  const month = useBudgetStore(({ selectedMonth }) => selectedMonth) ?? currentMonth;
  const overviewQuery = useBudgetOverview(month);
  const overview = overviewQuery.data;
  const editor = useAssignmentEditor(overview?.budget);
  const [overlay, setOverlay] = useState<BudgetOverlay>();

  function changeMonth(nextMonth: IsoMonth) {
    if (editor.finishEditing())
      setSelectedMonth(nextMonth === currentMonth ? undefined : nextMonth);
  }

  function openOverlay(nextOverlay: BudgetOverlay) {
    if (editor.finishEditing()) setOverlay(nextOverlay);
  }

  return (
    <TabScreen
      title="Budget"
      subtitle={<MonthPickerButton month={month} onChange={changeMonth} isSubtitle />}
      actions={<MonthArrows month={month} onChange={changeMonth} />}
      isAddButtonHidden={editor.editedCategory !== undefined}
      footer={
        overview &&
        editor.editedCategory && (
          <AssignmentKeypad
            category={editor.editedCategory}
            toAssign={overview.budget.toAssign}
            editor={editor}
          />
        )
      }
    >
      <QueryBoundary query={overviewQuery}>
        {(data) => <BudgetContent overview={data} editor={editor} onOpenOverlay={openOverlay} />}
      </QueryBoundary>
      {overlay && overview && (
        <BudgetOverlays
          overlay={overlay}
          overview={overview}
          onClose={() => setOverlay(undefined)}
        />
      )}
    </TabScreen>
  );
}
