import { SummaryBar } from '@/components/ui/layout/SummaryBar';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { getTotalSpent, type BudgetMonth } from '@/lib/domain/budget/budgetMonth';
import { getElapsedRatio } from '@/lib/domain/dates/months';

type Props = { budget: BudgetMonth };

function formatPercent(ratio: number): string {
  return `${Math.round(ratio * 100)}%`;
}

/** The spent share of what the month was assigned, against the elapsed share of the month. */
export function SpendingPace({ budget }: Props) {
  const { today } = useAppEnvironment();
  const { assigned } = budget.totals;
  const spentRatio = assigned > 0 ? Math.max(0, getTotalSpent(budget)) / assigned : 0;
  const elapsedRatio = getElapsedRatio(budget.month, today);
  return (
    <SummaryBar
      ratio={spentRatio}
      tone={spentRatio > 1 ? 'warning' : 'positive'}
      markerRatio={elapsedRatio}
      leftCaption={assigned > 0 ? `${formatPercent(spentRatio)} spent` : 'None assigned'}
      rightCaption={
        elapsedRatio === undefined ? undefined : `${formatPercent(elapsedRatio)} of the month gone`
      }
    />
  );
}
