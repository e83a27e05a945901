import type { CategoryGroup } from '../ledger/category';
import { sumField, type MinorUnits } from '../money/money';

/** Returns each group's share of `income`, rounded by largest remainder so that they total it. */
export function calculateGroupTargets(
  groups: readonly Pick<CategoryGroup, 'targetPercent'>[],
  income: MinorUnits,
): MinorUnits[] {
  const shares = groups.map(({ targetPercent }) => {
    const hundredths = income * (targetPercent ?? 0);
    const amount = Math.floor(hundredths / 100);
    return { amount, remainder: hundredths - amount * 100 };
  });
  const surplusUnitCount = Math.floor(sumField(shares, 'remainder') / 100);
  const roundedUpShares = new Set(
    [...shares].sort((left, right) => right.remainder - left.remainder).slice(0, surplusUnitCount),
  );
  return shares.map((share) => share.amount + (roundedUpShares.has(share) ? 1 : 0));
}
