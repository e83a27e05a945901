import { buildColumnChanges } from './columnChanges';

it('clears the debit and credit columns when an amount column is chosen', () => {
  expect(buildColumnChanges('amountCol', 2)).toEqual({
    amountCol: 2,
    debitCol: null,
    creditCol: null,
  });
});

it('clears the direction column together with the amount column', () => {
  expect(buildColumnChanges('amountCol', null)).toEqual({
    amountCol: null,
    directionCol: null,
    inflowLabel: null,
  });
});

it('clears the inflow label when the direction column changes', () => {
  expect(buildColumnChanges('directionCol', 3)).toEqual({ directionCol: 3, inflowLabel: null });
});

it('changes only the column itself when no field depends on it', () => {
  expect(buildColumnChanges('memoCol', 4)).toEqual({ memoCol: 4 });
});
