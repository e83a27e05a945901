import type { SplitPart } from '../ledger/transaction';
import { divideRounded, sortByMagnitude, sumAmounts, type MinorUnits } from '../money/money';

export type RoundingCounts = {
  roundedCount: number;
  /** The rounded amounts that become one minor unit because they must not be zero. */
  raisedCount: number;
};

/** `balance` is in the current currency's minor units, and `newBalance` in the new one's. */
type BalanceChange = {
  id: string;
  name: string;
  balance: MinorUnits;
  newBalance: MinorUnits;
};

export type CurrencyChangeEffect =
  | { status: 'exact' }
  | { status: 'tooLarge'; maxMagnitude: MinorUnits }
  | ({ status: 'rounded'; balanceChanges: BalanceChange[] } & RoundingCounts);

function divideToNonZero(amount: MinorUnits, divisor: number): MinorUnits {
  return divideRounded(amount, divisor) || Math.sign(amount);
}

/**
 * Divides the parts of a split so that they total its rounded amount. The largest parts absorb the
 * difference. Each part retains its sign and at least one minor unit, even if the total then grows.
 */
export function divideSplitParts(parts: readonly SplitPart[], divisor: number): SplitPart[] {
  const amounts = parts.map(({ amount }) => amount);
  let remainder =
    divideToNonZero(sumAmounts(amounts), divisor) -
    sumAmounts(amounts.map((amount) => divideToNonZero(amount, divisor)));
  return sortByMagnitude(parts).map((part) => {
    const sign = Math.sign(part.amount);
    const roundedAmount = divideToNonZero(part.amount, divisor);
    const amount = sign * Math.max(sign * (roundedAmount + remainder), 1);
    remainder -= amount - roundedAmount;
    return { ...part, amount };
  });
}
