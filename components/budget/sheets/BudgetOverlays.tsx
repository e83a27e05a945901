import type { BudgetOverview } from '@/lib/domain/budget/budgetOverview';
import type { MoneyMove } from '@/lib/domain/budget/moneyMove';
import type { IsoMonth } from '@/lib/domain/dates/months';
import { AutoAssignSheet } from './AutoAssignSheet';
import { CalculationSheet } from './CalculationSheet';
import { MonthPicker } from './MonthPicker';
import { MoveMoneySheet } from './MoveMoneySheet';
import { StartBudgetingDialog } from './StartBudgetingDialog';
import { StartingBalancesSheet } from './StartingBalancesSheet';

export type BudgetOverlay =
  | { name: 'monthPicker' | 'calculation' | 'autoAssign' | 'startingBalances' | 'startBudgeting' }
  | { name: 'moveMoney'; coveringMove?: MoneyMove };

type Props = {
  overlay: BudgetOverlay;
  overview: BudgetOverview;
  onChangeMonth: (month: IsoMonth) => void;
  onClose: () => void;
};

export function BudgetOverlays({ overlay, overview, onChangeMonth, onClose }: Props) {
  const { budget, unbudgetedSpending } = overview;
  const { month } = budget;
  switch (overlay.name) {
    case 'monthPicker':
      return <MonthPicker value={month} onChange={onChangeMonth} onClose={onClose} />;
    case 'calculation':
      return <CalculationSheet budget={budget} onClose={onClose} />;
    case 'autoAssign':
      return <AutoAssignSheet budget={budget} onClose={onClose} />;
    case 'startingBalances':
      return <StartingBalancesSheet overview={overview} onClose={onClose} />;
    case 'startBudgeting':
      return (
        <StartBudgetingDialog month={month} spent={unbudgetedSpending.spent} onClose={onClose} />
      );
    case 'moveMoney':
      return (
        <MoveMoneySheet budget={budget} coveringMove={overlay.coveringMove} onClose={onClose} />
      );
  }
}
