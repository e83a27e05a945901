import type { TooltipLine } from '@/components/charts/chartTypes';
import type { Formatters } from '@/lib/domain/appEnvironment';
import type { AccountForecast } from '@/lib/domain/forecast/forecast';
import type { ForecastItem } from '@/lib/domain/forecast/forecastItem';
import { findLowestBalance, type Projection } from '@/lib/domain/forecast/projection';
import type { Shortfall } from '@/lib/domain/forecast/shortfalls';
import { formatCount } from '@/lib/domain/formatCount';
import { sortByMagnitude, sumAmounts } from '@/lib/domain/money/money';
import { getItemTitle } from '../itemDisplay';

const MAX_ITEM_LINE_COUNT = 3;

/** Lists a day's largest items, and totals the rest in the last line. */
export function listItemLines(
  items: readonly ForecastItem[],
  accounts: readonly AccountForecast[],
  { formatSignedMoney }: Formatters,
): TooltipLine[] {
  const lines = sortByMagnitude(items).map((item) => ({
    label: getItemTitle(item, accounts),
    amount: item.amount,
  }));
  if (lines.length > MAX_ITEM_LINE_COUNT) {
    const remainingAmounts = lines.splice(MAX_ITEM_LINE_COUNT - 1).map(({ amount }) => amount);
    lines.push({ label: `${remainingAmounts.length} more`, amount: sumAmounts(remainingAmounts) });
  }
  return lines.map(({ label, amount }) => ({
    label,
    value: formatSignedMoney(amount),
    color: amount > 0 ? 'positive' : 'text',
  }));
}

/** Returns the chart's text alternative. */
export function summarizeChart(
  accountName: string,
  days: Projection,
  shortfalls: readonly Shortfall[],
  { formatDate, formatMoney }: Formatters,
): string {
  const lastDay = days[days.length - 1];
  const lowest = findLowestBalance(days);
  const sentences = [
    `Projected balance of ${accountName}: ${formatMoney(days[0].balance)} today,`,
    `${formatMoney(lastDay.balance)} on ${formatDate(lastDay.date, 'long')}.`,
    `Lowest ${formatMoney(lowest.balance)} on ${formatDate(lowest.date, 'long')}.`,
  ];
  if (shortfalls.length > 0) {
    const firstDate = formatDate(shortfalls[0].date, 'long');
    sentences.push(`Runs low ${formatCount(shortfalls.length, 'time')}, first on ${firstDate}.`);
  }
  return sentences.join(' ');
}
