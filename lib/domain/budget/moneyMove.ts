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

/**
 * Takes the whole shortfall from "To assign" or from a category of the same group. When neither
 * has enough, it takes what it can from the largest source.
 */
export function suggestCoveringMove(
  { month, categories, toAssign }: BudgetMonth,
  overspentCategory: CategoryBudget,
): MoneyMove {
  const shortfall = -overspentCategory.available;
  const move = {
    month,
    sourceId: TO_ASSIGN_ID,
    destinationId: overspentCategory.id,
    amount: shortfall,
  };
  if (toAssign >= shortfall) return move;

  const sources = [{ id: TO_ASSIGN_ID, groupId: null, available: toAssign }, ...categories]
    .filter(({ available }) => available > 0)
    .sort((left, right) => right.available - left.available);
  const source =
    sources.find(
      ({ groupId, available }) => groupId === overspentCategory.groupId && available >= shortfall,
    ) ?? sources.at(0);
  return source
    ? { ...move, sourceId: source.id, amount: Math.min(shortfall, source.available) }
    : move;
}
