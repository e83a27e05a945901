import type { BudgetOverview } from '@/lib/domain/budget/budgetOverview';
import type { MoneyMove } from '@/lib/domain/budget/moneyMove';
import { AutoAssignSheet } from './AutoAssignSheet';
import { CalculationSheet } from './CalculationSheet';
import { MoveMoneySheet } from './MoveMoneySheet';
import { StartBudgetingDialog } from './StartBudgetingDialog';
import { StartingBalancesSheet } from './StartingBalancesSheet';

export type BudgetOverlay =
  | { name: 'calculation' | 'autoAssign' | 'startingBalances' | 'startBudgeting' }
  | { name: 'moveMoney'; coveringMove?: MoneyMove };

type Props = {
  overlay: BudgetOverlay;
  overview: BudgetOverview;
  onClose: () => void;
};

export function BudgetOverlays({ overlay, overview, onClose }: Props) {
  const { budget, unbudgetedSpending } = overview;
  const { month } = budget;
  switch (overlay.name) {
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
