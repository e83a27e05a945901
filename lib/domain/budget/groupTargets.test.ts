import { sumAmounts } from '../money/money';
import { calculateGroupTargets } from './groupTargets';

const GROUPS = [{ targetPercent: 50 }, { targetPercent: 30 }, { targetPercent: 20 }];

it('gives each group its percentage of the income', () => {
  expect(calculateGroupTargets(GROUPS, 3000_00)).toEqual([1500_00, 900_00, 600_00]);
});

it('gives the surplus units to the largest remainders', () => {
  expect(calculateGroupTargets(GROUPS, 1_03)).toEqual([51, 31, 21]);
});

it.each([0, 1, 7, 1234_57, -1234_57, 999_999_999_999])('totals an income of %i', (income) => {
  expect(sumAmounts(calculateGroupTargets(GROUPS, income))).toBe(income);
});
