import type { IsoDate } from '../dates/dates';
import type { Projection } from '../forecast/projection';
import type { AccountWithBalance } from '../ledger/account';

/** The balance is below the account's minimum now, or is first projected below it on `date`. */
export type BalanceWarning = { kind: 'current' } | { kind: 'projected'; date: IsoDate };

export function findBalanceWarning(
  { balance, minThreshold, archived }: AccountWithBalance,
  projection: Projection,
): BalanceWarning | null {
  if (minThreshold === null || archived) return null;
  if (balance < minThreshold) return { kind: 'current' };
  const firstShortfall = projection.find((entry) => entry.balance < minThreshold);
  return firstShortfall ? { kind: 'projected', date: firstShortfall.date } : null;
}
