import { RowGroup } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Row';
import { SummaryBar } from '@/components/ui/layout/SummaryBar';
import { SummaryCard } from '@/components/ui/layout/SummaryCard';
import { MoneyText } from '@/components/ui/text/MoneyText';
import { Text } from '@/components/ui/text/Text';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import { openActivity } from '@/hooks/ledger/ledgerNavigation';
import type { Formatters } from '@/lib/domain/appEnvironment';
import type { CategoryBudget } from '@/lib/domain/budget/budgetMonth';
import {
  getAmountNeeded,
  getSpendingProgress,
  isOverspent,
} from '@/lib/domain/budget/categoryStatus';
import { calculateMonthChange, formatMonthChange } from '@/lib/domain/budget/monthChange';
import {
  getElapsedRatio,
  getMonthRange,
  shiftMonth,
  type IsoMonth,
} from '@/lib/domain/dates/months';
import { negateAmount } from '@/lib/domain/money/money';
import { getDailyAllowance, type CategoryReport } from '@/lib/domain/reports/categoryReport';
import { OverspendingNotice } from './OverspendingNotice';

type Props = { report: CategoryReport; onEdit: () => void };

/** States the total, which differs from `assigned` when `carriedOver` is not zero. */
function describeProgress(category: CategoryBudget, { formatMoney }: Formatters): string {
  if (isOverspent(category)) return 'Nothing left to spend';
  if (category.activity >= 0) return 'Nothing spent';
  const percent = Math.round(getSpendingProgress(category).ratio * 100);
  return `${percent}% of ${formatMoney(category.carriedOver + category.assigned)} spent`;
}

function SpendingProgress({ report: { category, month } }: Pick<Props, 'report'>) {
  const { today } = useAppEnvironment();
  const formatters = useFormatters();
  const progress = getSpendingProgress(category);
  const elapsedRatio = getElapsedRatio(month, today);
  const hasDailyAllowance = elapsedRatio !== undefined && category.available > 0;
  return (
    <SummaryBar
      ratio={progress.ratio}
      tone={progress.tone ?? 'positive'}
      markerRatio={elapsedRatio}
      leftCaption={describeProgress(category, formatters)}
      rightCaption={
        hasDailyAllowance
          ? `${formatters.formatMoney(getDailyAllowance(category.available, today))} left per day`
          : undefined
      }
    />
  );
}

export function CategorySummary({ report, onEdit }: Props) {
  const { formatMoney, formatMonth, formatSignedMoney } = useFormatters();
  const { category, month } = report;
  const { activity, previousActivity, targetAmount } = category;
  const previousMonth = shiftMonth(month, -1);
  const change = calculateMonthChange(activity, previousActivity);
  const amountNeeded = getAmountNeeded(category);

  function openMonth(activityMonth: IsoMonth) {
    openActivity(category.name, { ...getMonthRange(activityMonth), categoryChoice: category.id });
  }

  return (
    <>
      <SummaryCard
        label={isOverspent(category) ? 'Overspent' : 'Available'}
        amount={category.available}
        amountColor={isOverspent(category) ? 'negative' : 'text'}
        statistics={[
          { label: 'Carried over', value: formatMoney(category.carriedOver) },
          { label: 'Assigned', value: formatMoney(category.assigned) },
          {
            label: 'Spent',
            value: formatMoney(negateAmount(activity)),
            onPress: () => openMonth(month),
          },
        ]}
      >
        <SpendingProgress report={report} />
      </SummaryCard>
      <OverspendingNotice report={report} />
      <RowGroup>
        <Row
          title={`Spent vs ${formatMonth(previousMonth, 'short')}`}
          subtitle={`Was ${formatMoney(negateAmount(previousActivity))}`}
          trailing={
            <Text variant="row" align="right">
              {change.amount === 0 ? 'No change' : formatMonthChange(change, formatSignedMoney)}
            </Text>
          }
          hasChevron
          onPress={() => openMonth(previousMonth)}
        />
        {targetAmount === null ? (
          <Row
            title="Set a monthly target"
            subtitle="The amount to assign each month"
            hasChevron
            onPress={onEdit}
          />
        ) : (
          <Row
            title="Monthly target"
            subtitle={
              amountNeeded > 0
                ? `${formatMoney(amountNeeded)} more to assign`
                : 'Nothing more to assign'
            }
            trailing={<MoneyText amount={targetAmount} />}
            hasChevron
            onPress={onEdit}
          />
        )}
      </RowGroup>
    </>
  );
}
