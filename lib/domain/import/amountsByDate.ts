import type { IsoDate } from '../dates/dates';
import type { MinorUnits } from '../money/money';

export function addAmountOnDate(
  amountsByDate: Map<IsoDate, MinorUnits>,
  date: IsoDate,
  amount: MinorUnits,
): void {
  amountsByDate.set(date, (amountsByDate.get(date) ?? 0) + amount);
}

/** Returns the total of `amountsByDate` through each of the ascending `days`. */
export function listRunningTotals(
  amountsByDate: ReadonlyMap<IsoDate, MinorUnits>,
  days: readonly { date: IsoDate }[],
): MinorUnits[] {
  const amountDates = [...amountsByDate.keys()].sort();
  let index = 0;
  let total = 0;
  return days.map(({ date }) => {
    for (; index < amountDates.length && amountDates[index] <= date; index += 1) {
      total += amountsByDate.get(amountDates[index]) ?? 0;
    }
    return total;
  });
}
