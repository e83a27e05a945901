import type { Formatters } from '@/lib/domain/appEnvironment';
import { formatMonthChange, type MonthChange } from '@/lib/domain/budget/monthChange';
import { shiftMonth, type IsoMonth } from '@/lib/domain/dates/months';

/** For a `month` of May, returns "+$100.00 (+33%) vs Apr" or "Same as Apr". */
export function describeMonthChange(
  change: MonthChange,
  month: IsoMonth,
  { formatMonth, formatSignedMoney }: Formatters,
): string {
  const previousMonthName = formatMonth(shiftMonth(month, -1), 'short');
  if (change.amount === 0) return `Same as ${previousMonthName}`;
  return `${formatMonthChange(change, formatSignedMoney)} vs ${previousMonthName}`;
}
