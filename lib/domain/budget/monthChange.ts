import { divideRounded, type MinorUnits } from '../money/money';
import { MINUS_SIGN, type MoneyFormatter } from '../money/moneyFormatter';

/** A change in spending: positive when more was spent than in the previous month. */
export type MonthChange = {
  amount: MinorUnits;
  /** Null when the previous month had no activity. */
  percent: number | null;
};

/** Both parameters are activity, in which spending is negative. */
export function calculateMonthChange(
  activity: MinorUnits,
  previousActivity: MinorUnits,
): MonthChange {
  const amount = previousActivity - activity;
  if (previousActivity === 0) return { amount, percent: null };
  return { amount, percent: divideRounded(amount * 100, Math.abs(previousActivity)) };
}

/** Returns "+$100.00 (+33%)", or only the amount when there is no percentage. */
export function formatMonthChange(
  { amount, percent }: MonthChange,
  formatSignedMoney: MoneyFormatter['formatSignedMoney'],
): string {
  const amountText = formatSignedMoney(amount);
  if (percent === null) return amountText;
  if (percent === 0) return `${amountText} (0%)`;
  return `${amountText} (${percent > 0 ? '+' : MINUS_SIGN}${Math.abs(percent)}%)`;
}
