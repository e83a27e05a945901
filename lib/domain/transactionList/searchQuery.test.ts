import { USD_NOTATION } from '@/test/amountNotation';
import { parseSearchQuery } from './searchQuery';

it.each([
  ['45', 45_00, 45_99],
  ['45.', 45_00, 45_99],
  ['45.5', 45_50, 45_59],
  ['45,50', 45_50, 45_50],
  ['−$45.50', 45_50, 45_50],
  ['45,50 €', 45_50, 45_50],
  ['1,450', 1450_00, 1450_99],
])('matches "%s" to the amounts from %i through %i', (text, minAmount, maxAmount) => {
  expect(parseSearchQuery(text, USD_NOTATION)?.amountRange).toEqual({ minAmount, maxAmount });
});

it('matches one exact amount in a currency without decimals', () => {
  const query = parseSearchQuery('650', { ...USD_NOTATION, minorUnitDigits: 0 });

  expect(query?.amountRange).toEqual({ minAmount: 650, maxAmount: 650 });
});

it('does not read a word with digits as an amount', () => {
  expect(parseSearchQuery('Route 66', USD_NOTATION)).toEqual({ term: 'route 66' });
});

it('ignores blank text', () => {
  expect(parseSearchQuery('  ', USD_NOTATION)).toBeUndefined();
});
