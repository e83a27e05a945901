import { sumField, type MinorUnits } from '../money/money';
import type { ForecastItem } from './forecastItem';
import type { Projection } from './projection';

export type UpcomingItem = ForecastItem & { balanceAfter: MinorUnits };

/**
 * Lists a day's inflows first, so that no row shows a dip that the closing balances do not have.
 */
export function listUpcomingItems(projection: Projection): UpcomingItem[] {
  return projection.flatMap(({ balance, items }) => {
    let balanceAfter = balance - sumField(items, 'amount');
    return [...items]
      .sort((left, right) => right.amount - left.amount)
      .map((item) => {
        balanceAfter += item.amount;
        return { ...item, balanceAfter };
      });
  });
}
