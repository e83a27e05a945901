import { getLaterDate } from '../dates/dates';
import { getMonthRange, type IsoMonth } from '../dates/months';
import type { RecurringRule } from '../ledger/recurringRule';
import { sumAmounts, type MinorUnits } from '../money/money';
import { countOccurrences } from '../recurring/occurrences';

/** Sums the income occurrences in `month` that have no transaction yet. */
export function sumScheduledIncome(rules: readonly RecurringRule[], month: IsoMonth): MinorUnits {
  const { startDate, endDate } = getMonthRange(month);
  return sumAmounts(
    rules
      .filter(({ active, kind }) => active && kind === 'income')
      .map((rule) => {
        const nextDate = getLaterDate(rule.nextDate, startDate);
        return rule.amount * countOccurrences({ ...rule, nextDate }, endDate);
      }),
  );
}
