import { getCommonPayeeName } from './payeeName';

it('removes a store number that varies', () => {
  expect(getCommonPayeeName(['MEGAMART #0412 SALEM', 'MEGAMART #0077 SALEM'])).toBe(
    'MEGAMART SALEM',
  );
});

it('removes the date of a single spelling', () => {
  expect(getCommonPayeeName(['BEAN CART 03/01'])).toBe('BEAN CART');
});

it('preserves a number that every spelling has', () => {
  expect(getCommonPayeeName(['Studio 360', 'Studio 360'])).toBe('Studio 360');
});

it('returns the shortest spelling when the spellings share no word', () => {
  expect(getCommonPayeeName(['MEGAMART #0412', 'Megamart'])).toBe('Megamart');
});
