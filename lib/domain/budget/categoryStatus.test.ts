import { buildTestCategory } from '@/test/budgetBuilders';
import { getAmountNeeded, getSpendingProgress, isListedInBudget } from './categoryStatus';

it('needs the target less what was assigned this month, whatever was carried over', () => {
  const category = buildTestCategory({ targetAmount: 100_00, assigned: 30_00, available: 500_00 });

  expect(getAmountNeeded(category)).toBe(70_00);
});

it('hides an archived category that has no figures', () => {
  expect(isListedInBudget(buildTestCategory({ archived: true }))).toBe(false);
});

it('lists an archived category that still has money', () => {
  expect(isListedInBudget(buildTestCategory({ archived: true, available: 1 }))).toBe(true);
});

it.each([
  [-50_00, 50_00, undefined],
  [-95_00, 5_00, 'warning'],
  [-100_00, 0, undefined],
  [-101_00, -1_00, 'negative'],
])('gives activity %i with %i available the tone %s', (activity, available, expectedTone) => {
  expect(getSpendingProgress(buildTestCategory({ activity, available })).tone).toBe(expectedTone);
});
