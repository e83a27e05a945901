import { z } from 'zod';
import type { IsoMonth } from '../dates/months';
import { createTypedAmountSchema } from '../fieldSchemas';
import type { MinorUnits } from '../money/money';
import type { AmountNotation } from '../money/typedAmount';
import type { BudgetMonth, CategoryBudget } from './budgetMonth';

/** Replaces a category id when money moves from or to "To assign". */
export const TO_ASSIGN_ID = 'toAssign';

export type MoneyMove = {
  month: IsoMonth;
  sourceId: string;
  destinationId: string;
  amount: MinorUnits;
};

type MoneyMoveFormValues = { sourceId: string; destinationId: string; amount: string };

/** A category cannot give more than it has available. "To assign" can go below zero. */
export function createMoneyMoveSchema(
  { month, categories }: BudgetMonth,
  amountNotation: AmountNotation,
): z.ZodType<MoneyMove, MoneyMoveFormValues> {
  return z
    .object({
      sourceId: z.string().min(1, 'Choose where the money comes from.'),
      destinationId: z.string().min(1, 'Choose where the money goes.'),
      amount: createTypedAmountSchema(amountNotation).refine(
        (amount) => amount > 0,
        'Enter an amount above zero.',
      ),
    })
    .refine(
      ({ sourceId, amount }) =>
        categories.every(({ id, available }) => id !== sourceId || amount <= available),
      { path: ['amount'], message: 'That’s more than this category has available.' },
    )
    .transform((fields) => ({ ...fields, month }));
}

/** Prefers "To assign" when it covers all of the overspending, and otherwise the largest source. */
export function suggestCoveringMove(
  { month, categories, toAssign }: BudgetMonth,
  overspentCategory: CategoryBudget,
): MoneyMove {
  const shortfall = -overspentCategory.available;
  const [largestSource] = [{ id: TO_ASSIGN_ID, available: toAssign }, ...categories].sort(
    (left, right) => right.available - left.available,
  );
  const move = { month, destinationId: overspentCategory.id };
  if (toAssign >= shortfall || largestSource.available <= 0)
    return { ...move, sourceId: TO_ASSIGN_ID, amount: shortfall };
  const amount = Math.min(shortfall, largestSource.available);
  return { ...move, sourceId: largestSource.id, amount };
}
