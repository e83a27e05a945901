import * as fc from 'fast-check';
import { divideRounded, sumAmounts } from '../money/money';
import { divideSplitParts } from './currencyChange';

const RUN_OPTIONS = { seed: 7, numRuns: 1000 };

const amountsArbitrary = fc
  .array(
    fc.integer({ min: -500, max: 500 }).filter((amount) => amount !== 0),
    { minLength: 2 },
  )
  .filter((amounts) => sumAmounts(amounts) !== 0);

function divideAmounts(amounts: number[]) {
  const parts = amounts.map((amount, partIndex) => ({
    transactionId: 'split',
    partIndex,
    categoryId: null,
    amount,
  }));
  return divideSplitParts(parts, 100)
    .sort((left, right) => left.partIndex - right.partIndex)
    .map(({ amount }) => amount);
}

it('preserves the sign of every split part, so none becomes zero', () => {
  const property = fc.property(amountsArbitrary, (amounts) => {
    expect(divideAmounts(amounts).map(Math.sign)).toEqual(amounts.map(Math.sign));
  });
  fc.assert(property, RUN_OPTIONS);
});

it('totals the rounded amount, or the smallest total that non-zero parts allow', () => {
  const property = fc.property(amountsArbitrary, (amounts) => {
    const total = sumAmounts(amounts);
    const minMagnitude = new Set(amounts.map(Math.sign)).size === 1 ? amounts.length : 1;
    const expectedMagnitude = Math.max(Math.abs(divideRounded(total, 100)), minMagnitude);

    expect(sumAmounts(divideAmounts(amounts))).toBe(Math.sign(total) * expectedMagnitude);
  });
  fc.assert(property, RUN_OPTIONS);
});
