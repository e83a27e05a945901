import { useState } from 'react';
import { Chip } from '@/components/ui/controls/Chip';
import { SummaryCard } from '@/components/ui/layout/SummaryCard';
import { OptionSheet } from '@/components/ui/overlays/OptionSheet';
import { preventWrapping } from '@/components/ui/text/preventWrapping';
import { useFormatters } from '@/hooks/app/useFormatters';
import { addDays } from '@/lib/domain/dates/dates';
import { getMonth, getMonthEnd } from '@/lib/domain/dates/months';
import type { AccountForecast, ScopedForecast } from '@/lib/domain/forecast/forecast';
import {
  findLowestBalance,
  FORECAST_MONTH_COUNT,
  getDailyBalance,
  getForecastRange,
  sliceProjection,
} from '@/lib/domain/forecast/projection';
import { SAFE_TO_SPEND_DAY_COUNT } from '@/lib/domain/forecast/safeToSpend';
import { formatCount } from '@/lib/domain/formatCount';
import type { MinorUnits } from '@/lib/domain/money/money';
import { ChartCaption } from './chart/ChartCaption';
import { ForecastChart } from './chart/ForecastChart';
import { getLowBalanceColor } from './itemDisplay';
import { SafeToSpendSheet } from './SafeToSpendSheet';

type Props = {
  forecast: ScopedForecast;
  accounts: readonly AccountForecast[];
  monthCount: number;
  onChangeMonthCount: (monthCount: number) => void;
};

const RANGE_OPTIONS = [1, 3, FORECAST_MONTH_COUNT].map((value) => ({
  value,
  label: formatCount(value, 'month'),
  description: value === FORECAST_MONTH_COUNT ? 'Month by month' : 'Day by day',
}));

export function ForecastSummary({ forecast, accounts, monthCount, onChangeMonthCount }: Props) {
  const { formatDate, formatMoney } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'range' | 'safeToSpend'>();
  const closeSheet = () => setOpenSheet(undefined);

  const { today, currentBalance, projection, minimum, everydayAmount, safeToSpend } = forecast;
  const range = getForecastRange(today, monthCount);
  const rangeLabel = formatCount(monthCount, 'month');
  const lowest = findLowestBalance(sliceProjection(projection, range));
  const monthEnd = getDailyBalance(projection, getMonthEnd(getMonth(today)));
  const safeUntilText = `until ${formatDate(addDays(today, SAFE_TO_SPEND_DAY_COUNT))}`;
  const headline = safeToSpend
    ? {
        label: `Safe to spend ${preventWrapping(safeUntilText)}`,
        amount: safeToSpend.amount,
        onPressAmount: () => setOpenSheet('safeToSpend'),
      }
    : { label: `Projected for ${formatDate(monthEnd.date)}`, amount: monthEnd.balance };

  function buildStatistic(label: string, balance: MinorUnits) {
    return { label, value: formatMoney(balance), color: getLowBalanceColor(balance, minimum) };
  }

  return (
    <>
      <SummaryCard
        {...headline}
        action={
          <Chip
            label={rangeLabel}
            accessibilityLabel={`Range, ${rangeLabel}`}
            trailingIcon="chevron-down"
            onPress={() => setOpenSheet('range')}
          />
        }
        statistics={[
          buildStatistic('Today', currentBalance),
          buildStatistic(`Lowest, ${preventWrapping(formatDate(lowest.date))}`, lowest.balance),
          buildStatistic(`In ${rangeLabel}`, getDailyBalance(projection, range.endDate).balance),
        ]}
      >
        <ForecastChart forecast={forecast} accounts={accounts} monthCount={monthCount} />
        <ChartCaption everydayAmount={everydayAmount} />
      </SummaryCard>
      {openSheet === 'range' && (
        <OptionSheet
          title="Look ahead"
          options={RANGE_OPTIONS}
          value={monthCount}
          onChange={onChangeMonthCount}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'safeToSpend' && safeToSpend && (
        <SafeToSpendSheet safeToSpend={safeToSpend} onClose={closeSheet} />
      )}
    </>
  );
}
