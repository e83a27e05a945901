import { LowBalanceBadge } from '@/components/alerts/LowBalanceBadge';
import { Sparkline } from '@/components/charts/Sparkline';
import type { Statistic } from '@/components/ui/layout/Statistics';
import { SummaryCard } from '@/components/ui/layout/SummaryCard';
import { Text } from '@/components/ui/text/Text';
import { useAppEnvironment } from '@/hooks/app/useAppEnvironment';
import { useFormatters } from '@/hooks/app/useFormatters';
import { HISTORY_DAY_COUNT, type BalanceHistory } from '@/lib/domain/accounts/balanceHistory';
import type { BalanceWarning } from '@/lib/domain/alerts/balanceWarning';
import { getMonth } from '@/lib/domain/dates/months';
import type { MinorUnits } from '@/lib/domain/money/money';

type Props = {
  label: string;
  balance: MinorUnits;
  isOverdrawn: boolean;
  monthEndBalance: MinorUnits;
  history: BalanceHistory;
  warning?: BalanceWarning | null;
  /** Shown before the month-end balance. */
  statistics: readonly [Statistic, Statistic];
};

export function BalanceCard({
  label,
  balance,
  isOverdrawn,
  monthEndBalance,
  history,
  warning,
  statistics,
}: Props) {
  const { today } = useAppEnvironment();
  const { formatMoney, formatSignedMoney, formatMonth } = useFormatters();
  const change = history.inflow + history.outflow;
  return (
    <SummaryCard
      label={label}
      amount={balance}
      amountColor={isOverdrawn ? 'negative' : undefined}
      labelAccessory={
        <Text variant="label" color={change > 0 ? 'positive' : 'textMuted'}>
          {`${change === 0 ? 'No change' : formatSignedMoney(change)} · ${HISTORY_DAY_COUNT} days`}
        </Text>
      }
      statistics={[
        ...statistics,
        {
          label: `End of ${formatMonth(getMonth(today), 'short')}`,
          value: formatMoney(monthEndBalance),
        },
      ]}
    >
      {warning && <LowBalanceBadge warning={warning} />}
      <Sparkline
        values={history.balances}
        accessibilityLabel={`${label} over ${HISTORY_DAY_COUNT} days, from ${formatMoney(history.balances[0])} to ${formatMoney(balance)}`}
      />
    </SummaryCard>
  );
}
