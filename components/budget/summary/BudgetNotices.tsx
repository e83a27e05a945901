import { Chip } from '@/components/ui/controls/Chip';
import { Notice } from '@/components/ui/layout/Notice';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import {
  needsStartingBalances,
  sumStartingBalances,
  type BudgetOverview,
} from '@/lib/domain/budget/budgetOverview';
import { getMonth } from '@/lib/domain/dates/months';
import { formatCount } from '@/lib/domain/formatCount';
import type { BudgetOverlay } from '../sheets/BudgetOverlays';
import { EarlierUncategorizedNotice } from './EarlierUncategorizedNotice';

type Props = { overview: BudgetOverview; onOpenOverlay: (overlay: BudgetOverlay) => void };

export function BudgetNotices({ overview, onOpenOverlay }: Props) {
  const { today } = useAppEnvironment();
  const { formatMoney } = useFormatters();
  const { budget, accounts, unbudgetedSpending } = overview;
  const monthCountText = formatCount(unbudgetedSpending.monthCount, 'earlier month');
  return (
    <>
      {needsStartingBalances(overview) && budget.month >= getMonth(today) && (
        <Notice
          icon="wallet-outline"
          title="Money you already had"
          message={`Your accounts started with ${formatMoney(sumStartingBalances(accounts))}. It isn’t counted in “To assign” yet.`}
          actions={
            <Chip
              label="Budget your starting balances"
              onPress={() => onOpenOverlay({ name: 'startingBalances' })}
            />
          }
        />
      )}
      {budget.month === getMonth(today) && <EarlierUncategorizedNotice month={budget.month} />}
      {unbudgetedSpending.spent > 0 && budget.month <= getMonth(today) && (
        <Notice
          icon="time-outline"
          title="Earlier spending is carried over"
          message={`You spent ${formatMoney(unbudgetedSpending.spent)} in ${monthCountText} with no budget, which lowers what’s available now.`}
          actions={
            <Chip
              label="Start budgeting from this month"
              onPress={() => onOpenOverlay({ name: 'startBudgeting' })}
            />
          }
        />
      )}
    </>
  );
}
