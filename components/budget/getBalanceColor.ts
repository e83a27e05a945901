import type { ColorName } from '@/constants/colors';
import type { MinorUnits } from '@/lib/domain/money/money';

/** Returns green above zero, red below it, and the text color at zero. */
export function getBalanceColor(amount: MinorUnits): ColorName {
  if (amount === 0) return 'text';
  return amount > 0 ? 'positive' : 'negative';
}
