import { isViewableMonth } from './viewableMonths';

it.each([
  ['1969-12', false],
  ['1970-01', true],
  ['2037-12', true],
  ['2038-01', false],
])('in 2027, month %s is viewable: %s', (month, isExpected) => {
  expect(isViewableMonth(month, '2027-05-15')).toBe(isExpected);
});

it('stops at the last valid date', () => {
  expect(isViewableMonth('2101-01', '2095-05-15')).toBe(false);
});
