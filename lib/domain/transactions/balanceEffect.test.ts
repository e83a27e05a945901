import { getBalanceAfterEdit } from './balanceEffect';

const TODAY = '2027-05-15';
const STORED = {
  accountId: 'checking',
  date: '2027-01-01',
  amount: -40_00,
  isIncludedInOpeningBalance: false,
};

it.each([
  ['a larger expense lowers the balance', { amount: -50_00 }, 950_00],
  ['a row in the opening balance stops counting', { isIncludedInOpeningBalance: true }, 1000_00],
  ['a future row stops counting', { date: '2027-06-01' }, 1000_00],
  ['a row from another account counts in full', { accountId: 'savings' }, 920_00],
])('%s', (_title, changes, expectedBalance) => {
  expect(getBalanceAfterEdit(960_00, STORED, { ...STORED, ...changes }, TODAY)).toBe(
    expectedBalance,
  );
});
