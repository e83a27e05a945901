import { USD_NOTATION } from '@/test/amountNotation';
import { buildTestBudget, buildTestCategory } from '@/test/budgetBuilders';
import { createMoneyMoveSchema, suggestCoveringMove, TO_ASSIGN_ID } from './moneyMove';

const FOOD = buildTestCategory({ id: 'food', groupId: 'needs', available: -30_00 });
const RENT = buildTestCategory({ id: 'rent', groupId: 'needs', available: 40_00 });
const VACATION = buildTestCategory({ id: 'vacation', groupId: 'savings', available: 500_00 });
const BUDGET = buildTestBudget({ toAssign: 0, categories: [FOOD, RENT, VACATION] });

it('covers overspending from "To assign" when that is enough', () => {
  expect(suggestCoveringMove({ ...BUDGET, toAssign: 30_00 }, FOOD).sourceId).toBe(TO_ASSIGN_ID);
});

it('prefers a category of the same group to a larger source', () => {
  expect(suggestCoveringMove(BUDGET, FOOD)).toMatchObject({ sourceId: 'rent', amount: 30_00 });
});

it('suggests no more than the largest source has', () => {
  const move = suggestCoveringMove(BUDGET, { ...FOOD, available: -900_00 });

  expect(move).toMatchObject({ sourceId: 'vacation', amount: 500_00 });
});

it.each([
  ['40.01', 'That’s more than this category has available.'],
  ['0', 'Enter an amount above zero.'],
  ['', 'Enter an amount.'],
])('refuses the amount "%s" from a category with 40.00', (amount, expectedMessage) => {
  const schema = createMoneyMoveSchema(BUDGET, USD_NOTATION);

  const { error } = schema.safeParse({ sourceId: 'rent', destinationId: 'food', amount });

  expect(error?.issues[0].message).toBe(expectedMessage);
});
