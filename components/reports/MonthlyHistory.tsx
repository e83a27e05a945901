import { useState } from 'react';
import { BarChart } from '@/components/charts/BarChart';
import { Chip } from '@/components/ui/controls/Chip';
import { Card } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/SectionHeading';
import type { ColorName } from '@/constants/colors';
import { useFormatters } from '@/hooks/app/useFormatters';
import type { DateRange } from '@/lib/domain/dates/dates';
import { getMonthRange, type IsoMonth } from '@/lib/domain/dates/months';
import { sumAmounts, type MinorUnits } from '@/lib/domain/money/money';
import {
  getHistoryRange,
  HISTORY_MONTH_COUNT,
  listHistoryMonths,
} from '@/lib/domain/reports/reportMonths';
import { HistoryTable } from './HistoryTable';

type HistorySeries = {
  label: string;
  color: ColorName;
  /** One for each of `listHistoryMonths(month)`. */
  values: readonly MinorUnits[];
  onOpenRange?: (range: DateRange) => void;
};

type Props = { title: string; month: IsoMonth; series: readonly HistorySeries[] };

/** A bar chart of the months through `month`, above its figures. Hidden when all are zero. */
export function MonthlyHistory({ title, month, series }: Props) {
  const { formatMoney, formatMonth } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const months = listHistoryMonths(month);

  function buildRow(
    rowTitle: string,
    range: DateRange,
    getAmount: (values: readonly MinorUnits[]) => MinorUnits,
  ) {
    const cells = series.map(({ label, values, onOpenRange }) => ({
      label,
      amount: getAmount(values),
      onPress: onOpenRange && (() => onOpenRange(range)),
    }));
    return { title: rowTitle, cells };
  }

  const totalRow = buildRow(`${HISTORY_MONTH_COUNT} months`, getHistoryRange(month), sumAmounts);
  const monthRows = months
    .map((rowMonth, index) =>
      buildRow(formatMonth(rowMonth, 'long'), getMonthRange(rowMonth), (values) => values[index]),
    )
    .filter(({ cells }) => cells.some(({ amount }) => amount !== 0))
    .reverse();
  if (monthRows.length === 0) return null;

  const totalsText = totalRow.cells
    .map(({ label, amount }) => `${label} ${formatMoney(amount)}`)
    .join(', ');
  return (
    <Section
      title={title}
      actions={
        <Chip
          label="By month"
          accessibilityLabel={isExpanded ? 'Hide figures by month' : 'Show figures by month'}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      }
    >
      <Card>
        <BarChart
          summary={`${totalRow.title} through ${formatMonth(month)}: ${totalsText}`}
          months={months}
          series={series}
        />
        <HistoryTable rows={isExpanded ? [totalRow, ...monthRows] : [totalRow]} />
      </Card>
    </Section>
  );
}
