import { toPayeeKey } from './payeeKey';

it.each([
  ['a store number', 'MEGAMART #0412', 'Megamart'],
  ['a store number joined to the name', 'MEGAMART0412 SALEM', 'Megamart Salem'],
  ['a numeric date', 'BEAN CART 03/01', 'BEAN CART 04/17'],
  ['a date with a month name', 'ACME SALARY 28 SEP', 'ACME SALARY 28OCT27'],
  ['a reference', 'PAGETURN*2K4LM0AB1', 'PAGETURN*9Z7QX3CD2'],
  ['a masked card number', 'HILLTOP FUEL XXXX1234', 'Hilltop Fuel'],
  ['a card processor prefix', 'SQ *CORNER BOOKS', 'Corner Books'],
  ['case, accents and apostrophes', 'NOELS CAFE', 'Noël’s Café'],
])('ignores %s', (_description, firstPayee, secondPayee) => {
  expect(toPayeeKey(firstPayee)).toBe(toPayeeKey(secondPayee));
});

it('preserves a name with one digit', () => {
  expect(toPayeeKey('B2 Fitness')).toBe('b2 fitness');
});

it('preserves a month name that starts the payee', () => {
  expect(toPayeeKey('May Street Deli')).toBe('may street deli');
});

it('preserves the text of a payee that is only a reference', () => {
  expect(toPayeeKey('4417-0093')).toBe('4417-0093');
});

it('preserves letters outside the Latin script', () => {
  expect(toPayeeKey('Пекарня 0412')).toBe('пекарня');
});
