import { Button } from '@/components/ui/controls/Button';
import { StackScreen } from '@/components/ui/layout/StackScreen';
import { SummaryCard } from '@/components/ui/layout/SummaryCard';
import { EmptyState } from '@/components/ui/states/EmptyState';
import { QueryBoundary } from '@/components/ui/states/QueryBoundary';
import { Text } from '@/components/ui/text/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useTransactionSelection } from '@/hooks/transactionList/useTransactionSelection';
import { useTransactionTotals } from '@/hooks/transactionList/useTransactionTotals';
import { closeScreen } from '@/hooks/ui/navigation';
import type { DateFormatter } from '@/lib/domain/dates/dateFormatter';
import { getMonth, getMonthEnd, getMonthStart } from '@/lib/domain/dates/months';
import { formatCount } from '@/lib/domain/formatCount';
import { negateAmount } from '@/lib/domain/money/money';
import type { TransactionFilter } from '@/lib/domain/transactionList/transactionFilter';
import type { TransactionTotals } from '@/lib/domain/transactionList/transactionPage';
import { SelectionBar } from './SelectionBar';
import { TransactionList } from './TransactionList';

type Props = { title: string; filter: TransactionFilter };

const NO_TRANSACTIONS = {
  icon: 'receipt-outline',
  title: 'No transactions',
  message: 'There’s nothing here for this period.',
} as const;

const ALL_CATEGORIZED = {
  icon: 'checkmark-done-outline',
  title: 'All categorized',
  message: 'Nothing in this period needs a category.',
} as const;

function describePeriod(
  { startDate, endDate }: TransactionFilter,
  { formatDate, formatMonth }: DateFormatter,
): string {
  if (startDate === undefined) return endDate ? `Through ${formatDate(endDate)}` : 'All time';
  if (endDate === undefined) return `From ${formatDate(startDate)}`;
  const month = getMonth(startDate);
  const isOneMonth = startDate === getMonthStart(month) && endDate === getMonthEnd(month);
  return isOneMonth ? formatMonth(month) : `${formatDate(startDate)} – ${formatDate(endDate)}`;
}

/** Shows an outflow as a positive amount spent, as Budget and Spending do. */
function TotalCard({ filter, totals }: { filter: TransactionFilter; totals: TransactionTotals }) {
  const { transactionCount, total } = totals;
  const isSpending =
    total < 0 && ![undefined, 'income', 'transfer'].includes(filter.categoryChoice);
  return (
    <SummaryCard
      label={isSpending ? 'Spent' : 'Total'}
      amount={isSpending ? negateAmount(total) : total}
      amountColor={total > 0 ? 'positive' : undefined}
      labelAccessory={
        <Text variant="label" color="textMuted">
          {formatCount(transactionCount, 'transaction')}
        </Text>
      }
    />
  );
}

/** Lists the transactions behind a figure on another screen. */
export function ActivityScreen({ title, filter }: Props) {
  const formatters = useFormatters();
  const totalsQuery = useTransactionTotals(filter);
  const selection = useTransactionSelection(filter);
  const emptyContent =
    filter.categoryChoice === 'uncategorized' ? ALL_CATEGORIZED : NO_TRANSACTIONS;
  return (
    <StackScreen
      title={title}
      subtitle={
        <Text variant="label" color="textMuted" align="center">
          {describePeriod(filter, formatters)}
        </Text>
      }
      onBack={closeScreen}
    >
      <QueryBoundary query={totalsQuery}>
        {(totals) =>
          totals.transactionCount === 0 ? (
            <EmptyState {...emptyContent}>
              <Button label="Go back" variant="secondary" onPress={closeScreen} />
            </EmptyState>
          ) : (
            <TransactionList
              filter={filter}
              selection={selection}
              header={<TotalCard filter={filter} totals={totals} />}
            />
          )
        }
      </QueryBoundary>
      {selection.isSelecting && <SelectionBar selection={selection} />}
    </StackScreen>
  );
}
