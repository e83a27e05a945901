import { calculateMonthChange, formatMonthChange } from './monthChange';

it('reports more spending as a positive change', () => {
  expect(calculateMonthChange(-400_00, -300_00)).toEqual({ amount: 100_00, percent: 33 });
});

it('has no percentage when the previous month had no activity', () => {
  expect(calculateMonthChange(-400_00, 0)).toEqual({ amount: 400_00, percent: null });
});

it('divides by the absolute value of a previous refund', () => {
  expect(calculateMonthChange(-50_00, 100_00).percent).toBe(150);
});

it.each([
  [-201_00, 1],
  [-199_00, -1],
])('rounds half a percent away from zero for activity %i', (activity, expectedPercent) => {
  expect(calculateMonthChange(activity, -200_00).percent).toBe(expectedPercent);
});

it.each([
  [33, 'amount (+33%)'],
  [-14, 'amount (−14%)'],
  [0, 'amount (0%)'],
  [null, 'amount'],
])('formats percent %s as "%s"', (percent, expectedText) => {
  expect(formatMonthChange({ amount: 1, percent }, () => 'amount')).toBe(expectedText);
});
