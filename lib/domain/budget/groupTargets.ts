import { getMonthRange, type IsoMonth } from '../dates/months';
import type { CategoryGroup } from '../ledger/category';
import type { RecurringRule } from '../ledger/recurringRule';
import { sumAmounts, type MinorUnits } from '../money/money';
import { listOccurrences } from '../recurring/occurrences';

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
  const surplusUnitCount = Math.floor(sumAmounts(shares.map(({ remainder }) => remainder)) / 100);
  const roundedUpShares = new Set(
    [...shares].sort((left, right) => right.remainder - left.remainder).slice(0, surplusUnitCount),
  );
  return shares.map((share) => share.amount + (roundedUpShares.has(share) ? 1 : 0));
}

/** Sums the income occurrences in `month` that have no transaction yet. */
export function sumScheduledIncome(rules: readonly RecurringRule[], month: IsoMonth): MinorUnits {
  const { startDate, endDate } = getMonthRange(month);
  return sumAmounts(
    rules
      .filter(({ active, kind }) => active && kind === 'income')
      .map((rule) => {
        const nextDate = rule.nextDate > startDate ? rule.nextDate : startDate;
        return rule.amount * listOccurrences({ ...rule, nextDate }, endDate).length;
      }),
  );
}
