import { getMinorUnitDigits } from './currencies';
import { divideRounded, negateAmount, toDecimalText } from './money';

it.each([
  [5, 2, 3],
  [-5, 2, -3],
  [4, 3, 1],
  [-1, 3, 0],
])('divides %d by %d to %d, rounding half away from zero', (dividend, divisor, expected) => {
  expect(divideRounded(dividend, divisor)).toBe(expected);
});

it.each([
  [-45_50, 2, '-45.50'],
  [5, 3, '0.005'],
  [84_000, 0, '84000'],
])('writes %d with %d minor digits as %s', (amount, minorUnitDigits, expected) => {
  expect(toDecimalText(amount, minorUnitDigits)).toBe(expected);
});

it('rejects a fractional amount', () => {
  expect(() => toDecimalText(45.5, 2)).toThrow('received 45.5');
});

it('negates zero to positive zero', () => {
  expect(negateAmount(0)).toBe(0);
});

it.each([
  ['JPY', 0],
  ['HUF', 2],
  ['XCG', 2],
  ['KWD', 3],
])('gives %s %d minor digits', (currencyCode, expected) => {
  expect(getMinorUnitDigits(currencyCode)).toBe(expected);
});
